import type { alertMessages } from '@/strings/alerts';

/** A prayer, or the reminder that follows the last scheduled one. */
export type AlertKind = keyof typeof alertMessages;

export type AlertPermission = 'granted' | 'denied' | 'unasked';

export interface AlertScheduler {
  /** Alerts come only while the app is open, as in a browser. */
  needsOpenApp: boolean;
  schedule(prayer: AlertKind, date: Date): Promise<void>;
  cancelAll(): Promise<void>;
  permissionState(): Promise<AlertPermission>;
  requestPermission(): Promise<void>;
  /** Calls back when an alert is tapped, also for the one that launched the app. */
  onTap(listener: () => void): () => void;
}
