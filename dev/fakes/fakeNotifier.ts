import type { Clock } from '../../src/services/appServices';
import type { Notifier } from '../../src/services/notifier';
import type { NotificationPermission } from '../../src/types/reminder';
import { createFaults } from './faults';

export interface FakeNotification {
  id: string;
  fireAt: Date;
  title: string;
  body: string;
}

export class FakeNotifier implements Notifier {
  /** Null until the prompt has been answered. */
  permission: NotificationPermission | null = null;
  promptAnswer: NotificationPermission = 'granted';
  delivered: FakeNotification[] = [];
  maxPendingCount = 0;
  onDeliver?: (notification: FakeNotification) => void;
  onOpenSystemSettings?: () => void;
  readonly pending = new Map<string, FakeNotification>();
  readonly calls: (keyof Notifier)[] = [];
  readonly faults = createFaults<keyof Notifier>();
  private readonly clock: Clock;
  private tapListener?: (notificationId: string) => void;
  private readonly unreportedTaps: string[] = [];

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async getPermission(): Promise<NotificationPermission> {
    this.recordCall('getPermission');
    return this.permission ?? 'denied';
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.recordCall('requestPermission');
    this.permission ??= this.promptAnswer;
    return this.permission;
  }

  async schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
  ): Promise<void> {
    this.recordCall('schedule');
    if (this.permission === 'granted') {
      this.pending.set(id, { id, fireAt, title, body });
      this.maxPendingCount = Math.max(this.maxPendingCount, this.pending.size);
    }
  }

  async cancel(id: string): Promise<void> {
    this.recordCall('cancel');
    this.pending.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.recordCall('cancelAll');
    this.pending.clear();
    this.delivered = [];
  }

  async getPendingIds(): Promise<string[]> {
    this.recordCall('getPendingIds');
    return [...this.pending.keys()];
  }

  async display(title: string, body: string): Promise<void> {
    this.recordCall('display');
    this.deliverNotification({
      id: `immediate-${this.delivered.length}`,
      fireAt: this.clock.getNow(),
      title,
      body,
    });
  }

  subscribeToTaps(listener: (notificationId: string) => void): () => void {
    this.tapListener = listener;
    this.unreportedTaps.splice(0).forEach(id => listener(id));
    return () => {
      this.tapListener = undefined;
    };
  }

  async openSystemSettings(): Promise<void> {
    this.recordCall('openSystemSettings');
    this.onOpenSystemSettings?.();
  }

  /** Nearest first. */
  listPending(): FakeNotification[] {
    return [...this.pending.values()].sort(
      (first, second) => first.fireAt.getTime() - second.fireAt.getTime(),
    );
  }

  deliverNotification(notification: FakeNotification): void {
    this.pending.delete(notification.id);
    this.delivered.push(notification);
    this.onDeliver?.(notification);
  }

  deliverDueNotifications(): void {
    this.listPending()
      .filter(({ fireAt }) => fireAt <= this.clock.getNow())
      .forEach(notification => this.deliverNotification(notification));
  }

  tapNotification(id: string): void {
    if (this.tapListener) {
      this.tapListener(id);
    } else {
      this.unreportedTaps.push(id);
    }
  }

  private recordCall(operation: keyof Notifier): void {
    this.calls.push(operation);
    this.faults.throwIfFailing(operation);
  }
}
