import { chat, type Message, type Page } from '@online-classes/contract';
import { useState } from 'react';
import { useAccount } from '../../core/context';
import { useRead } from '../../core/queries';

/** Joins two runs of messages, each newest first. If some lie between them, the older run is let go. */
export function joined<Item extends { number: number }>(newer: Page<Item>, older: Page<Item>): Page<Item> {
  const oldest = newer.items.at(-1)?.number ?? 0;
  const rest = older.items.filter(({ number }) => number < oldest);
  return rest[0]?.number === oldest - 1 ? { items: [...newer.items, ...rest], next: older.next } : newer;
}

export const useNewestMessages = (id: string) => useRead(chat.messages, { params: { id }, query: {} });

/** A thread's messages, newest first. Only the newest page is read again, however far back someone has scrolled. */
export function useHistory(id: string) {
  const { call } = useAccount();
  const newest = useNewestMessages(id);
  const [held, setHeld] = useState<{ newest: Page<Message>; all: Page<Message> }>();
  if (newest.data && newest.data !== held?.newest)
    setHeld({ newest: newest.data, all: held ? joined(newest.data, held.all) : newest.data });

  const cursor = held?.all.next;
  async function loadEarlier() {
    if (!cursor) return;
    const earlier = await call(chat.messages, { params: { id }, query: { cursor } });
    setHeld((now) => now && { ...now, all: joined(now.all, earlier) });
  }

  return {
    data: held?.all.items,
    error: newest.error,
    refetch: newest.refetch,
    hasEarlier: Boolean(cursor),
    loadEarlier,
  };
}
