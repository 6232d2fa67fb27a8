// TypeScript's types for workers cannot share a program with those for pages, so these are the parts in use.

export interface OpenPage {
  postMessage(message: unknown, transfer?: Transferable[]): void;
  focus(): Promise<unknown>;
  navigate(url: string): Promise<unknown>;
}

interface WorkerEvents {
  install: object;
  activate: object;
  push: { data: { json<Payload>(): Payload } };
  notificationclick: { notification: Notification };
}

export interface WorkerScope {
  /** Filled in by the build. */
  __WB_MANIFEST: { url: string; revision: string | null }[];
  origin: string;
  navigator: Navigator;
  registration: ServiceWorkerRegistration;
  clients: {
    matchAll(options: { type: 'window'; includeUncontrolled: boolean }): Promise<OpenPage[]>;
    openWindow(url: string): Promise<unknown>;
  };
  skipWaiting(): Promise<void>;
  addEventListener<Type extends keyof WorkerEvents>(
    type: Type,
    listener: (event: WorkerEvents[Type] & { waitUntil(work: Promise<unknown>): void }) => void,
  ): void;
}
