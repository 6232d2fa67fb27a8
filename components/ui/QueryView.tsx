import type { ReactNode } from 'react';

import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface ViewableQuery<Data> {
  data: Data | undefined;
  error: { problem: Problem } | null;
  refetch: () => unknown;
}

interface Props<Data> {
  query: ViewableQuery<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Data that is at hand always shows, even when its refresh failed; the offline banner then gives its age. */
export function QueryView<Data>({ query, skeleton = <Skeleton />, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <LoadFailure problem={query.error.problem} onRetry={query.refetch} /> : skeleton;
}

export function LoadFailure({ problem, onRetry }: { problem: Problem; onRetry: () => unknown }) {
  const { t, explain } = useText();
  const retry = { label: t('common.retry'), onPress: onRetry };
  switch (problem.code) {
    case 'unreachable':
      return (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('common.offlineTitle')}
          message={t('common.offlineMessage')}
          action={retry}
        />
      );
    case 'not_found':
      return <EmptyState icon="help-outline" title={t('common.gone')} message={explain(problem)} />;
    default:
      return (
        <EmptyState
          icon="warning-outline"
          title={t('common.loadFailed')}
          message={explain(problem)}
          action={retry}
        />
      );
  }
}
