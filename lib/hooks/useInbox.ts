import { notificationEndpoints } from '@/types/notifications';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

export const useInbox = () => usePagedRead(notificationEndpoints.list, {});

export const useUnreadCount = () => useRead(notificationEndpoints.unread, {}).data?.count ?? 0;

export const useMarkRead = () => useWrite(notificationEndpoints.markRead);
