import { useIsMutating } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ClubImageField } from '@/components/photos/ClubImageField';
import { SaveFooter } from '@/components/ui/SaveFooter';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useForm } from '@/lib/hooks/useForm';
import { useText } from '@/lib/i18n';
import { type NewsFields, newsFieldsInput, type NewsPost } from '@/types/news';

interface Props {
  /** The post to edit; none for a new one. */
  post?: NewsPost;
  onSave: (fields: NewsFields) => Promise<unknown>;
  children?: ReactNode;
}

export function NewsForm({ post, onSave, children }: Props) {
  const { t } = useText();
  // A post saved while its picture is on the way would go without it.
  const isUploading = useIsMutating() > 0;
  const form = useForm(newsFieldsInput, {
    title: post?.title ?? '',
    body: post?.body ?? '',
    imageId: post?.imageId ?? null,
  });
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
      <TextField label={t('club.news.title')} {...form.field('title')} />
      <TextField label={t('club.news.body')} multiline {...form.field('body')} />
      <ClubImageField label={t('club.news.picture')} {...form.field('imageId')} />
      {children}
    </Screen>
  );
}
