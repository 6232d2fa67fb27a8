import { write } from '@/lib/client/write';
import { notificationEndpoints } from '@/types/notifications';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useInbox = () => usePagedRead(notificationEndpoints.list, {});

export const useUnreadCount = () => useRead(notificationEndpoints.unread, {}).data?.count ?? 0;

export const useMarkAllRead = () => useWrite(notificationEndpoints.markRead);

/** In the background: if it fails the row stays unread, which is no reason to hold the member up. */
export function markRead(notificationId: string) {
  write(notificationEndpoints.markRead, { ids: [notificationId] }).catch(() => {});
}
