import { RecentMatches } from '@/components/matches/MatchHistory';
import { openPlayer } from '@/components/people/openMember';
import { percent } from '@/components/rating/figures';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useProgress } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
import { successRate } from '@/lib/rules/ladder';
import { USUAL_STARTING_RATING } from '@/lib/rules/rating';
import type { Progress } from '@/types/ranking';

import { HeadToHead } from './HeadToHead';
import { RatingChart } from './RatingChart';
import { RatingHeadline } from './RatingHeadline';
import { RecentForm } from './RecentForm';

/** A player's rating, statistics and latest matches, for their profile. */
export function PlayerProgress({ userId }: { userId: string }) {
  const { t } = useText();
  const query = useProgress(userId);
  return (
    <QueryView query={query}>
      {(progress) => (
        <Column>
          <Card title={t('matches.progress.rating')}>
            <RatingHeadline progress={progress} />
            <RecentForm form={progress.form} />
            <RatingChart points={progress.chart} />
            {progress.startingRating !== USUAL_STARTING_RATING && (
              <Text variant="caption" tone="muted">
                {t('matches.progress.startedAt', { rating: progress.startingRating })}
              </Text>
            )}
          </Card>
          <Statistics progress={progress} />
          <HeadToHead progress={progress} />
          {progress.partners.length > 0 && <BestPartners partners={progress.partners} />}
          <RecentMatches userId={userId} />
        </Column>
      )}
    </QueryView>
  );
}

function Statistics({ progress }: { progress: Progress }) {
  const { t } = useText();
  const { wins, losses, ratedMatches, streak, peak } = progress;
  return (
    <Column gap="sm">
      <Tiles>
        <Tile value={wins} label={t('matches.progress.wins')} />
        <Tile value={losses} label={t('matches.progress.losses')} />
        <Tile value={percent(successRate(progress))} label={t('matches.progress.successRate')} />
      </Tiles>
      {ratedMatches > 0 && (
        <Tiles>
          <Tile
            value={t(streak > 0 ? 'matches.progress.winStreak' : 'matches.progress.lossStreak', {
              length: Math.abs(streak),
            })}
            label={t('matches.progress.streak')}
            tone={streak > 0 ? 'success' : 'text'}
          />
          <Tile value={peak} label={t('matches.progress.peak')} />
        </Tiles>
      )}
    </Column>
  );
}

function BestPartners({ partners }: Pick<Progress, 'partners'>) {
  const { t } = useText();
  return (
    <Card title={t('matches.progress.partners')}>
      {partners.map(({ user, ...tally }) => (
        <PersonRow
          key={user.id}
          person={user}
          plain
          detail={t('matches.progress.tally', tally)}
          onPress={openPlayer(user)}
          trailing={
            <Text variant="heading" tabular>
              {percent(successRate(tally))}
            </Text>
          }
        />
      ))}
    </Card>
  );
}
