import type { AlertToggle, PushToken } from '@online-classes/contract';
import type { Generated, JSONColumnType } from 'kysely';

export interface NotificationTables {
  mutedAlerts: { userId: string; toggle: AlertToggle };
  pushKeys: { publicKey: string; privateKey: string };
  pushTokens: {
    sessionId: string;
    token: string;
    keys: JSONColumnType<PushToken['keys'] | null, string | null, string | null>;
  };
  pushes: {
    notificationId: string;
    sessionId: string;
    dueAt: string;
    attempts: Generated<number>;
    sent: Generated<boolean>;
  };
  sentReminders: { classId: string; startAt: string; minutes: number };
}
