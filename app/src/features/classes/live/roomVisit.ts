import {
  classes,
  type Dismissal,
  isRefusal,
  type RoomEvent,
  type RoomRequest,
  type RoomState,
  SECOND,
} from '@online-classes/contract';
import { noop } from 'es-toolkit';
import { createStore } from 'zustand';
import type { ClassMedia, LiveClassClient, Permission, RoomChannel, Source } from '../../../capabilities';
import type { Account } from '../../../core/account';

const RETRY_DELAYS_MS = [SECOND, 2 * SECOND, 4 * SECOND];

const NO_MEDIA: ClassMedia = {
  camera: null,
  screen: null,
  voices: [],
  sending: { microphone: false, camera: false, screen: false },
};

export interface VisitState extends RoomState {
  phase: 'joining' | 'retrying' | 'failed' | 'in' | Dismissal;
  isHost: boolean;
  canShareScreen: boolean;
  media: ClassMedia;
  /** Absent until the user has decided. */
  allowed: Partial<Record<Permission, boolean>>;
}

export type RoomVisit = ReturnType<typeof createRoomVisit>;

/** One person's time in a live class, through any number of lost connections. */
export function createRoomVisit(account: Account, classId: string) {
  const { createLiveClassClient, permissions } = account.capabilities;
  const params = { id: classId };
  const state = createStore<VisitState>(() => ({
    phase: 'joining',
    isHost: false,
    canShareScreen: false,
    participants: 0,
    hostPresent: false,
    speaker: null,
    media: NO_MEDIA,
    allowed: {},
  }));
  /** What the user has switched on. It is captured only while they also may send it. */
  const wanted = { microphone: true, camera: true };
  let stay: { ending: AbortController; client?: LiveClassClient } | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retries = 0;

  const setAllowed = (permission: Permission, granted: boolean) =>
    state.setState(({ allowed }) => ({ allowed: { ...allowed, [permission]: granted } }));

  async function applyCapture() {
    const { phase, isHost, speaker, allowed } = state.getState();
    const client = stay?.client;
    if (phase !== 'in' || !client) return;
    const maySpeak = isHost || speaker?.id === account.session.userId;
    const speaking = maySpeak && wanted.microphone && allowed.microphone;
    await Promise.all([
      (speaking ? client.unmute() : client.mute()).catch(() => setAllowed('microphone', false)),
      client
        .setCamera(isHost && wanted.camera && allowed.camera === true)
        .catch(() => setAllowed('camera', false)),
    ]);
  }

  async function ask(permission: Permission) {
    setAllowed(permission, await permissions.request(permission));
    await applyCapture();
  }

  function endStay(phase: VisitState['phase']) {
    clearTimeout(retryTimer);
    stay?.ending.abort();
    stay = undefined;
    state.setState({ phase, media: NO_MEDIA });
  }

  function retryOrGiveUp() {
    const delay = RETRY_DELAYS_MS[retries++];
    endStay(delay === undefined ? 'failed' : 'retrying');
    if (delay !== undefined) retryTimer = setTimeout(beginStay, delay);
  }

  function showRoom({ hostPresent, speaker }: RoomState) {
    const before = state.getState();
    state.setState({ hostPresent, speaker });
    if (speaker?.id === before.speaker?.id) return;
    if (!before.isHost) wanted.microphone = true;
    void applyCapture();
  }

  function openChannel(token: string, signal: AbortSignal) {
    const heard: { message: (payload: unknown) => void; count: (count: number) => void } = {
      message: noop,
      count: noop,
    };
    return new Promise<RoomChannel>((resolve) => {
      const send = (request: RoomRequest) => socket.send(request);
      const socket = account.openSocket(
        classes.room,
        { params },
        {
          onLost: retryOrGiveUp,
          onOpen() {
            send({ type: 'hello', token });
            resolve({
              send: (payload) => send({ type: 'media', payload }),
              onMessage: (listener) => (heard.message = listener),
              onParticipantCount: (listener) => (heard.count = listener),
            });
          },
          onMessage(event: RoomEvent) {
            if (event.type === 'media') return heard.message(event.payload);
            if (event.type === 'dismissed') return endStay(event.reason);
            heard.count(event.state.participants);
            showRoom(event.state);
          },
        },
      );
      signal.addEventListener('abort', socket.close);
    });
  }

  async function join(current: NonNullable<typeof stay>) {
    const { signal } = current.ending;
    const isOver = () => signal.aborted;
    const ticket = await account.call(classes.join, { params });
    if (isOver()) return;
    if (!createLiveClassClient) throw new Error('This build cannot join live classes');
    const channel = await openChannel(ticket.token, signal);
    if (isOver()) return;

    const client = createLiveClassClient();
    signal.addEventListener('abort', () => client.leave());
    client.onMedia((media) => isOver() || state.setState({ media }));
    client.onParticipantCount((participants) => state.setState({ participants }));
    client.onData(() => void account.refresh(classes.hands));
    client.onLost(() => isOver() || retryOrGiveUp());
    await client.join(ticket, channel);
    if (isOver()) return;

    current.client = client;
    retries = 0;
    state.setState({ phase: 'in', isHost: ticket.isHost, canShareScreen: client.canShareScreen });
    await applyCapture();
  }

  function beginStay() {
    const current = (stay = { ending: new AbortController() });
    join(current).catch((error: unknown) => {
      if (stay !== current) return;
      if (isRefusal(error, 'class_not_live')) endStay('ended');
      else if (isRefusal(error, 'no_access')) endStay('no_access');
      else retryOrGiveUp();
    });
  }

  function rejoin() {
    retries = 0;
    endStay('joining');
    beginStay();
  }

  return {
    state,
    rejoin,
    /** Returns the way out. Watching does not wait for an answer to the permission prompts. */
    enter: () => {
      rejoin();
      void ask('microphone').then(() => ask('camera'));
      return () => endStay('joining');
    },
    async switchSource(source: Source, on: boolean) {
      // Closing the screen chooser rejects, and means only that nothing is shared.
      if (source === 'screen') return stay?.client?.setScreen(on).catch(noop);
      wanted[source] = on;
      await (on ? ask(source) : applyCapture());
    },
    announceHand: (raised: boolean) => stay?.client?.sendData({ type: 'hand', raised }),
  };
}
