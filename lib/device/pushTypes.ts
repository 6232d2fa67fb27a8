import type { AlertData, DevicePlatform } from '@/types/devices';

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

/** The phone's notifications, with no push vendor behind them. */
export interface PushService {
  /** False in a browser, where the inbox does the whole job. */
  isAvailable: boolean;
  /** Asks, if the system still lets the app ask. `channelName` labels the alerts in Android's settings. */
  requestPermission(channelName: string): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  /** The device's own token for a gateway; null when it has none, as on Android without Firebase files. */
  register(): Promise<{ token: string; platform: DevicePlatform } | null>;
  /** Returns how to stop. */
  onReceive(handler: (alert: ReceivedAlert) => void): () => void;
  show(alert: Alert): Promise<void>;
  /** Replaces everything that is scheduled. These alerts fire even with the app closed. */
  schedule(alerts: (Alert & { at: Date })[]): Promise<void>;
  /** Removes what is scheduled and what is showing. */
  clear(): Promise<void>;
}
