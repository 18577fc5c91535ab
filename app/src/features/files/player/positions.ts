import { files, isRefusal, type PlaybackPosition, SECOND, toInstant } from '@online-classes/contract';
import { noop, withTimeout } from 'es-toolkit';
import type { Account, QueuedWrite } from '../../../core/account';

/** A slow network must not hold up a video that is saved on the device. */
const ASK_SERVER_FOR_MS = 3 * SECOND;

const keyOf = (fileId: string) => `position/${fileId}`;

export const playbackPositions: QueuedWrite<PlaybackPosition & { id: string }> = {
  kind: 'files.position',
  async send({ call }, [{ payload }]) {
    const { id, ...body } = payload;
    await call(files.savePosition, { params: { id }, body }).catch((error: unknown) => {
      // A place in a video that has gone is nothing to trouble the user with.
      if (!isRefusal(error, 'no_access')) throw error;
    });
    return 'sent';
  },
};

export function rememberPosition({ store, outbox, clock }: Account, id: string, seconds: number) {
  const position: PlaybackPosition = { seconds: Math.floor(seconds), at: toInstant(clock.now()) };
  store.set(keyOf(id), position);
  outbox.discard(outbox.entries.getState().filter(({ lane }) => lane === keyOf(id)));
  outbox.add(playbackPositions, keyOf(id), { id, ...position });
}

/** Where this person last was in a video, on this device or any other. */
export async function lastPosition({ store, call }: Account, id: string) {
  const here = store.get(keyOf(id)) as PlaybackPosition | undefined;
  const reply = await withTimeout(() => call(files.position, { params: { id } }), ASK_SERVER_FOR_MS).catch(
    noop,
  );
  const there = reply?.position;
  return (here && (!there || here.at >= there.at) ? here : there)?.seconds ?? 0;
}
