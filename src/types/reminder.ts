import type { IsoDateTime } from './domain';

export interface ScheduledReminder {
  domainId: string;
  leadDays: number;
  notificationId: string;
  fireAt: IsoDateTime;
}

export interface PlannedNotification {
  id: string;
  fireAt: IsoDateTime;
  title: string;
  body: string;
  domainIds: string[];
}

export type NotificationPermission = 'granted' | 'denied';
