import type { IsoDateTime } from './domain';

export interface ReminderSettings {
  leadDays: number[];
  /** Local time as `HH:mm`. */
  reminderTime: string;
}

export interface Settings extends ReminderSettings {
  autoCheckOnLaunch: boolean;
  showResponseTime: boolean;
  defaultCurrency: string;
  statusCacheMinutes: number;
  /** Android reports "never requested" as denied, so the app records it. */
  hasRequestedPermission: boolean;
  lastBackupAt: IsoDateTime | null;
}
