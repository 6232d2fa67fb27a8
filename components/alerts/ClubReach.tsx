import { QueryView } from '@/components/ui/QueryView';
import { SectionHead } from '@/components/ui/SectionHead';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useClubReach } from '@/lib/hooks/useAlertSetup';
import { useText } from '@/lib/i18n';

/** How many members an urgent notice reaches, and by what. For the admin area. */
export function ClubReach() {
  const { t } = useText();
  return (
    <>
      <SectionHead title={t('notifications.clubReach.title')} />
      <QueryView query={useClubReach()}>
        {({ push, mail, unreached, canMail }) => (
          <>
            <Tiles>
              <Tile value={push} label={t('notifications.clubReach.push')} />
              <Tile value={mail} label={t('notifications.clubReach.mail')} />
              <Tile
                value={unreached}
                label={t('notifications.clubReach.unreached')}
                tone={unreached > 0 ? 'accent' : undefined}
              />
            </Tiles>
            {unreached > 0 && (
              <Text variant="caption" tone="muted">
                {t(canMail ? 'notifications.clubReach.hint' : 'notifications.clubReach.noMail')}
              </Text>
            )}
          </>
        )}
      </QueryView>
    </>
  );
}
