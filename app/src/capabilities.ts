import type {
  Language,
  ClassDataMessage,
  Monitoring,
  NotificationContent,
  PaymentOrder,
  PayPlatform,
  PushToken,
  Quality,
  Slot,
  Source,
} from '@online-classes/contract';
import type { TypedNavigator } from '@react-navigation/native';
import type { NativeStackTypeBag } from '@react-navigation/native-stack';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { FileCapabilities, FileShelf } from './fileCapabilities';

/** All that the app takes from the device. An entry point builds these. */
export interface Capabilities extends FileCapabilities {
  network: Network;
  clock: DeviceClock;
  storage: Storage;
  /** Null in a browser, where the session is a cookie that no script can read. */
  secrets: Secrets | null;
  /** The system's own, with its transitions and its swipe back. Null in a browser. */
  NativeStack: Navigator | null;
  /** A component, because in a browser only Google's own button can start a sign-in. */
  SignInButton: ComponentType<SignInButtonProps>;
  payments: PaymentProvider;
  permissions: Permissions;
  /** Null on a phone, where the store updates the app. */
  updates: Updates | null;
  /** Tells a browser which voice and fonts the page needs. Null on a phone, which goes by the script. */
  declareLanguage: ((language: Language) => void) | null;
  alerts: Alerts;
  monitor: Monitor;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  loadZoomArea: () => Promise<{ ZoomArea: ComponentType<ZoomAreaProps> }>;
  createLiveClassClient: () => LiveClassClient;
  FeedView: ComponentType<FeedViewProps>;
  /** Hides the device's own bars, and returns the way back. `onLeft` hears the user bring them back. */
  enterFullScreen: (onLeft: () => void) => Unsubscribe;
  /** Gives a browser's Back to the newest listener instead. Null on a phone, where a modal hears Back by itself. */
  interceptBack: ((onBack: () => void) => Unsubscribe) | null;
}

export type Unsubscribe = () => void;

export type Navigator = TypedNavigator<NativeStackTypeBag>;

export interface Network {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  fetch: (url: string, request: RequestInit) => Promise<Response>;
  openSocket: (url: string, headers: Record<string, string>) => WebSocket;
  /** A hint that trying the server again is worthwhile. Only its answer means "online". */
  onChange: (listener: () => void) => Unsubscribe;
}

export interface Monitor {
  /** From then on it reports uncaught errors by itself. Null turns it off, which is how it starts. */
  configure: (monitoring: Monitoring | null) => void;
  report: (error: unknown) => void;
}

export interface DeviceClock {
  /** Milliseconds since the epoch, as the user has set them. */
  wall: () => number;
  /** Nobody can set it, but it may stand still while the device sleeps. */
  monotonic: () => number;
}

export interface Storage {
  /** Small values. A write is kept from the moment it returns. */
  values: {
    get: (key: string) => string | undefined;
    set: (key: string, value: string) => void;
    remove: (key: string) => void;
    keys: () => string[];
    /** Hears every change, another tab's included. */
    subscribe: (listener: (key: string) => void) => Unsubscribe;
  };
  /** Large values, such as the query cache and question papers. */
  documents: {
    get: (key: string) => Promise<string | undefined>;
    set: (key: string, value: string) => Promise<void>;
    remove: (key: string) => Promise<void>;
    keys: () => Promise<string[]>;
  };
  files: FileShelf;
  /** Runs `work` while no other tab runs work of the same name. */
  exclusively: (name: string, work: () => Promise<void>) => Promise<void>;
}

export interface Updates {
  /** A new version is on the device. It starts by itself once the app has been closed. */
  isReady: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Restarts into the new version, or answers false if that would disturb another tab. */
  apply: () => Promise<boolean>;
}

export interface Secrets {
  get: (name: string) => Promise<string | undefined>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export type SignInOutcome =
  | { type: 'token'; idToken: string }
  | { type: 'cancelled' }
  | { type: 'failed'; reason: 'network' | 'play_services' };

export interface SignInButtonProps {
  /** Asks the server which Google client it trusts. */
  getClientId: () => Promise<string>;
  onOutcome: (outcome: SignInOutcome) => void;
}

export interface PaymentSheetProps {
  order: PaymentOrder;
  /** The server's pay page for this order. */
  payUrl: string;
  /** The sheet never says that an invoice is paid. Only the server does. */
  onClose: (outcome: 'handed_over' | 'cancelled' | 'failed') => void;
}

export interface PaymentProvider {
  platform: PayPlatform;
  /** Shown for as long as it is rendered. */
  Sheet: ComponentType<PaymentSheetProps>;
  /** Opens a payment link outside the app. */
  openLink: (url: string) => Promise<void>;
  shareLink: (message: string) => Promise<'shared' | 'copied' | 'cancelled'>;
}

export type Permission = 'camera' | 'microphone';

export interface Permissions {
  /** Asks unless the user has already decided. False also when the device has no such part. */
  request: (permission: Permission) => Promise<boolean>;
}

/** What an alert is about. It comes back with a tap. */
export interface AlertSubject {
  userId: string;
  /** The notification's. A reminder that the phone set by itself has none. */
  id?: string;
  content: NotificationContent;
}

export interface Alert {
  /** A second alert with the same key replaces the first, without a sound. */
  key: string;
  title: string;
  body: string;
  /** What Android's settings call the app's alerts. */
  channelName: string;
  subject: AlertSubject;
}

/** With `inexact`, alerts show but an alarm may ring late. */
export type AlertPermission = 'granted' | 'inexact' | 'askable' | 'blocked' | 'unsupported';

/** Alerts that the device shows later by itself, with the app closed. */
export interface Alarms {
  /** `at` is by the device's own clock. It replaces any alarm with the same key. */
  set: (alert: Alert, at: number) => Promise<void>;
  cancel: (key: string) => Promise<void>;
  /** The keys of those that have not rung. */
  pending: () => Promise<string[]>;
}

/** Whom a browser shows pushes to, and in which words. */
export interface PushReader {
  userId: string;
  language: Language;
}

export interface Alerts {
  permission: () => Promise<AlertPermission>;
  /** Asks for whatever is still missing. */
  ask: () => Promise<void>;
  /** Null in a browser, whose settings no page can open. */
  openSettings: (() => Promise<void>) | null;
  /** False if the device would not show it. */
  show: (alert: Alert) => Promise<boolean>;
  /** Also hears the tap that started the app. */
  onTap: (listener: (subject: AlertSubject) => void) => Unsubscribe;
  /** Removes every alert and alarm, and ends Web Push. It needs no network. */
  clear: () => Promise<void>;
  /** Null in a browser. */
  alarms: Alarms | null;
  /** Starts Web Push. Null on a phone, which hears only its socket. */
  subscribe: ((pushKey: string, reader: PushReader) => Promise<PushToken>) | null;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** `2027-01-31` or `17:00`, in no time zone. Empty while it is incomplete. */
  value: string;
  /** The value as people read it. */
  text: string;
  label: string;
  disabled?: boolean;
  onChange: (value: string) => void;
}

export type ZoomControls = Record<'zoomIn' | 'reset', () => void>;

export interface ZoomAreaProps {
  ref: Ref<ZoomControls>;
  /** What a double tap zooms to. */
  stepScale: number;
  maxScale: number;
  children: ReactNode;
}

/** A picture or a voice in a live class. Only adapters look inside `stream`. */
export interface Feed {
  id: string;
  stream: unknown;
}

export interface FeedViewProps {
  feed: Feed;
  kind: 'video' | 'audio';
  label: string;
  mirrored?: boolean;
  /** Drawn over another video. */
  onTop?: boolean;
}

export interface ClassMedia {
  /** What this device is really capturing. */
  own: Partial<Record<Source, Feed>>;
  received: Partial<Record<Slot, Feed>>;
  /** What is being received, which on a weak connection is less than what the user allows. */
  quality: Quality;
}

export interface ClassTicket {
  roomId: string;
  token: string;
  isHost: boolean;
}

/** The class's own authorised socket, lent to a client for talking to the media server. */
export interface RoomChannel {
  /** Aborts when the socket is closed or lost. */
  signal: AbortSignal;
  send: (payload: unknown) => void;
  onMessage: (listener: (payload: unknown) => void) => void;
  sendData: (message: ClassDataMessage) => void;
  onData: (listener: (message: ClassDataMessage) => void) => void;
  onParticipantCount: (listener: (count: number) => void) => void;
}

/** Capture belongs to the client and not to a join, so it can be checked first and outlasts a lost connection. */
export interface LiveClassClient {
  canShareScreen: boolean;
  /**
   * Resolves once media can flow, and stays in the room for as long as the channel lasts.
   * It must listen to the channel before it first waits.
   */
  join(ticket: ClassTicket, channel: RoomChannel): Promise<void>;
  /** Stops all capture. Safe at any point. */
  leave(): void;
  mute(): Promise<void>;
  /** Others hear it only if the server has granted speaking. */
  unmute(): Promise<void>;
  setCamera(on: boolean): Promise<void>;
  setScreen(on: boolean): Promise<void>;
  /** The most that the user wants to receive. */
  limitQuality(quality: Quality): void;
  /** Reports a microphone's loudness, from 0 to 1, several times a second. */
  watchLevel(microphone: Feed, listener: (level: number) => void): Unsubscribe;
  /** Reaches the teacher. */
  sendData(message: ClassDataMessage): void;
  onData(listener: (message: ClassDataMessage) => void): void;
  onParticipantCount(listener: (count: number) => void): void;
  onMedia(listener: (media: ClassMedia) => void): void;
  /** The media connection has failed, and only joining again will mend it. */
  onLost(listener: () => void): void;
}
