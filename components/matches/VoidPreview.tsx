import { useState } from 'react';

import { RatingChange } from '@/components/rating/RatingChange';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Column, Fill, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useVoidPreview } from '@/lib/hooks/useMatches';
import { useText } from '@/lib/i18n';

const SHOWN_AT_FIRST = 5;

/** Whose ratings a void would change, largest change first. */
export function VoidPreview({ matchId }: { matchId: string }) {
  const { t, nameOf } = useText();
  const query = useVoidPreview(matchId);
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <QueryView query={query} skeleton={<Skeleton shape="row" count={2} />}>
      {({ players, laterMatches }) => (
        <Column gap="sm">
          <Text variant="smallStrong">
            {t('matches.preview.players', { count: players.length })}
            {laterMatches > 0 && ` ${t('matches.preview.later', { count: laterMatches })}`}
          </Text>
          {players.slice(0, shown).map(({ user, from, to }) => (
            <Row key={user.id} accessible>
              <Avatar person={user} size={26} />
              <Fill>
                <Text variant="small" numberOfLines={1}>
                  {nameOf(user)}
                </Text>
              </Fill>
              <Text variant="caption" tone="muted" tabular>{`${from} → ${to}`}</Text>
              <RatingChange change={to - from} />
            </Row>
          ))}
          {players.length > shown && (
            <Button
              label={t('matches.preview.more')}
              variant="plain"
              compact
              onPress={() => setShown(shown * 5)}
            />
          )}
        </Column>
      )}
    </QueryView>
  );
}
