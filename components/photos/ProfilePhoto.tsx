import { useState } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useRemovePhoto } from '@/lib/hooks/useImages';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { radius, themedStyles, useAccent } from '@/lib/theme';

import { ImageSources } from './ImageSources';

/** The member's own avatar, which they tap to pick, take or remove their photo. */
export function ProfilePhoto() {
  const styles = useStyles();
  const { t } = useText();
  const { user } = useMe();
  const { accent } = useAccent();
  const remove = useRemovePhoto();
  const [isOpen, setOpen] = useState(false);

  function close() {
    setOpen(false);
    remove.reset();
  }

  function finish(outcome: 'saved' | 'removed') {
    close();
    toast(t(`device.photo.${outcome}`));
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t('device.photo.change')}
        onPress={() => setOpen(true)}
        style={styles.photo}
      >
        <Avatar person={user} size={96} />
        <View style={[styles.badge, { backgroundColor: accent }]}>
          <Icon name="camera" size={16} tone="onAccent" />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title={t('device.photo.title')} onClose={close}>
        <ImageSources kind="photo" onStored={() => finish('saved')} />
        <FormError problem={remove.error?.problem} />
        {user.photoUrl && (
          <Button
            variant="dangerLine"
            icon="trash-outline"
            label={t('device.photo.remove')}
            loading={remove.isPending}
            onPress={() => remove.mutate({}, { onSuccess: () => finish('removed') })}
          />
        )}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  photo: { alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.page,
  },
}));
