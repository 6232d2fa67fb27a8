import { router } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { leaveSaved } from '@/components/ui/navigation';
import { useDeleteNews } from '@/lib/hooks/useNews';
import { useOnline } from '@/lib/hooks/useOnline';
import { useText } from '@/lib/i18n';

// Going one step back could land on the page of the post that is now gone.
const leave = () => leaveSaved(() => router.dismissTo({ pathname: '/club', params: { section: 'news' } }));

export function DeleteNewsButton({ newsId }: { newsId: string }) {
  const { t } = useText();
  const online = useOnline();
  const remove = useDeleteNews(leave);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={t('club.news.delete')}
        variant="dangerLine"
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        danger
        title={t('club.news.deleteTitle')}
        message={t('club.news.deleteMessage')}
        confirmLabel={t('common.delete')}
        loading={remove.isPending}
        problem={remove.error?.problem}
        onConfirm={() => remove.mutate({ newsId })}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
