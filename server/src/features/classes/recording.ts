import { type Context, newContext } from '../../core/context';
import { enqueue, type Job } from '../../core/jobs';
import type { FinishedRecording } from '../../core/services';
import { transact, type Tx } from '../../core/transaction';
import { attach } from '../files/attachments';
import { storeLocalFile } from '../files/intake';
import { tellBatch } from './news';

/** The tries span about four minutes, which outlasts a restart of the recorder or the file store. */
const ATTEMPTS = 6;

interface HeldClass {
  id: string;
  roomId: string;
}

/** Finds nothing once staff have uploaded a recording in the meantime. */
const awaitingRecording = ({ db }: Context, id: string) =>
  db.selectFrom('classes').selectAll().where('id', '=', id).where('recording', '=', 'preparing');

/** Makes a file the class's recording, and tells the batch if it had none. The caller holds the class's lock. */
export async function setRecording(
  tx: Tx,
  liveClass: Parameters<typeof tellBatch>[1] & { status: string },
  file: { id: string; seconds: number | null } | null,
) {
  await attach(tx, 'recording', liveClass.id, file ? [file.id] : []);
  await tx.db
    .updateTable('classes')
    .set({ status: file ? 'recorded' : 'ended', recording: null, recordingSeconds: file?.seconds ?? null })
    .where('id', '=', liveClass.id)
    .execute();
  await tellBatch(tx, liveClass, file && liveClass.status !== 'recorded' ? 'recorded' : undefined);
}

export const discardPieces: Job<HeldClass> = {
  name: 'classes.discardPieces',
  run: async ({ services }, { id, roomId }) => services.media?.recorderOf(roomId)?.discard(id),
};

async function keep(ctx: Context, held: HeldClass, title: string, { path, seconds }: FinishedRecording) {
  const fileId = await storeLocalFile(ctx, 'recording', path, title);
  await transact(ctx, async (tx) => {
    const liveClass = await awaitingRecording(tx, held.id).forNoKeyUpdate().executeTakeFirst();
    if (liveClass) await setRecording(tx, liveClass, { id: fileId, seconds: Math.ceil(seconds) });
    await enqueue(tx, discardPieces, held);
  });
}

const giveUp = (ctx: Context, id: string) =>
  transact(ctx, async (tx) => {
    const liveClass = await awaitingRecording(tx, id).forNoKeyUpdate().executeTakeFirst();
    if (!liveClass) return;
    await tx.db.updateTable('classes').set({ recording: 'failed' }).where('id', '=', id).execute();
    await tellBatch(tx, liveClass, 'recording_failed');
  });

export const prepareRecording: Job<HeldClass> = {
  name: 'classes.prepareRecording',
  long: true,
  // Minutes pass in here, so each outcome reads the clock afresh.
  async run(ctx, held, { attempt, signal }) {
    const liveClass = await awaitingRecording(ctx, held.id).executeTakeFirst();
    if (!liveClass) return;
    try {
      const delivered = await ctx.services.media
        ?.recorderOf(held.roomId)
        ?.deliver(held.id, (recording) => keep(newContext(ctx), held, liveClass.title, recording), signal);
      if (delivered) return;
      ctx.log.warn(`Nothing was recorded of the class ${held.id}`);
    } catch (error) {
      if (signal.aborted || attempt < ATTEMPTS) throw error;
      ctx.log.error(error, `Could not prepare the recording of the class ${held.id}`);
    }
    await giveUp(newContext(ctx), held.id);
  },
};

/** The caller holds the class's lock. */
export async function orderRecording(tx: Context & Tx, { id, roomId }: HeldClass) {
  const recorder = tx.services.media?.recorderOf(roomId);
  await tx.db
    .updateTable('classes')
    .set({ recording: recorder ? 'preparing' : null })
    .where('id', '=', id)
    .execute();
  if (recorder) await enqueue(tx, prepareRecording, { id, roomId }, { lane: `recorder ${recorder.name}` });
}
