import { router } from 'expo-router';

import { Card } from '@/components/ui/Card';
import type { NewsPost } from '@/types/news';

import { NewsStory } from './NewsStory';

export function NewsCard({ post, editing }: { post: NewsPost; editing?: boolean }) {
  return (
    <Card onPress={() => router.push(editing ? `/admin/news/${post.id}` : `/news/${post.id}`)}>
      <NewsStory post={post} teaser />
    </Card>
  );
}
