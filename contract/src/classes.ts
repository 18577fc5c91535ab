import * as z from 'zod';
import { RoomEvent } from './classRoom';
import { feature, MEMBERS, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Person, Search, ShortName, Title } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { SignedFile } from './files';

export const ClassStatus = z.enum(['scheduled', 'live', 'ended', 'recorded', 'cancelled']);
export type ClassStatus = z.infer<typeof ClassStatus>;

export const ClassDetails = z.object({
  batchId: Id,
  teacherId: Id,
  subject: ShortName,
  title: Title,
  startAt: Instant,
  durationMin: z.int().min(5).max(600),
});

export const Attendance = z.object({ minutes: z.int(), present: z.boolean() });
export type Attendance = z.infer<typeof Attendance>;

export const LiveClass = ClassDetails.extend({
  id: Id,
  status: ClassStatus,
  batchName: z.string(),
  /** It is one of a weekly series. */
  repeats: z.boolean().default(false),
  teacherName: z.string(),
  /** The caller is a substitute, who has this class and not its batch. */
  standsIn: z.boolean().default(false),
  /** Why an ended class is not Recorded. Null if no recording of it is to come. */
  recording: z.enum(['preparing', 'failed']).nullable(),
  /** It went live by mistake, so it counts in nobody's attendance. */
  notHeld: z.boolean().default(false),
  /** A student's own, once a class that was held during their enrolment is over. */
  attendance: Attendance.nullable(),
});
export type LiveClass = z.infer<typeof LiveClass>;

export const HandQuestion = z.object({ question: z.string().trim().max(500) });

export const RaisedHand = HandQuestion.extend({
  id: Id,
  studentName: z.string(),
  raisedAt: Instant,
  state: z.enum(['raised', 'accepted', 'lowered']),
});
export type RaisedHand = z.infer<typeof RaisedHand>;

export const Participant = Person.extend({ removed: z.boolean() });
export type Participant = z.infer<typeof Participant>;

export const Recording = z.object({
  file: SignedFile.nullable(),
  /** Null for one that staff uploaded. */
  seconds: z.int().nullable(),
  watchedMinutes: z.int(),
});
export type Recording = z.infer<typeof Recording>;

const MINUTES_IN_A_DAY = 24 * 60;

export const classes = feature('classes', {
  list: {
    summary: 'The classes of one’s batches',
    method: 'GET',
    path: '/classes',
    roles: MEMBERS,
    query: PageQuery.extend({ when: z.enum(['live', 'upcoming', 'past']), batchId: Id.optional() }),
    reply: pageOf(LiveClass),
  },
  get: {
    summary: 'One class',
    method: 'GET',
    path: '/classes/:id',
    roles: MEMBERS,
    params: ById,
    reply: LiveClass.extend({
      /** Without one, it cannot go live. */
      hasMediaServer: z.boolean().default(true),
    }),
  },
  save: {
    summary: 'Schedule, move or correct a class',
    method: 'PUT',
    path: '/classes/:id',
    roles: STAFF,
    params: ById,
    body: ClassDetails,
    reply: Done,
  },
  cancel: {
    summary: 'Cancel a class and tell the batch',
    method: 'POST',
    path: '/classes/:id/cancel',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  start: {
    summary: 'Go live',
    method: 'POST',
    path: '/classes/:id/start',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  end: {
    summary: 'End a live class for everyone',
    method: 'POST',
    path: '/classes/:id/end',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  setNotHeld: {
    summary: 'Take a class that is over out of everyone’s attendance, or count it again',
    method: 'PUT',
    path: '/classes/:id/not-held',
    roles: STAFF,
    params: ById,
    body: z.object({ notHeld: z.boolean() }),
    reply: Done,
  },
  join: {
    summary: 'Get the room and a join token for a live class',
    method: 'POST',
    path: '/classes/:id/join',
    roles: MEMBERS,
    params: ById,
    reply: z.object({ roomId: z.string(), token: Id, isHost: z.boolean() }),
  },
  room: {
    summary: 'A WebSocket that carries a live class’s presence and media signalling',
    method: 'GET',
    path: '/classes/:id/room',
    roles: MEMBERS,
    params: ById,
    reply: RoomEvent,
  },
  hands: {
    summary: 'The hand queue, oldest first; a student gets only their own hand',
    method: 'GET',
    path: '/classes/:id/hands',
    roles: MEMBERS,
    params: ById,
    query: PageQuery,
    reply: pageOf(RaisedHand),
  },
  raiseHand: {
    summary: 'Raise a hand, with or without a typed question',
    method: 'POST',
    path: '/classes/:id/hands',
    roles: ['student'],
    params: ById,
    body: HandQuestion.extend({ id: Id }),
    reply: Done,
  },
  acceptHand: {
    summary: 'Let a student speak, in place of any other',
    method: 'POST',
    path: '/hands/:id/accept',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  lowerHand: {
    summary: 'Lower a hand, which also ends speaking',
    method: 'POST',
    path: '/hands/:id/lower',
    roles: MEMBERS,
    params: ById,
    reply: Done,
  },
  lowerAllHands: {
    summary: 'Lower every hand that is waiting',
    method: 'POST',
    path: '/classes/:id/hands/lower',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  participants: {
    summary: 'The students who are in a live class, and those who were removed from it',
    method: 'GET',
    path: '/classes/:id/participants',
    roles: STAFF,
    params: ById,
    query: PageQuery.extend({ search: Search }),
    reply: pageOf(Participant),
  },
  setRemoved: {
    summary: 'Remove a student from a live class, or let them back in',
    method: 'PUT',
    path: '/classes/:id/participants/:studentId',
    roles: STAFF,
    params: ById.extend({ studentId: Id }),
    body: z.object({ removed: z.boolean() }),
    reply: Done,
  },
  attendance: {
    summary: 'Each student’s minutes in a class',
    method: 'GET',
    path: '/classes/:id/attendance',
    roles: STAFF,
    params: ById,
    query: PageQuery,
    reply: pageOf(Person.extend({ attendance: Attendance, watchedMinutes: z.int() })),
  },
  recording: {
    summary: 'A class’s recording, and how many of its minutes one has watched',
    method: 'GET',
    path: '/classes/:id/recording',
    roles: MEMBERS,
    params: ById,
    reply: Recording,
  },
  retryRecording: {
    summary: 'Prepare a recording again, after it failed',
    method: 'POST',
    path: '/classes/:id/recording/retry',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  setRecording: {
    summary: 'Make an uploaded video the class’s recording, or remove the recording',
    method: 'PUT',
    path: '/classes/:id/recording',
    roles: STAFF,
    params: ById,
    body: z.object({ fileId: Id.nullable() }),
    reply: Done,
  },
  watched: {
    summary: 'Count minutes of a recording as watched. The first is minute 0, and each counts once',
    method: 'POST',
    path: '/classes/:id/recording/watched',
    roles: ['student'],
    params: ById,
    body: z.object({ minutes: z.array(z.int().min(0).max(MINUTES_IN_A_DAY)).min(1).max(MINUTES_IN_A_DAY) }),
    reply: Done,
  },
});
