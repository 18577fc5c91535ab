import {
  classes,
  type Dismissal,
  type ErrorCode,
  type Quality,
  Refusal,
  type RoomState,
  SECOND,
  Source,
} from '@online-classes/contract';
import { noop, random } from 'es-toolkit';
import { createStore } from 'zustand';
import type { ClassMedia, Feed, Permission } from '../../../capabilities';
import type { Account } from '../../../core/account';
import { openRoomChannel } from './roomChannel';

const RETRY_DELAYS_MS = [SECOND, 2 * SECOND, 4 * SECOND];
const QUALITY_KEY = 'classes/quality';

const DISMISSALS: Partial<Record<ErrorCode, Dismissal>> = {
  class_not_live: 'ended',
  no_access: 'no_access',
  removed_from_class: 'removed',
};

export interface VisitState extends RoomState {
  /** `outside`: not joining, as while a teacher checks the camera. */
  phase: 'outside' | 'joining' | 'retrying' | 'failed' | 'in' | Dismissal;
  isHost: boolean;
  media: ClassMedia;
  /** The user's choice, which is kept for their next class. */
  qualityLimit: Quality;
  /** Absent until the user has decided. */
  allowed: Partial<Record<Permission, boolean>>;
}

export type RoomVisit = ReturnType<typeof createRoomVisit>;

/** One person's time in a live class, through any number of lost connections. */
export function createRoomVisit(account: Account, classId: string) {
  const { createLiveClassClient, permissions, network } = account.capabilities;
  const client = createLiveClassClient();
  const qualityLimit = (account.store.get(QUALITY_KEY) as Quality | undefined) ?? 'high';
  const state = createStore<VisitState>(() => ({
    phase: 'outside',
    isHost: false,
    participants: 0,
    hostPresent: false,
    speaker: null,
    granted: [],
    media: { own: {}, received: {}, quality: qualityLimit },
    qualityLimit,
    allowed: {},
  }));
  /** What the user has switched on or off. A source is captured only while the server also grants it. */
  let chosen: Partial<Record<Permission, boolean>> = {};
  let stay: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;
  let hasBeenIn = false;

  const setAllowed = (permission: Permission, granted: boolean) =>
    state.setState(({ allowed }) => ({ allowed: { ...allowed, [permission]: granted } }));

  async function applyCapture() {
    const { isHost, granted, allowed } = state.getState();
    const wanted = { microphone: true, camera: isHost, ...chosen };
    const isOn = (part: Permission) => wanted[part] && granted.includes(part) && allowed[part] === true;
    await Promise.all([
      (isOn('microphone') ? client.unmute() : client.mute()).catch(() => setAllowed('microphone', false)),
      client.setCamera(isOn('camera')).catch(() => setAllowed('camera', false)),
    ]);
  }

  async function ask(permission: Permission) {
    setAllowed(permission, await permissions.request(permission));
    await applyCapture();
  }

  function showRoom({ hostPresent, speaker, granted }: RoomState) {
    const before = state.getState().granted;
    state.setState({ hostPresent, speaker, granted });
    if (granted.length === before.length) return;
    // A student's next turn starts afresh, with the microphone on and the camera off.
    if (granted.length === 0) chosen = {};
    void applyCapture();
  }

  function endStay(phase: VisitState['phase']) {
    clearTimeout(retryTimer);
    stay?.abort();
    state.setState({ phase });
  }

  function leave(phase: VisitState['phase']) {
    endStay(phase);
    state.setState({ granted: [] });
    client.leave();
  }

  /** Someone who has been in never gives up. Their tries are spread out, since a whole class may be waiting. */
  function retry() {
    const delay = RETRY_DELAYS_MS[retries++] ?? (hasBeenIn ? random(3, 6) * SECOND : undefined);
    if (delay === undefined) return leave('failed');
    endStay('retrying');
    retryTimer = setTimeout(beginStay, delay);
  }

  async function join(signal: AbortSignal) {
    const isOver = () => signal.aborted;
    const ticket = await account.call(classes.join, { params: { id: classId } });
    if (isOver()) return;
    state.setState({ isHost: ticket.isHost });
    const listeners = { onState: showRoom, onDismissed: leave, onLost: retry };
    const channel = await openRoomChannel(account, { classId, token: ticket.token, signal, ...listeners });
    if (isOver()) return;
    client.limitQuality(ticket.isHost ? 'high' : state.getState().qualityLimit);
    await client.join(ticket, channel);
    if (isOver()) return;
    [retries, hasBeenIn] = [0, true];
    state.setState({ phase: 'in' });
  }

  function beginStay() {
    clearTimeout(retryTimer);
    stay?.abort();
    const { signal } = (stay = new AbortController());
    join(signal).catch((error: unknown) => {
      if (signal.aborted) return;
      const dismissal = error instanceof Refusal && DISMISSALS[error.code];
      if (dismissal) leave(dismissal);
      else retry();
    });
  }

  client.onMedia((media) => state.setState({ media }));
  client.onParticipantCount((participants) => state.setState({ participants }));
  client.onData(() => void account.refresh(classes.hands));
  client.onLost(retry);

  return {
    state,
    canShareScreen: client.canShareScreen,
    /** Returns the way out. Nothing waits for an answer to the permission prompts. */
    open: () => {
      void ask('microphone').then(() => ask('camera'));
      const stopListening = network.onChange(() => state.getState().phase === 'retrying' && beginStay());
      return () => {
        stopListening();
        leave('outside');
      };
    },
    /** Turns on a teacher's camera and microphone before the class, for nobody else to see or hear. */
    rehearse: () => {
      state.setState({ isHost: true, granted: Source.options });
      void applyCapture();
    },
    join: () => {
      retries = 0;
      endStay('joining');
      beginStay();
    },
    async switchSource(source: Source, on: boolean) {
      // Closing the screen chooser rejects, and means only that nothing is shared.
      if (source === 'screen') return client.setScreen(on).catch(noop);
      chosen[source] = on;
      await (on && !state.getState().allowed[source] ? ask(source) : applyCapture());
    },
    limitQuality: (quality: Quality) => {
      account.store.set(QUALITY_KEY, quality);
      state.setState({ qualityLimit: quality });
      client.limitQuality(quality);
    },
    watchLevel: (microphone: Feed, listener: (level: number) => void) =>
      client.watchLevel(microphone, listener),
    announceHand: (raised: boolean) => client.sendData({ type: 'hand', raised }),
  };
}
