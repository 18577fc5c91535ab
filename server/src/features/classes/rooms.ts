import { type ClassDataMessage, coalesced, type Dismissal, SECOND } from '@online-classes/contract';
import { throttle } from 'es-toolkit/compat';
import { type Context, newContext, type Runtime } from '../../core/context';
import { signalling } from '../../core/signals';
import { transact } from '../../core/transaction';
import { readRoom, type SeatView } from './roomView';
import { markSeen } from './seats';

/** A seat whose socket this server holds. */
export interface Occupant {
  seatId: string;
  userId: string;
  isHost: boolean;
  show: (view: SeatView) => void;
  hear: (message: ClassDataMessage) => void;
  dismiss: (reason: Dismissal) => void;
}

function openRoom(runtime: Runtime, liveClass: { id: string; batchId: string }) {
  const occupants = new Set<Occupant>();
  const outdated = new Set<Occupant>();
  const warn = (error: unknown) => runtime.log.warn(error, 'Could not bring a live class up to date');

  const update = coalesced(async () => {
    // Taken before reading: whoever enters meanwhile is not in what is read, and gets the next run.
    const seated = [...outdated];
    outdated.clear();
    if (seated.length === 0) return;
    const viewFrom = await readRoom(newContext(runtime), liveClass);
    for (const occupant of seated) {
      const view = viewFrom(occupant.seatId);
      if (typeof view === 'string') occupant.dismiss(view);
      else occupant.show(view);
    }
  });

  return {
    occupants,
    reconcile(which: Iterable<Occupant> = occupants) {
      for (const occupant of which) outdated.add(occupant);
      return update().catch(warn);
    },
    /** Once a second at most, or 300 students who join together would cause 45,000 updates. */
    announceTraffic: throttle(
      () => void signalling('rooms', [liveClass.id]).execute(runtime.services.database.db).catch(warn),
      SECOND,
    ),
  };
}

export type Rooms = ReturnType<typeof createRooms>;

/** Keeps this server's share of each live class in line with the database. */
export function createRooms(runtime: Runtime) {
  const rooms = new Map<string, ReturnType<typeof openRoom>>();

  runtime.signals.on('rooms', (classIds) => {
    for (const id of classIds === 'all' ? rooms.keys() : classIds) void rooms.get(id)?.reconcile();
  });

  // Whatever takes away a person's access also publishes to them, so that is the moment to look again.
  runtime.signals.on('users', (userIds) => {
    if (userIds === 'all') return;
    const concerned = new Set(userIds);
    for (const room of rooms.values()) {
      if ([...room.occupants].some(({ userId }) => concerned.has(userId))) void room.reconcile();
    }
  });

  return {
    /** Resolves once the occupant has been shown the room, and gives the way out. */
    async enter(liveClass: { id: string; batchId: string }, occupant: Occupant) {
      const room = rooms.get(liveClass.id) ?? openRoom(runtime, liveClass);
      rooms.set(liveClass.id, room);
      room.occupants.add(occupant);
      room.announceTraffic();
      await room.reconcile([occupant]);
      return () => {
        room.occupants.delete(occupant);
        room.announceTraffic();
        if (room.occupants.size > 0) return;
        room.announceTraffic.flush();
        rooms.delete(liveClass.id);
      };
    },

    /** A short cut to a host on this server. One on another server learns the same from the stored row. */
    tellHost(classId: string, message: ClassDataMessage) {
      for (const occupant of rooms.get(classId)?.occupants ?? []) if (occupant.isHost) occupant.hear(message);
    },

    heartbeat: async (ctx: Context) => {
      for (const [classId, room] of rooms) {
        const seatIds = [...room.occupants].map(({ seatId }) => seatId);
        await transact(ctx, (tx) => markSeen(tx, classId, seatIds));
        await room.reconcile();
      }
    },
  };
}
