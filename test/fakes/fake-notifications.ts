import type { DailyNotification, Notifications } from '../../src/services/services';
import { createCallGate } from './call-gate';

type NotificationMethod =
  | 'hasPermission'
  | 'requestPermission'
  | 'scheduleDaily'
  | 'cancelScheduled'
  | 'dismissDelivered'
  | 'openSystemSettings';

export interface FakeNotifications extends Notifications {
  scheduled: DailyNotification[];
  delivered: DailyNotification[];
  /** A request turns `undetermined` into `granted`. Set `denied` to refuse it. */
  permission: 'undetermined' | 'granted' | 'denied';
  /** The names of the methods called, in order. */
  calls: NotificationMethod[];
  /** A method listed here rejects with its error. */
  errors: Partial<Record<NotificationMethod, Error>>;
  /** Keeps calls of `method` pending until the returned function is called. */
  holdCalls(method: NotificationMethod): () => void;
  /** With no subscriber, the tap is kept for the first one, like a tap that launches the app. */
  emitTap(): void;
}

export function createFakeNotifications(): FakeNotifications {
  const listeners = new Set<() => void>();
  const gate = createCallGate();
  let heldMethod: NotificationMethod | undefined;
  let hasPendingTap = false;

  async function recordCall(method: NotificationMethod): Promise<void> {
    notifications.calls.push(method);
    if (method === heldMethod) await gate.waitUntilReleased();
    const error = notifications.errors[method];
    if (error) throw error;
  }

  const notifications: FakeNotifications = {
    scheduled: [],
    delivered: [],
    permission: 'undetermined',
    calls: [],
    errors: {},
    async hasPermission() {
      await recordCall('hasPermission');
      return notifications.permission === 'granted';
    },
    async requestPermission() {
      await recordCall('requestPermission');
      if (notifications.permission === 'undetermined') notifications.permission = 'granted';
      return notifications.permission === 'granted';
    },
    async scheduleDaily({ id, hour, minute, title, body }) {
      await recordCall('scheduleDaily');
      const others = notifications.scheduled.filter((notification) => notification.id !== id);
      notifications.scheduled = [...others, { id, hour, minute, title, body }];
    },
    async cancelScheduled() {
      await recordCall('cancelScheduled');
      notifications.scheduled = [];
    },
    async dismissDelivered() {
      await recordCall('dismissDelivered');
      notifications.delivered = [];
    },
    openSystemSettings: () => recordCall('openSystemSettings'),
    subscribeToTaps(listener) {
      listeners.add(listener);
      if (hasPendingTap) {
        hasPendingTap = false;
        listener();
      }
      return () => void listeners.delete(listener);
    },
    holdCalls(method) {
      heldMethod = method;
      return gate.hold();
    },
    emitTap() {
      hasPendingTap = listeners.size === 0;
      for (const listener of [...listeners]) listener();
    },
  };
  return notifications;
}
