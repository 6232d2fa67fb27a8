import { useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { LinkedText } from '@/components/ui/LinkedText';
import { ServerImage } from '@/components/ui/ServerImage';
import { Text } from '@/components/ui/Text';
import { useClubTime } from '@/lib/hooks/useClubTime';
import { useText } from '@/lib/i18n';
import { radius, themedStyles } from '@/lib/theme';
import type { NewsPost } from '@/types/news';

const TEASER_RATIO = 2;
const TEASER_LINES = 3;

/** A post, whole or as a teaser with a cropped picture and its first lines. */
export function NewsStory({ post, teaser }: { post: NewsPost; teaser?: boolean }) {
  const styles = useStyles();
  const { t, nameOf } = useText();
  const { day } = useClubTime();
  const [aspectRatio, setAspectRatio] = useState(TEASER_RATIO);
  const picture = post.imageUrl && (
    <ServerImage
      path={post.imageUrl}
      accessibilityLabel={t('club.news.pictureOf', { title: post.title })}
      onLoad={teaser ? undefined : ({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.picture, { aspectRatio }]}
    />
  );
  return (
    <>
      {teaser && picture}
      {post.urgent && <Badge tone="danger" icon="alert-circle" label={t('notifications.urgentNews.label')} />}
      <Text variant={teaser ? 'heading' : 'title'} typed>
        {post.title}
      </Text>
      <Text variant="caption" tone="muted">
        {`${day(post.publishedAt)} · ${nameOf(post.author)}`}
      </Text>
      {/* A tall poster would push the headline out of sight. */}
      {!teaser && picture}
      {teaser ? (
        <Text variant="small" tone="secondary" numberOfLines={TEASER_LINES}>
          {post.body.replace(/\s+/g, ' ')}
        </Text>
      ) : (
        <LinkedText text={post.body} />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: { width: '100%', borderRadius: radius.row, backgroundColor: colors.raised },
}));
