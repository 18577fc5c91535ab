import type { AlertToggle, PushToken } from '@online-classes/contract';
import type { Generated, JSONColumnType } from 'kysely';

export interface NotificationTables {
  mutedAlerts: { userId: string; toggle: AlertToggle };
  pushKeys: { publicKey: string; privateKey: string };
  pushTokens: { sessionId: string; endpoint: string; keys: JSONColumnType<PushToken['keys']> };
  pushes: {
    notificationId: string;
    sessionId: string;
    dueAt: string;
    attempts: Generated<number>;
    sent: Generated<boolean>;
  };
  sentReminders: { classId: string; startAt: string; minutes: number };
}
