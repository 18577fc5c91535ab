import { coalesced, type Dismissal, type RoomState } from '@online-classes/contract';
import { type Context, newContext, type Runtime } from '../../core/context';
import { transact } from '../../core/transaction';
import { markSeen, readRoom } from './seats';

/** A seat whose socket this server holds. */
export interface Occupant {
  seatId: string;
  userId: string;
  show: (state: RoomState) => void;
  dismiss: (reason: Dismissal) => void;
}

interface Room {
  occupants: Set<Occupant>;
  reconcile: () => Promise<void>;
}

export type Rooms = ReturnType<typeof createRooms>;

/** Keeps this server's share of each live class in line with the database. */
export function createRooms(runtime: Runtime) {
  const rooms = new Map<string, Room>();

  function openRoom(liveClass: { id: string; batchId: string }): Room {
    const occupants = new Set<Occupant>();
    const reconcile = coalesced(async () => {
      // Taken before reading: whoever enters meanwhile is not in what is read, and gets the next run.
      const seated = [...occupants];
      if (seated.length === 0) return;
      const { isLive, state, seats } = await readRoom(newContext(runtime), liveClass);
      for (const occupant of seated) {
        const seat = seats.get(occupant.seatId);
        if (!isLive) occupant.dismiss('ended');
        else if (!seat) occupant.dismiss('replaced');
        else if (!seat.allowed) occupant.dismiss('no_access');
        else occupant.show(state);
      }
    });
    return {
      occupants,
      reconcile: () =>
        reconcile().catch((error: unknown) => runtime.log.warn(error, 'Could not read a live class')),
    };
  }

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
    /** Returns the way out. */
    enter(liveClass: { id: string; batchId: string }, occupant: Occupant) {
      const room = rooms.get(liveClass.id) ?? openRoom(liveClass);
      rooms.set(liveClass.id, room);
      room.occupants.add(occupant);
      void room.reconcile();
      return () => {
        room.occupants.delete(occupant);
        if (room.occupants.size === 0) rooms.delete(liveClass.id);
      };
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
