import { alertInLink } from '@/lib/rules/notices';
import type { WorkerMessage } from '@/types/devices';

import { keepAppFiles } from './appFiles';
import type { AlertPermission, PushService } from './pushTypes';

/** The worker becomes active once it has saved the app's files, which takes a while on a first visit. */
const WORKER_WAIT_MS = 45_000;

const nothing = async () => {};

// The development server has no service worker.
const canPush = () => !__DEV__ && 'serviceWorker' in navigator && 'PushManager' in window;

function permission(): AlertPermission {
  if (canPush()) return Notification.permission === 'default' ? 'undecided' : Notification.permission;
  // Only Apple's touch devices have this property, and it is false in a browser's tab.
  return 'standalone' in navigator && !navigator.standalone && navigator.maxTouchPoints > 0
    ? 'needsHomeScreen'
    : 'unsupported';
}

const base64url = (bytes: ArrayBuffer | null) =>
  btoa(String.fromCharCode(...new Uint8Array(bytes ?? [])))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');

async function subscribe(serverKey: string) {
  keepAppFiles();
  const tooLate = new Promise<null>((resolve) => setTimeout(resolve, WORKER_WAIT_MS, null));
  const worker = await Promise.race([navigator.serviceWorker.ready, tooLate]);
  if (!worker) return null;
  const existing = await worker.pushManager.getSubscription();
  // A server that started afresh has another key, and cannot use the old subscription.
  if (existing && base64url(existing.options.applicationServerKey) !== serverKey)
    await existing.unsubscribe();
  return worker.pushManager.subscribe({ userVisibleOnly: true, applicationServerKey: serverKey });
}

export const pushService: PushService = {
  isBrowser: true,

  permission: async () => permission(),

  async requestPermission() {
    if (canPush()) await Notification.requestPermission();
    return permission();
  },

  async register(serverKey) {
    // Some browsers allow notifications but have no push service, or cannot reach theirs.
    const subscription = await subscribe(await serverKey()).catch(() => null);
    if (!subscription) return null;
    const keys = {
      p256dh: base64url(subscription.getKey('p256dh')),
      auth: base64url(subscription.getKey('auth')),
    };
    return { platform: 'web', token: subscription.endpoint, keys };
  },

  onReceive(handler) {
    const hear = ({ data: { url, isOpened }, ports }: MessageEvent<WorkerMessage>) => {
      const data = alertInLink(Object.fromEntries(new URL(url, location.href).searchParams));
      if (!data) return;
      ports[0]?.postMessage('heard');
      handler({ data, isOpened });
    };
    navigator.serviceWorker?.addEventListener('message', hear);
    return () => navigator.serviceWorker?.removeEventListener('message', hear);
  },

  show: nothing,
  schedule: nothing,

  // It is refused where the app is not installed.
  showUnread: async (count) => navigator.setAppBadge?.(count).catch(nothing),

  async clear() {
    await pushService.showUnread(0);
    const worker = canPush() ? await navigator.serviceWorker.getRegistration() : undefined;
    if (!worker?.active) return;
    for (const notification of await worker.getNotifications()) notification.close();
    // Not awaited: it asks the push service, and signing out must not wait for that.
    void (await worker.pushManager.getSubscription())?.unsubscribe().catch(nothing);
  },
};
