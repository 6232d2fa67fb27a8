import { ConfirmButton } from '@/components/ui/ConfirmButton';
import { leaveSaved, openTab } from '@/components/ui/navigation';
import { useDeleteNews } from '@/lib/hooks/useNews';
import { useText } from '@/lib/i18n';

// Going one step back could land on the page of the post that is now gone.
const leave = () => leaveSaved(() => openTab({ pathname: '/club', params: { section: 'news' } }));

export function DeleteNewsButton({ newsId }: { newsId: string }) {
  const { t } = useText();
  const remove = useDeleteNews(leave);
  return (
    <ConfirmButton
      label={t('club.news.delete')}
      title={t('club.news.deleteTitle')}
      message={t('club.news.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => remove.mutateAsync({ newsId })}
    />
  );
}
