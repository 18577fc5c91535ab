import { SECOND } from '@online-classes/contract';
import { clamp } from 'es-toolkit';
import type { DeviceClock } from '../capabilities';
import type { Store } from './store';

interface Checkpoint {
  server: number;
  wall: number;
}

export type ServerClock = ReturnType<typeof createServerClock>;

/**
 * The server's time: its last word plus the time that has elapsed since. The wall clock measures
 * that only across sleep or a restart, where nothing else can, and never backwards.
 */
export function createServerClock(device: DeviceClock, store: Store) {
  const saved = store.get('clock') as Checkpoint | undefined;
  let wall = device.wall();
  let monotonic = device.monotonic();
  let server = saved ? saved.server + Math.max(0, wall - saved.wall) : wall;
  let savedAt = -Infinity;
  let maySleep = false;

  function now() {
    const [wallNow, monotonicNow] = [device.wall(), device.monotonic()];
    server += Math.max(monotonicNow - monotonic, maySleep ? wallNow - wall : 0);
    [wall, monotonic] = [wallNow, monotonicNow];
    if (Math.abs(server - savedAt) >= SECOND) {
      savedAt = server;
      // Later, because the time is read while rendering, and a write wakes the store's listeners.
      const checkpoint: Checkpoint = { server, wall };
      void Promise.resolve().then(() => store.set('clock', checkpoint));
    }
    return Math.floor(server);
  }

  return {
    now,
    setMaySleep(inBackground: boolean) {
      now();
      maySleep = inBackground;
    },
    /** The server read its clock somewhere within the round trip. Ours is corrected only if that proves it wrong. */
    hear(serverTime: number, roundTripMs: number) {
      server = clamp(now(), serverTime, serverTime + roundTripMs);
      now();
    },
  };
}
