import { countUnread, listInbox, markRead } from '@/server/lib/features/notifications';
import type { Routes } from '@/server/lib/platform/http/routes';
import { notificationEndpoints } from '@/types/endpoints/notifications';

export function notificationRoutes(routes: Routes) {
  routes.user(notificationEndpoints.list, listInbox);
  routes.user(notificationEndpoints.unread, countUnread);
  routes.user(notificationEndpoints.markRead, markRead);
}
