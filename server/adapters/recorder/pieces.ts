import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@online-classes/contract';
import * as z from 'zod';
import { ignoring } from '../ignoring';
import { type Track, trackOf } from './names';
import type { Run } from './run';
import { isPicture, type Piece } from './timeline';

/** A piece that is still marked as being written, but has not grown for this long, was left by a Janus that died. */
const ABANDONED_AFTER_MS = 5 * SECOND;
/** Anything smaller holds under half a second of sound, and no whole picture. */
const SMALLEST_USEFUL_BYTES = 2048;
/** A few seconds of video. If so little cannot be read, that is no reason to fail the whole class. */
const A_GLIMPSE_BYTES = 200_000;

/** `u` is when the first packet arrived, in microseconds. */
const Header = z.object({ u: z.number() });

const Probe = z.object({
  streams: z.array(z.object({ nb_read_frames: z.coerce.number().optional() })),
  format: z.object({ duration: z.coerce.number().default(0) }),
});

interface RawPiece {
  path: string;
  track: Track;
  size: number;
  writtenAt: number;
}

/** Waits until Janus has finished with the class's files. */
export async function settledPieces(folder: string, signal: AbortSignal): Promise<RawPiece[]> {
  const pieces: RawPiece[] = [];
  for (const name of (await readdir(folder).catch(ignoring('ENOENT'))) ?? []) {
    const [path, track] = [join(folder, name), trackOf(name)];
    if (!track) continue;
    const facts = await stat(path).catch(ignoring('ENOENT'));
    if (!facts || (name.endsWith('.tmp') && Date.now() - facts.mtimeMs < ABANDONED_AFTER_MS)) {
      await pause(SECOND / 2, undefined, { signal });
      return settledPieces(folder, signal);
    }
    pieces.push({ path, track, size: facts.size, writtenAt: facts.mtimeMs / SECOND });
  }
  return pieces.filter(({ size }) => size >= SMALLEST_USEFUL_BYTES);
}

async function lengthOnceConverted(path: string, file: string, run: Run) {
  // A microphone keeps its own time, which can drift from the camera's by a second in a long class.
  await run('janus-pp-rec', ['--debug-level=2', '--audioskew=60', path, file]);
  const keyFrames = ['-select_streams', 'v', '-skip_frame', 'nokey', '-count_frames'];
  const entries = ['-show_entries', 'stream=nb_read_frames:format=duration', '-of', 'json'];
  const { streams, format } = Probe.parse(
    JSON.parse(await run('ffprobe', ['-v', 'error', ...keyFrames, ...entries, file])),
  );
  return streams.every((video) => video.nb_read_frames) ? format.duration : 0;
}

/** Turns a raw piece into a file that ffmpeg reads. Gives nothing for one that ended before its first whole picture. */
export async function unpack(
  { path, track, size, writtenAt }: RawPiece,
  number: number,
  run: Run,
): Promise<Piece[]> {
  const file = `${number}.${isPicture(track) ? 'webm' : 'opus'}`;
  const length = await lengthOnceConverted(path, file, run).catch((error: unknown) => {
    if (isPicture(track) && size < A_GLIMPSE_BYTES) return 0;
    throw error;
  });
  if (length === 0) return [];

  const start = Header.parse(JSON.parse(await run('janus-pp-rec', ['--json', path]))).u / 1e6;
  // A phone sends no frames of a still screen, so the last one was on show until the file was closed.
  return [{ file, track, start, end: start + length, heldUntil: track === 'screen' ? writtenAt : undefined }];
}
