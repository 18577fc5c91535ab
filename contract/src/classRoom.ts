import * as z from 'zod';
import { Id, Person } from './core/fields';

/** Only the media adapters on either end read the payload. */
const MediaMessage = z.object({ type: z.literal('media'), payload: z.unknown() });

/** From a participant to the server. The first must be `hello`. */
export const RoomRequest = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token: Id }),
  MediaMessage,
]);
export type RoomRequest = z.infer<typeof RoomRequest>;

export const RoomState = z.object({
  participants: z.int(),
  hostPresent: z.boolean(),
  speaker: Person.nullable(),
});
export type RoomState = z.infer<typeof RoomState>;

/** From the server to a participant. */
export const RoomEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('state'), state: RoomState }),
  /** The last message on a socket that should not rejoin. `replaced`: the host came in on another device. */
  z.object({ type: z.literal('dismissed'), reason: z.enum(['ended', 'no_access', 'replaced']) }),
  MediaMessage,
]);
export type RoomEvent = z.infer<typeof RoomEvent>;

export type Dismissal = Extract<RoomEvent, { type: 'dismissed' }>['reason'];
