import { type NotificationContent, notifications, type Topic, topicKey } from '@online-classes/contract';
import type { Db } from './db/database';
import { type Notified, writeNotifications } from './events/notifications';
import { writeEvents } from './events/store';
import { type Channel, signalling } from './signals';

/** What a change causes beyond its own rows. */
interface Effects {
  notifications: Notified[];
  /** User ids by topic. */
  events: Map<string, Set<string>>;
  signals: { channel: Channel; ids: string[] }[];
  crowd?: number;
}

export interface Tx {
  db: Db;
  now: string;
  effects: Effects;
}

/** Tells these people's devices to refetch a topic. */
export function publish({ effects }: Tx, userIds: string[], topic: Topic) {
  if (userIds.length === 0) return;
  const key = topicKey(topic).join('/');
  const audience = effects.events.get(key) ?? new Set();
  for (const id of userIds) audience.add(id);
  effects.events.set(key, audience);
}

/** For one part of a larger change: spreads this transaction's refetches as if it had told that many people. */
export function spreadAsFor({ effects }: Tx, crowd: number) {
  effects.crowd = crowd;
}

/** Puts one item in each of these people's feeds, however often they are named. */
export function notify(tx: Tx, userIds: string[], content: NotificationContent) {
  if (userIds.length === 0) return;
  tx.effects.notifications.push({ userIds: [...new Set(userIds)], content });
  publish(tx, userIds, notifications);
}

/** Wakes every server's listeners on a channel at commit. */
export function signal({ effects }: Tx, channel: Channel, ids: string[]) {
  effects.signals.push({ channel, ids });
}

async function writeEffects({ db, now, effects }: Tx) {
  for (const { channel, ids } of effects.signals) await signalling(channel, ids).execute(db);
  // These come last, because they lock each reader's counter until commit.
  if (effects.events.size > 0) await writeEvents(db, effects.events, effects.crowd);
  if (effects.notifications.length > 0) await writeNotifications(db, now, effects.notifications);
}

/** Runs `work` in a transaction, then writes what it published and notified in that same transaction. */
export function transact<Outer extends { db: Db; now: string }, Result>(
  context: Outer,
  work: (tx: Outer & Tx) => Promise<Result>,
) {
  return context.db.transaction().execute(async (db) => {
    const effects: Effects = { notifications: [], events: new Map(), signals: [] };
    const tx = { ...context, db, effects };
    const result = await work(tx);
    await writeEffects(tx);
    return result;
  });
}
