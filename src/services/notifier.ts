import type { NotificationPermission } from '../types/reminder';

export interface Notifier {
  /** Also 'denied' before the first request, and while the Android channel is blocked. */
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces the pending notification with this `id`. A no-op without permission. */
  schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<void>;
  /** Cancels a pending notification. One that was delivered stays visible. */
  cancel(id: string): Promise<void>;
  /** Removes all notifications, pending and delivered. */
  cancelAll(): Promise<void>;
  getPendingIds(): Promise<string[]>;
  /** Delivers a notification immediately. */
  display(title: string, body: string): Promise<void>;
  /**
   * Reports each tap once, including a tap that preceded the subscription
   * (background or cold start). Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (notificationId: string) => void): () => void;
  /** Opens the app's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
