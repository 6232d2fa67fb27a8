import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Fill, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import type { Match } from '@/types/matches';

const ICONS = {
  record: 'create-outline',
  confirm: 'checkmark-circle-outline',
  timeout: 'hourglass-outline',
  dispute: 'flag-outline',
  referral: 'flag-outline',
  withdraw: 'arrow-undo-outline',
  uphold: 'shield-checkmark-outline',
  void: 'close-circle-outline',
} as const;

/** Who did what with a match, from its recording on. */
export function MatchSteps({ match }: { match: Match }) {
  const { t, nameOf } = useText();
  const { dayTime } = useClubTime();
  const steps = [
    { move: 'record', actor: match.recorder, reason: null, createdAt: match.recordedAt } as const,
    ...match.steps,
  ];
  return steps.map(({ move, actor, reason, createdAt }) => {
    const kind = actor ? move : move === 'dispute' ? 'referral' : 'timeout';
    return (
      <Row key={move} accessible style={styles.step}>
        <Icon name={ICONS[kind]} tone="accent" size={18} />
        <Fill>
          <Text variant="small">{t(`matches.steps.${kind}`, { name: nameOf(actor) })}</Text>
          {reason ? (
            <Text variant="small" tone="secondary">
              {t('matches.detail.quote', { reason })}
            </Text>
          ) : null}
          <Text variant="caption" tone="muted">
            {dayTime(createdAt)}
          </Text>
        </Fill>
      </Row>
    );
  });
}

const styles = StyleSheet.create({ step: { alignItems: 'flex-start' } });
