import { ClubLogo } from '@/components/ui/ClubLogo';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClub } from '@/lib/hooks/useMe';
import { useRemoveLogo } from '@/lib/hooks/usePictures';
import { useText } from '@/lib/i18n';

import { EditablePicture } from './EditablePicture';

/** The club's logo for an admin. It is saved as soon as it is picked, apart from the form around it. */
export function ClubLogoField() {
  const { t } = useText();
  const club = useClub();
  const remove = useRemoveLogo();
  return (
    <Row gap="lg">
      <EditablePicture
        use="logo"
        onRemove={club.logoUrl ? () => remove.mutateAsync({ clubId: club.id }) : undefined}
      >
        <ClubLogo club={club} size={72} />
      </EditablePicture>
      <Fill>
        <Text variant="strong">{t('device.logo.title')}</Text>
        <Text variant="caption" tone="muted">
          {t('device.logo.hint')}
        </Text>
      </Fill>
    </Row>
  );
}
