import { difference, union } from 'es-toolkit';
import type { Alarms, Alert } from '../../capabilities';
import type { Account } from '../../core/account';
import type { Store } from '../../core/store';

/** Android keeps 50 pending triggers, and iOS 64. */
const MAX_ALARMS = 48;

const ALARMS_KEY = 'alarms';
/** A key outlasts its class, since the server's copy of the reminder may still be on its way. */
const KEYS_KEPT = 3 * MAX_ALARMS;

export interface Reminder {
  alert: Alert;
  /** By the server's clock. */
  dueAt: number;
}

/** The keys of the reminders that the phone has taken on, whether or not they have rung. */
const takenOn = (store: Store) => (store.get(ALARMS_KEY) as string[] | undefined) ?? [];

/** Makes the phone's alarms match the plan. One that is overdue is left alone, since an inexact alarm rings late. */
export async function setReminders(
  { store, clock, capabilities }: Account,
  alarms: Alarms,
  plan: Reminder[],
) {
  const soonest = [...plan].sort((one, other) => one.dueAt - other.dueAt).slice(0, MAX_ALARMS);
  const wanted = soonest.map(({ alert }) => alert.key);
  const unwanted = difference(await alarms.pending(), wanted);
  for (const key of unwanted) await alarms.cancel(key);
  store.set(ALARMS_KEY, difference(takenOn(store), unwanted).slice(-KEYS_KEPT));

  for (const { alert, dueAt } of soonest) {
    const wait = dueAt - clock.now();
    if (wait <= 0) continue;
    await alarms.set(alert, capabilities.clock.wall() + wait);
    store.set(ALARMS_KEY, union(takenOn(store), [alert.key]));
  }
}

/** Whether an alarm has shown this already. If it is late, it is called off, so that the caller's is the only one. */
export async function hasRung(store: Store, alarms: Alarms | null, { key }: Alert) {
  if (!alarms || !takenOn(store).includes(key)) return false;
  if (!(await alarms.pending()).includes(key)) return true;
  await alarms.cancel(key);
  return false;
}
