import { classes, type ClassStatus, Refusal, SOCKET_HEARTBEAT_MS } from '@online-classes/contract';
import type { Runtime } from '../../core/context';
import type { Feature } from '../../core/feature';
import { bareRoute, found, route, socketRoute } from '../../core/route';
import { transact } from '../../core/transaction';
import { handRoutes } from './handRoutes';
import { closeRoom, endAbandonedClasses, endClass, mediaServerOf } from './lifecycle';
import { tellBatch } from './news';
import { participantRoutes } from './participantRoutes';
import { isOver, requireStatus, roomsInUse, taughtClass, visibleClass, visibleClasses } from './queries';
import { discardPieces, prepareRecording } from './recording';
import { recordingRoutes } from './recordingRoutes';
import { forgetOldReminders, sendReminders } from './reminders';
import { requireNotRemoved } from './removals';
import { createRooms } from './rooms';
import { serveRoomSocket } from './roomSocket';
import { scheduleRoutes } from './scheduleRoutes';
import { tallyAttendance } from './tallies';

function roomOf({ status, roomId }: { status: ClassStatus; roomId: string | null }) {
  if (status !== 'live' || !roomId) throw new Refusal('class_not_live');
  return roomId;
}

const liveRoutes = [
  bareRoute(classes.start, {
    authorize: (ctx, { params }) => taughtClass(ctx, params.id).executeTakeFirst(),
    async handle(ctx, { id, status }) {
      if (status === 'live') return;
      requireStatus({ status }, 'scheduled');
      const roomId = await mediaServerOf(ctx)
        .openRoom(id, await roomsInUse(ctx))
        .catch((cause: unknown) => Promise.reject(new Refusal('media_unavailable', { cause })));

      await transact(ctx, async (tx) => {
        const liveClass = await found(taughtClass(tx, id).forNoKeyUpdate().executeTakeFirst());
        if (liveClass.status === 'live') return;
        requireStatus(liveClass, 'scheduled');
        await tx.db
          .updateTable('classes')
          .set({ status: 'live', roomId, hostId: tx.user.id, hostSeenAt: tx.now, startedAt: tx.now })
          .where('id', '=', id)
          .execute();
        await tellBatch(tx, liveClass, 'live');
      });
    },
  }),

  route(classes.end, {
    authorize: (ctx, { params }) => taughtClass(ctx, params.id).forNoKeyUpdate().executeTakeFirst(),
    async handle(tx, liveClass) {
      if (isOver(liveClass)) return;
      requireStatus(liveClass, 'live');
      await endClass(tx, liveClass.id, tx.now);
    },
  }),

  route(classes.join, {
    authorize: (ctx, { params }) => visibleClass(ctx, params.id).forShare().executeTakeFirst(),
    async handle(tx, liveClass) {
      const { db, user } = tx;
      const roomId = roomOf(liveClass);
      await requireNotRemoved(tx, liveClass.id);
      const seat = await db
        .insertInto('classSeats')
        .values({
          classId: liveClass.id,
          userId: user.id,
          sessionId: user.sessionId,
          isHost: liveClass.hostId === user.id,
        })
        .returning(['id as token', 'isHost'])
        .executeTakeFirstOrThrow();
      return { roomId, ...seat };
    },
  }),
];

export function classesFeature(runtime: Runtime): Feature {
  const rooms = createRooms(runtime);
  const sockets = new Set<Promise<unknown>>();

  const roomRoute = socketRoute(classes.room, {
    async authorize(ctx, { params }) {
      const liveClass = await visibleClass(ctx, params.id).executeTakeFirst();
      return (
        liveClass && {
          liveClass,
          roomId: roomOf(liveClass),
          sessionId: ctx.user.sessionId,
          isHost: liveClass.hostId === ctx.user.id,
          mediaServer: mediaServerOf(ctx),
        }
      );
    },
    open(socket, admission) {
      const served: Promise<unknown> = serveRoomSocket(runtime, rooms, socket, admission).then(() =>
        sockets.delete(served),
      );
      sockets.add(served);
    },
  });

  return {
    routes: [
      ...scheduleRoutes,
      ...liveRoutes,
      roomRoute,
      ...handRoutes,
      ...participantRoutes,
      ...recordingRoutes,
    ],
    jobs: [closeRoom, prepareRecording, discardPieces],
    fileHolders: { recording: visibleClasses },
    sweeps: [
      sendReminders,
      forgetOldReminders,
      { name: 'classes.heartbeat', everyMs: SOCKET_HEARTBEAT_MS, run: rooms.heartbeat },
      endAbandonedClasses,
      tallyAttendance,
    ],
    async close() {
      await Promise.all(sockets);
      runtime.services.media?.close();
    },
  };
}
