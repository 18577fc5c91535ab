import * as z from 'zod';
import { Id, Person } from './core/fields';

export const Source = z.enum(['microphone', 'camera', 'screen']);
export type Source = z.infer<typeof Source>;

/** What a participant can be sent: the host's three sources, then the speaking student's two. */
export const SLOTS = ['microphone', 'camera', 'screen', 'speakerMicrophone', 'speakerCamera'] as const;
export type Slot = (typeof SLOTS)[number];

/** From the least data to the most: sound alone, with the screen, with a small camera picture, with a full one. */
export const QUALITIES = ['sound', 'slides', 'low', 'high'] as const;
export type Quality = (typeof QUALITIES)[number];

export const VOICES: readonly Slot[] = ['microphone', 'speakerMicrophone'];

export const SLOTS_AT: Record<Quality, readonly Slot[]> = {
  sound: VOICES,
  slides: [...VOICES, 'screen'],
  low: SLOTS,
  high: SLOTS,
};

export const ClassDataMessage = z.object({ type: z.literal('hand'), raised: z.boolean() });
export type ClassDataMessage = z.infer<typeof ClassDataMessage>;

/** It goes to the host. */
const DataMessage = z.object({ type: z.literal('data'), message: ClassDataMessage });

/** Only the media adapters on either end read the payload. */
const MediaMessage = z.object({ type: z.literal('media'), payload: z.unknown() });

/** From a participant to the server. The first must be `hello`. */
export const RoomRequest = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: Id }),
  DataMessage,
  MediaMessage,
]);
export type RoomRequest = z.infer<typeof RoomRequest>;

export const RoomState = z.object({
  participants: z.int(),
  hostPresent: z.boolean(),
  speaker: Person.nullable(),
  /** What the server lets this device send. */
  granted: z.array(Source),
});
export type RoomState = z.infer<typeof RoomState>;

/** From the server to a participant. */
export const RoomEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('state'), state: RoomState }),
  /** The last message on a socket that should not rejoin. `replaced`: the person came in on another device. */
  z.object({ type: z.literal('dismissed'), reason: z.enum(['ended', 'no_access', 'removed', 'replaced']) }),
  DataMessage,
  MediaMessage,
]);
export type RoomEvent = z.infer<typeof RoomEvent>;

export type Dismissal = Extract<RoomEvent, { type: 'dismissed' }>['reason'];
