import { existsSync } from 'node:fs';
import { access, mkdtemp, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { FinishedRecording, Recorder } from '../../src/core/services';
import { encode, lengthsOf } from './encode';
import { settledPieces, unpack } from './pieces';
import { runnerIn } from './run';
import { arrange, type Piece } from './timeline';

/** A file of this name has been checked. */
const finishedPath = (root: string, classId: string) => join(root, classId, 'finished.mp4');

async function finish(root: string, classId: string, signal: AbortSignal) {
  const folder = join(root, classId);
  const raw = await settledPieces(folder, signal);
  if (raw.length === 0) return;

  const scratch = await mkdtemp(join(folder, 'scratch-'));
  const run = runnerIn(scratch, signal);
  try {
    const pieces: Piece[] = [];
    for (const [number, piece] of raw.entries()) pieces.push(...(await unpack(piece, number, run)));
    if (pieces.length > 0)
      await rename(await encode(arrange(pieces), scratch, run), finishedPath(root, classId));
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}

/** Null if nothing was recorded. The result stays beside the pieces, so a second call costs nothing. */
export async function prepare(
  root: string,
  classId: string,
  signal: AbortSignal,
): Promise<FinishedRecording | null> {
  // A wrong folder must not pass for a class in which nothing was sent.
  await access(root);
  const path = finishedPath(root, classId);
  if (!existsSync(path)) await finish(root, classId, signal);
  if (!existsSync(path)) return null;
  return { path, seconds: Math.max(...(await lengthsOf(path, runnerIn(root, signal)))) };
}

/** For a Janus on this machine. `root` is the absolute path of the folder that it runs in. */
export const localRecorder = (root: string): Recorder => ({
  name: 'local',
  async deliver(classId, keep, signal) {
    const recording = await prepare(root, classId, signal);
    if (recording) await keep(recording);
    return recording !== null;
  },
  discard: (classId) => rm(join(root, classId), { recursive: true, force: true }),
});
