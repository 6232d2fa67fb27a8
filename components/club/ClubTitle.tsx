import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export function ClubTitle() {
  const { t } = useText();
  const { name } = useClub();
  return (
    <Row>
      <Fill>
        <Text variant="title" typed role="heading">
          {name}
        </Text>
      </Fill>
      <IconButton
        icon="swap-horizontal"
        tone="accent"
        label={t('club.switch')}
        onPress={() => router.push('/clubs')}
      />
    </Row>
  );
}
