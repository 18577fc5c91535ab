import { type Dismissal, type RoomState, Source } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { everyoneIn } from '../../core/access';
import type { Context } from '../../core/context';
import type { MediaPlan } from '../../core/services';
import { removedFrom } from './removals';
import { presentSince } from './seats';
import { statusAt } from './status';
import { substituteIn } from './queries';

export interface SeatView {
  state: RoomState;
  plan: MediaPlan;
}

const SPEAKER_SOURCES: Source[] = ['microphone', 'camera'];

const readSeats = ({ db }: Context, classId: string, batchId: string) =>
  db
    .selectFrom('classSeats')
    .select(['id', 'userId', 'sessionId', 'isHost', 'seenAt', 'feeds'])
    .select((eb) => [
      eb('sessionId', 'is not', null)
        .and('userId', 'in', everyoneIn(db, [batchId]).unionAll(substituteIn(db, classId)))
        .as('allowed'),
      eb('userId', 'in', removedFrom(db, classId)).as('removed'),
    ])
    .where('classId', '=', classId)
    .where('joinedAt', 'is not', null)
    .orderBy('issueOrder', 'desc')
    .$narrowType<{ seenAt: string }>()
    .execute();

function readClass({ db, now }: Context, classId: string) {
  const acceptedHand = db
    .selectFrom('handRaises')
    .innerJoin('users', 'users.id', 'handRaises.studentId')
    .select(['users.id', 'users.name', 'handRaises.sessionId'])
    .where('classId', '=', classId)
    .where('state', '=', sql.lit('accepted'));
  return db
    .selectFrom('classes')
    .select([statusAt(now).as('status'), jsonObjectFrom(acceptedHand).as('accepted')])
    .where('id', '=', classId)
    .executeTakeFirstOrThrow();
}

/**
 * Reads the stored truth about a room. The result tells, for any seat, what it may send and receive, or why it
 * has to go. This is the one place that decides either.
 */
export async function readRoom(ctx: Context, { id, batchId }: { id: string; batchId: string }) {
  const seats = await readSeats(ctx, id, batchId);
  // Read after the seats: if they are gone because the class ended, the status says so.
  const { status, accepted } = await readClass(ctx, id);

  const seatsById = new Map(seats.map((seat) => [seat.id, seat]));
  const cutOff = presentSince(ctx.now);
  const present = seats.filter(({ allowed, removed, seenAt }) => allowed && !removed && seenAt >= cutOff);
  const host = present.find(({ isHost }) => isHost);
  // One device speaks, or two in one room would echo: the one that raised the hand, or else the newest.
  const speakersSeats = present.filter(({ userId }) => userId === accepted?.id);
  const speaker =
    speakersSeats.find(({ sessionId }) => sessionId === accepted?.sessionId) ?? speakersSeats[0];
  const common = {
    participants: new Set(present.map(({ userId }) => userId)).size,
    hostPresent: host !== undefined,
    speaker: accepted && { id: accepted.id, name: accepted.name },
  };

  return (seatId: string): SeatView | Dismissal => {
    const seat = seatsById.get(seatId);
    if (status !== 'live') return 'ended';
    if (!seat) return 'replaced';
    if (!seat.allowed) return 'no_access';
    if (seat.removed) return 'removed';

    const granted = seat.isHost ? Source.options : seat === speaker ? SPEAKER_SOURCES : [];
    const fromSpeaker = seat.userId === speaker?.userId ? undefined : speaker?.feeds;
    const watching = {
      ...(seat.isHost ? { speakerCamera: fromSpeaker?.camera } : host?.feeds),
      speakerMicrophone: fromSpeaker?.microphone,
    };
    return { state: { ...common, granted }, plan: { granted, watching } };
  };
}
