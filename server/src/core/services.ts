import type { PushMessage, PushToken } from '@online-classes/contract';
import type { Database } from './db/database';
import type { FileStore } from './fileStore';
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
  /** Null where no media server is set: everything but going live still works. */
  media: MediaServer | null;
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
  /** Gives the room's id. Safe to call again for the same class. */
  openRoom(classId: string): Promise<string>;
  /** Safe to call again. */
  closeRoom(roomId: string): Promise<void>;
  connect(participant: MediaParticipant): Promise<MediaConnection>;
}

export interface MediaParticipant {
  roomId: string;
  seatId: string;
  isHost: boolean;
  /** Reaches this participant's `LiveClassClient`. */
  send: (payload: unknown) => void;
}

/** One participant's media handles. Calls on one connection never overlap. */
export interface MediaConnection {
  /** A message from the participant's `LiveClassClient`, as yet unchecked. */
  receive(payload: unknown): Promise<void> | void;
  /** Once withdrawn, nobody hears the participant, whatever their client does. */
  setMaySpeak(maySpeak: boolean): Promise<void> | void;
  close(): Promise<void> | void;
}
