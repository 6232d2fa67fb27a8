import { useCallback, useEffect, useState } from 'react';

import { write } from '@/lib/client/write';
import { useSession } from '@/store/useSession';
import { PAGE_MAX } from '@/types/fields';
import { notificationEndpoints } from '@/types/notifications';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useInbox = () => usePagedRead(notificationEndpoints.list, {});

export const useUnreadCount = () => useRead(notificationEndpoints.unread, {}).data?.count ?? 0;

export const useMarkAllRead = () => useWrite(notificationEndpoints.markRead);

/** In the background: if it fails the row stays unread, which is no reason to hold the member up. */
export function markRead(ids: string[]) {
  write(notificationEndpoints.markRead, { ids }).catch(() => {});
}

/** Returns a function that notes a row as seen. Seen rows stand out until the screen closes, and are then read. */
export function useReadOnClose() {
  const [seen] = useState(() => new Set<string>());
  useEffect(
    () => () => {
      if (seen.size > 0 && useSession.getState().token) markRead([...seen].slice(0, PAGE_MAX));
    },
    [seen],
  );
  return useCallback((notificationId: string) => void seen.add(notificationId), [seen]);
}
