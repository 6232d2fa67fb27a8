import { RatingChange } from '@/components/rating/RatingChange';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/lib/hooks/useMe';
import { useText } from '@/lib/i18n';
import { setsSeenFrom, setsWon, sideOf } from '@/lib/rules/matchResult';
import type { Match, SetScore } from '@/types/matches';

/** Says whether side A won, which is the member's own unless `forOthers`. It catches a score typed into the wrong column. */
export function Outcome({ sets, forOthers }: { sets: SetScore[]; forOthers?: boolean }) {
  const { t } = useText();
  const { A, B } = setsWon(sets);
  return (
    <Text variant="cardTitle" tone={A > B ? 'accent' : 'partner'} center accessibilityLiveRegion="polite">
      {forOthers
        ? `${t(`matches.score.sideWon.${A > B ? 'A' : 'B'}`)} ${Math.max(A, B)}–${Math.min(A, B)}`
        : t(A > B ? 'matches.record.won' : 'matches.record.lost', { score: `${A}–${B}` })}
    </Text>
  );
}

/** What a match means for the member: nothing when they did not play, or when it is void. */
export function OwnOutcome({ match }: { match: Match }) {
  const { t } = useText();
  const { user } = useMe();
  const side = sideOf(match, user.id);
  const working = match.workings.find(({ userId }) => userId === user.id);
  if (!side || !working) return null;
  return (
    <Row spread wrap>
      <Outcome sets={setsSeenFrom(side, match.sets)} />
      <Row gap="xs">
        <RatingChange change={working.change} variant="heading" />
        {match.status !== 'confirmed' && (
          <Text variant="caption" tone="muted">
            {t('matches.detail.ifConfirmed')}
          </Text>
        )}
      </Row>
    </Row>
  );
}
