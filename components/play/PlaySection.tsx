import { router } from 'expo-router';

import { MatchCard } from '@/components/matches/MatchCard';
import { RotationCard } from '@/components/rotations/RotationCard';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { SectionHead } from '@/components/ui/SectionHead';
import { useMatchList } from '@/lib/hooks/useMatches';
import { useMe } from '@/lib/hooks/useMe';
import { useNow } from '@/lib/hooks/useNow';
import { useOccasion } from '@/lib/hooks/useRotations';
import { useText } from '@/lib/i18n';
import { hasPassed } from '@/lib/rules/ranges';
import { offersRotation } from '@/lib/rules/rotation/lineUp';
import type { OccasionKey } from '@/types/occasions';

/** The results and rotations of a booking, an agreed match or an event, and the ways to add one. It may be nothing. */
export function PlaySection(key: Omit<OccasionKey, 'invitationId'>) {
  const { t } = useText();
  const userId = useMe().user.id;
  const now = useNow();
  const occasion = useOccasion(key).data;
  const list = useMatchList({ ...key, inRotation: false, limit: 5 });
  if (!occasion) return null;

  const { rotations, mayRecord, start } = occasion;
  const results = list.items.filter(({ status }) => status !== 'void');
  const hasPlay = results.length + rotations.length > 0;
  const offersRecord = mayRecord && hasPassed(start, now);
  const offersStart = mayRecord && offersRotation(occasion, now);
  if (!hasPlay && !offersRecord && !offersStart) return null;

  return (
    <Column gap="sm">
      {hasPlay && <SectionHead title={t('matches.play.title')} />}
      {rotations.map((rotation) => (
        <RotationCard key={rotation.id} rotation={rotation} />
      ))}
      {results.map((match) => (
        <MatchCard key={match.id} match={match} playerId={userId} />
      ))}
      {list.hasMore && (
        <Button
          label={t('matches.toConfirm.more')}
          variant="plain"
          loading={list.isLoadingMore}
          onPress={list.loadMore}
        />
      )}
      {offersRecord && (
        <Button
          label={t(hasPlay ? 'matches.play.recordAnother' : 'matches.play.record')}
          icon="trophy-outline"
          variant={hasPlay ? 'outline' : 'accent'}
          onPress={() => router.push({ pathname: '/match/new', params: key })}
        />
      )}
      {offersStart && (
        <Button
          label={t('matches.rotation.start')}
          icon="sync"
          variant="outline"
          onPress={() => router.push({ pathname: '/rotation/new', params: key })}
        />
      )}
    </Column>
  );
}
