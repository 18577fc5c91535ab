import * as z from 'zod';
import { QUALITIES, type Slot, Source } from './classRoom';

// What the app's WebRTC adapter and the server's Janus adapter say to each other, inside `media` messages.
// A device receives on one connection, with a track for each slot. It sends each source on a connection of
// its own, a publication, which it numbers.

export const ClientSignal = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('answer'), sdp: z.string() }),
  z.object({ kind: z.literal('quality'), quality: z.enum(QUALITIES) }),
  z.object({ kind: z.literal('publish'), publication: z.int(), source: Source, sdp: z.string() }),
  z.object({ kind: z.literal('unpublish'), source: Source }),
]);
export type ClientSignal = z.infer<typeof ClientSignal>;

export interface IceServer {
  urls: string[];
  username: string;
  credential: string;
}

export type ServerSignal =
  /** Comes first, and again before the credentials run out. */
  | { kind: 'relays'; iceServers: IceServer[] }
  | { kind: 'offer'; sdp: string }
  | { kind: 'showing'; slots: Slot[] }
  | { kind: 'published'; publication: number; sdp: string }
  /** It was refused, or it is over. Only now does the device close its end. */
  | { kind: 'dropped'; publication: number };
