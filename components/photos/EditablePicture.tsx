import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FormError } from '@/components/ui/FormError';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { toast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/lib/i18n';
import { radius, themedStyles, useAccent } from '@/lib/theme';

import { ImageSources } from './ImageSources';

interface Props {
  use: 'photo' | 'logo';
  /** Given while there is a picture to remove. */
  onRemove: (() => Promise<unknown>) | undefined;
  children: ReactNode;
}

/** A picture that is tapped to pick, take or remove it. */
export function EditablePicture({ use, onRemove, children }: Props) {
  const styles = useStyles();
  const { t } = useText();
  const { accent } = useAccent();
  const remove = useMutation({ mutationFn: async () => onRemove?.() });
  const [isOpen, setOpen] = useState(false);

  function close() {
    setOpen(false);
    remove.reset();
  }

  function finish(outcome: 'saved' | 'removed') {
    close();
    toast(t(`device.${use}.${outcome}`));
  }

  return (
    <>
      <Touchable
        accessibilityLabel={t(`device.${use}.change`)}
        onPress={() => setOpen(true)}
        style={styles.photo}
      >
        {children}
        <View style={[styles.badge, { backgroundColor: accent }]}>
          <Icon name="camera" size={16} tone="onAccent" />
        </View>
      </Touchable>
      <Sheet visible={isOpen} title={t(`device.${use}.title`)} onClose={close}>
        <ImageSources use={use} onStored={() => finish('saved')} />
        <FormError problem={remove.error?.problem} />
        {onRemove && (
          <Button
            variant="dangerLine"
            icon="trash-outline"
            label={t(`device.${use}.remove`)}
            loading={remove.isPending}
            onPress={() => remove.mutate(undefined, { onSuccess: () => finish('removed') })}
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
