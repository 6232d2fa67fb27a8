import { router } from 'expo-router';

import { ClubLogo } from '@/components/ui/ClubLogo';
import { IconButton } from '@/components/ui/IconButton';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';

export function ClubTitle() {
  const { t } = useText();
  const club = useClub();
  return (
    <Row gap="md">
      <ClubLogo club={club} size={40} />
      <Fill>
        <Text variant="heading" typed role="heading">
          {club.name}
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
