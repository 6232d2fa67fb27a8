import { useState } from 'react';

import { write } from '@/lib/client/write';
import { PAGE_MAX } from '@/types/constants';
import { notificationEndpoints } from '@/types/endpoints/notifications';
import type { Notification } from '@/types/notifications';

import { usePagedRead, useRead, useWrite } from './useEndpoint';

/** The inbox with its open questions first, however old they are. */
export function useInbox() {
  const all = usePagedRead(notificationEndpoints.list, {});
  const questions = usePagedRead(notificationEndpoints.list, { awaitingAnswer: true, limit: PAGE_MAX }).items;
  // The two lists arrive apart. Where both have a row, the whole one decides, so it is never shown twice or not at all.
  const older = questions.filter(({ id }) => !all.items.some((row) => row.id === id));
  return {
    ...all,
    questions: [...all.items.filter(({ awaitsAnswer }) => awaitsAnswer), ...(all.hasMore ? older : [])],
    others: all.items.filter(({ awaitsAnswer }) => !awaitsAnswer),
  };
}

export const useUnreadCount = () => useRead(notificationEndpoints.unread, {}).data?.count ?? 0;

export const useMarkAllRead = () => useWrite(notificationEndpoints.markRead);

/** In the background: if it fails the row stays unread, which is no reason to hold the member up. */
export function markRead(ids: string[]) {
  write(notificationEndpoints.markRead, { ids }).catch(() => {});
}

/**
 * Marks rows as read once they have been on screen. Gives the function that hears of them, and the ids of those
 * that were new, which stand out for as long as the inbox is open.
 */
export function useReadWhenSeen() {
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  function noteSeen(rows: Notification[]) {
    const ids = rows.filter(({ id, readAt }) => readAt === null && !newIds.has(id)).map(({ id }) => id);
    if (ids.length === 0) return;
    setNewIds((known) => new Set([...known, ...ids]));
    markRead(ids);
  }
  return { newIds, noteSeen };
}
