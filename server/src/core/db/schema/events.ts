import type { NotificationContent } from '@online-classes/contract';
import type { Generated, JSONColumnType } from 'kysely';

export interface EventTables {
  eventCounters: {
    userId: string;
    seq: number;
    topics: JSONColumnType<Record<string, [seq: number, spreadMs: number]>>;
  };
  notifications: {
    id: Generated<string>;
    userId: string;
    seq: number;
    content: JSONColumnType<NotificationContent>;
    createdAt: string;
    readAt: string | null;
  };
  fanOuts: { id: Generated<string>; toldUpTo: Generated<string> };
  jobRunners: { id: string; seenAt: string };
}
