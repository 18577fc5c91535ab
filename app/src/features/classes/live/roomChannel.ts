import {
  type ClassDataMessage,
  classes,
  type Dismissal,
  type RoomRequest,
  type RoomState,
} from '@online-classes/contract';
import { noop } from 'es-toolkit';
import type { RoomChannel } from '../../../capabilities';
import type { Account } from '../../../core/account';

interface Stay {
  classId: string;
  token: string;
  /** Closes the socket. */
  signal: AbortSignal;
  onState: (state: RoomState) => void;
  onDismissed: (reason: Dismissal) => void;
  onLost: () => void;
}

/** Opens the class's socket and spends the join token on it. */
export function openRoomChannel(account: Account, { classId, token, signal, ...stay }: Stay) {
  const heard = {
    media: noop as (payload: unknown) => void,
    data: noop as (message: ClassDataMessage) => void,
    count: noop as (count: number) => void,
  };
  return new Promise<RoomChannel>((resolve) => {
    const send = (request: RoomRequest) => socket.send(request);
    const socket = account.openSocket(
      classes.room,
      { params: { id: classId } },
      {
        onLost: stay.onLost,
        onOpen() {
          send({ type: 'hello', token });
          resolve({
            signal,
            send: (payload) => send({ type: 'media', payload }),
            onMessage: (listener) => (heard.media = listener),
            sendData: (message) => send({ type: 'data', message }),
            onData: (listener) => (heard.data = listener),
            onParticipantCount: (listener) => (heard.count = listener),
          });
        },
        onMessage(event) {
          if (event.type === 'media') return heard.media(event.payload);
          if (event.type === 'data') return heard.data(event.message);
          if (event.type === 'dismissed') return stay.onDismissed(event.reason);
          heard.count(event.state.participants);
          stay.onState(event.state);
        },
      },
    );
    signal.addEventListener('abort', socket.close);
  });
}
