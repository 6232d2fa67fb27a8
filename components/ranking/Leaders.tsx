import type { ReactNode } from 'react';

import { openPlayer } from '@/components/people/openMember';
import { Place } from '@/components/rating/Place';
import { RatingChange } from '@/components/rating/RatingChange';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Layout';
import { PersonRow } from '@/components/ui/PersonRow';
import { QueryView } from '@/components/ui/QueryView';
import { Text } from '@/components/ui/Text';
import { useLeaders } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';
import type { Division } from '@/types/people';
import type { Leader, Period } from '@/types/ranking';

/** Who won most and who climbed most in this month or year. */
export function Leaders({ period, division }: { period: Period; division?: Division }) {
  const { t } = useText();
  const query = useLeaders({ period, division });

  const board = (title: string, leaders: Leader[], figureOf: (leader: Leader) => ReactNode) =>
    leaders.length > 0 && (
      <Card title={title}>
        {leaders.map((leader) => (
          <PersonRow
            key={leader.user.id}
            person={leader.user}
            plain
            leading={<Place rank={leader.place} />}
            detail={t('matches.progress.tally', { wins: leader.wins, losses: leader.losses })}
            trailing={figureOf(leader)}
            onPress={openPlayer(leader.user)}
          />
        ))}
      </Card>
    );

  return (
    <QueryView query={query}>
      {({ mostWins, mostClimbed }) =>
        mostWins.length === 0 ? (
          <EmptyState
            icon="trophy-outline"
            title={t('matches.leaders.emptyTitle')}
            message={t('matches.leaders.emptyMessage')}
          />
        ) : (
          <Column>
            {board(t('matches.leaders.mostWins'), mostWins, ({ wins }) => (
              <Text variant="heading" tabular>
                {wins}
              </Text>
            ))}
            {board(t('matches.leaders.mostClimbed'), mostClimbed, ({ change }) => (
              <RatingChange change={change} variant="heading" />
            ))}
          </Column>
        )
      }
    </QueryView>
  );
}
