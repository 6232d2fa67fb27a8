import type { BrowserAlert, WorkerMessage } from '@/types/devices';

import type { OpenPage, WorkerScope } from './scope';

declare const self: WorkerScope;

const PAGE_ANSWER_MS = 1500;

const openPages = () => self.clients.matchAll({ type: 'window', includeUncontrolled: true });

/** Every push shows a notification, even over an open page: Safari ends a subscription whose pushes show none. */
export async function showAlert({ title, body, url, tag, lang, unread }: BrowserAlert) {
  await self.registration.showNotification(title, { body, tag, lang, icon: '/app-icon.png', data: { url } });
  await self.navigator.setAppBadge?.(unread).catch(() => {});
  const message: WorkerMessage = { url, isOpened: false };
  for (const page of await openPages()) page.postMessage(message);
}

/** Whether the page took the tap on. One that is signed out does not answer. */
function handOver(page: OpenPage, url: string) {
  const { port1, port2 } = new MessageChannel();
  const message: WorkerMessage = { url, isOpened: true };
  page.postMessage(message, [port2]);
  return new Promise<boolean>((resolve) => {
    port1.onmessage = () => resolve(true);
    setTimeout(resolve, PAGE_ANSWER_MS, false);
  });
}

/** An open page shows the screen itself, which spares a reload and keeps a half-filled form. */
export async function openAlert(notification: Notification) {
  notification.close();
  // The subscription is this origin's, whatever address the server knows itself by.
  const { pathname, search } = new URL(notification.data.url, self.origin);
  const url = self.origin + pathname + search;
  const [page] = await openPages();
  if (!page) return self.clients.openWindow(url);
  await page.focus().catch(() => {});
  return (await handOver(page, url)) || page.navigate(url);
}
