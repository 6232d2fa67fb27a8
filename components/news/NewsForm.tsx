import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ClubImageField } from '@/components/photos/ClubImageField';
import { Clashes } from '@/components/ui/Clashes';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { useEditForm } from '@/lib/hooks/useEditForm';
import { useText } from '@/lib/i18n';
import { type NewsFields, newsFieldsInput, type NewsPost, PINNED_DAYS } from '@/types/news';

interface Props {
  /** The post to edit; none for a new one. */
  post?: NewsPost;
  onSave: (changes: Partial<NewsFields>, whole: NewsFields) => Promise<unknown>;
  children?: ReactNode;
}

export function NewsForm({ post, onSave, children }: Props) {
  const { t } = useText();
  // A post saved while its picture is on the way would go without it.
  const isUploading = useIsMutating() > 0;
  const form = useEditForm(newsFieldsInput, {
    title: post?.title ?? '',
    body: post?.body ?? '',
    imageId: post?.imageId ?? null,
    urgent: post?.urgent ?? false,
  });
  const labels = {
    title: t('club.news.title'),
    body: t('club.news.body'),
    imageId: t('club.news.picture'),
    urgent: t('notifications.urgentNews.label'),
  };
  const footer = (
    <SaveFooter
      label={t(post ? 'common.save' : 'club.news.publish')}
      form={form}
      disabled={isUploading}
      onPress={() => form.submit(onSave)}
    />
  );
  return (
    <Screen
      title={t(post ? 'club.news.edit' : 'club.news.create')}
      backTo="/admin/news"
      unsaved={form.isDirty}
      footer={footer}
    >
      <TextField label={labels.title} {...form.field('title')} />
      <TextField label={labels.body} multiline {...form.field('body')} />
      <ToggleRow
        label={labels.urgent}
        hint={t('notifications.urgentNews.hint', { days: PINNED_DAYS })}
        {...form.field('urgent')}
      />
      <ClubImageField label={labels.imageId} {...form.field('imageId')} />
      <Clashes form={form} labels={labels} worded={{ imageId: '' }} />
      {children}
    </Screen>
  );
}
