import type { AlertData, Device } from '@/types/devices';

export interface Alert {
  title: string;
  message: string;
  data: AlertData;
}

export interface ReceivedAlert {
  data: AlertData;
  /** The member tapped it, rather than it arriving while the app is open. */
  isOpened: boolean;
}

/** The last three are a browser's. An iPhone's offers alerts only to an app on the Home Screen. */
export type AlertPermission = 'granted' | 'denied' | 'undecided' | 'needsHomeScreen' | 'unsupported';

/** The notifications of a phone or a browser, with no push vendor behind them. */
export interface PushService {
  /** A browser must be asked inside a tap, and shows only what the server pushes. */
  isBrowser: boolean;
  permission(): Promise<AlertPermission>;
  /** Asks, if the system still lets the app ask. `channelName` labels the alerts in Android's settings. */
  requestPermission(channelName: string): Promise<AlertPermission>;
  /** What the server needs to push here; null when there is none, as on Android without Firebase files. */
  register(serverKey: () => Promise<string>): Promise<Device | null>;
  /** Returns how to stop. */
  onReceive(handler: (alert: ReceivedAlert) => void): () => void;
  show(alert: Alert): Promise<void>;
  /** Replaces everything that is scheduled. These alerts fire even with the app closed. */
  schedule(alerts: (Alert & { at: Date })[]): Promise<void>;
  /** Puts the number on the app's icon, where the system can. */
  showUnread(count: number): Promise<unknown>;
  /** Removes what is scheduled and what is showing, and ends a browser's subscription. */
  clear(): Promise<void>;
}
