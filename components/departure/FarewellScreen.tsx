import { ActivityIndicator } from 'react-native';

import { AuthFrame } from '@/components/account/AuthFrame';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { useText } from '@/lib/i18n';
import { useAccent } from '@/lib/theme';
import { dropFarewell, type Farewell } from '@/store/useFarewell';

/** Stands in for sign-in from the moment that a deletion signs the phone out. */
export function FarewellScreen({ farewell }: { farewell: Farewell | 'deleting' }) {
  const { t } = useText();
  const { accentText } = useAccent();
  if (farewell === 'deleting') {
    return (
      <AuthFrame title={t('deletion.title')}>
        <ActivityIndicator size="large" color={accentText} aria-label={t('common.loading')} />
      </AuthFrame>
    );
  }

  const { cancelledBookings, handovers, closedClubs, keptMatches } = farewell;
  return (
    <AuthFrame
      title={t('deletion.deleted')}
      heading={
        <Text variant="title" tone="accent" center role="heading">
          {t('deletion.deleted')}
        </Text>
      }
    >
      <Card>
        <FactRow icon="checkmark-circle-outline" text={t('deletion.farewell.erased')} />
        {cancelledBookings > 0 && (
          <FactRow
            icon="calendar-outline"
            text={t('deletion.farewell.cancelled', { count: cancelledBookings })}
          />
        )}
        {handovers.map((handover, index) => (
          <FactRow key={index} icon="key-outline" text={t('deletion.farewell.handedOver', handover)} />
        ))}
        {closedClubs.map((club, index) => (
          <FactRow key={index} icon="lock-closed-outline" text={t('deletion.farewell.closed', { club })} />
        ))}
        {keptMatches > 0 && (
          <FactRow icon="archive-outline" text={t('deletion.farewell.kept', { count: keptMatches })} />
        )}
      </Card>
      <Text tone="secondary" center>
        {t('deletion.farewell.thanks')}
      </Text>
      <Button pill label={t('common.done')} onPress={dropFarewell} />
    </AuthFrame>
  );
}
