import type { PushMessage, PushToken, Slot, Source } from '@online-classes/contract';
import type { Database } from './db/database';
import type { FileStore } from './fileStore';
import type { PaperWorker } from './paperWorker';
import type { Payments } from './payments';

/** All that the server takes from outside. An entry point builds these. */
export interface Services {
  database: Database;
  clock: Clock;
  /** Null where no gateway is set: fees are then paid at the office. */
  payments: Payments | null;
  identity: IdentityVerifier;
  push: PushSender;
  files: FileStore;
  paperWorker: PaperWorker;
  /** Null where no media server is set: everything but going live still works. */
  media: MediaServer | null;
  /** Null where faults are only logged. */
  monitor: Monitor | null;
}

export interface Monitor {
  /** Tells users apart in reports, and cannot be traced back without the institute's database. */
  pseudonymOf(userId: string): string;
  report(error: unknown, about: { where: string; userId?: string }): void;
  /** Scrubs and sends on what a device's own client sent. It refuses what it cannot read. */
  passOn(envelope: Uint8Array): void;
  /** Sends what is still waiting. */
  close(): Promise<void>;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  now(): number;
}

export interface PushSender {
  /** What a browser subscribes with. */
  publicKey: string;
  /** Whether the address is at a known push service. Nothing is ever sent to any other. */
  knows(endpoint: string): boolean;
  /** `gone` means that the token will never work again. Any other failure throws. */
  send(token: PushToken, message: PushMessage, lifetimeMs: number): Promise<'sent' | 'gone'>;
}

export interface Identity {
  sub: string;
  name: string;
  email: string | null;
  /** Google vouches that this person owns the address today. Only then may it match a grant. */
  emailVouched: boolean;
}

export interface IdentityVerifier {
  webClientId: string;
  /** Refuses with `sign_in_rejected` for a bad token, and `sign_in_unavailable` when it cannot tell. */
  verify(idToken: string): Promise<Identity>;
}

export interface MediaServer {
  /** Gives the room's id. `inUse` are the rooms that are live already. Safe to call again for the same class. */
  openRoom(classId: string, inUse: { roomId: string; students: number }[]): Promise<string>;
  /** Safe to call again. */
  closeRoom(roomId: string): Promise<void>;
  connect(participant: MediaParticipant): Promise<MediaConnection>;
  /** Null if the room is not recorded. */
  recorderOf(roomId: string): Recorder | null;
  /** For each media server by name, a question that fails unless it answers. */
  pings: Record<string, () => Promise<unknown>>;
  /** Lets go of the media server. Rooms stay open. */
  close(): void;
}

/** The media server's own names for what one participant is sending. */
export type Feeds = Partial<Record<Source, string>>;

export interface MediaParticipant {
  roomId: string;
  seatId: string;
  isHost: boolean;
  /** Reaches this participant's `LiveClassClient`. */
  send: (payload: unknown) => void;
  /** Called with all of the participant's feeds, whenever one starts or stops. */
  onFeeds: (feeds: Feeds) => void;
  /** The connection is of no more use, and the participant has to join again. */
  onLost: () => void;
}

/** All that one participant may send and receive. */
export interface MediaPlan {
  granted: Source[];
  watching: Partial<Record<Slot, string>>;
}

/** One participant's media handles. Calls on one connection never overlap. */
export interface MediaConnection {
  /** A message from the participant's `LiveClassClient`, as yet unchecked. */
  receive(payload: unknown): Promise<void> | void;
  /** Once it returns, nothing outside the plan flows either way, whatever the client does. */
  follow(plan: MediaPlan): Promise<void> | void;
  close(): Promise<void> | void;
}

export interface FinishedRecording {
  /** An MP4 on this machine, which has been checked. */
  path: string;
  seconds: number;
}

/** Turns what one media server wrote during a class into a video. */
export interface Recorder {
  /** Work for recorders of one name is done one class at a time. */
  name: string;
  /** Lends the result to `keep`. False if nothing was sent in the class. Safe to call again. */
  deliver(
    classId: string,
    keep: (recording: FinishedRecording) => Promise<void>,
    signal: AbortSignal,
  ): Promise<boolean>;
  /** Removes the raw pieces. Safe to call again. */
  discard(classId: string): Promise<void>;
}
