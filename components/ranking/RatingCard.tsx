import { router } from 'expo-router';

import { RecordMatchButton } from '@/components/matches/RecordMatchButton';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useMe } from '@/lib/hooks/useMe';
import { useProgress } from '@/lib/hooks/useRanking';
import { useText } from '@/lib/i18n';

import { RatingHeadline } from './RatingHeadline';

export function RatingCard() {
  const { t } = useText();
  const query = useProgress(useMe().user.id);
  return (
    <QueryView query={query} skeleton={<Skeleton count={1} />}>
      {(progress) => (
        <Card
          title={t('matches.progress.yourRating')}
          onPress={() => router.navigate('/ranking')}
          actions={<RecordMatchButton />}
        >
          <RatingHeadline progress={progress} />
        </Card>
      )}
    </QueryView>
  );
}
