import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { filterGraph } from './filterGraph';
import type { Run } from './run';
import { endOf, FRAMES_PER_SECOND, type Piece } from './timeline';

/** A seek lands on a key frame, and decodes from there. */
const KEY_FRAME_EVERY_SECONDS = 5;
const TOLERANCE_SECONDS = 0.25;

const OUTPUT = [
  ['-map', '[picture]', '-r', String(FRAMES_PER_SECOND), '-pix_fmt', 'yuv420p'],
  // WebRTC's colours. Left unsaid, a player assumes others at this size.
  ['-colorspace', 'smpte170m', '-color_primaries', 'bt709', '-color_trc', 'bt709'],
  ['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '28', '-threads', '1'],
  // These save over a quarter of the time, for 7% more bytes.
  ['-bf', '0', '-subq', '1', '-partitions', 'none', '-weightp', '0'],
  ['-g', String(FRAMES_PER_SECOND * KEY_FRAME_EVERY_SECONDS), '-maxrate', '700k', '-bufsize', '2800k'],
  ['-map', '[sound]', '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '56k'],
  // The index goes first, so that playing can start before the download ends.
  ['-movflags', '+faststart'],
].flat();

const Probe = z.object({ streams: z.array(z.object({ duration: z.coerce.number() })).length(2) });

/** The lengths of a video's picture and sound, in seconds. */
export async function lengthsOf(file: string, run: Run) {
  const probe = await run('ffprobe', [
    '-v',
    'error',
    '-show_entries',
    'stream=duration',
    '-of',
    'json',
    file,
  ]);
  return Probe.parse(JSON.parse(probe)).streams.map(({ duration }) => duration);
}

/** A long class's graph outgrows a command line. ffmpeg 7 renamed the option for a file, and 9 dropped the old name. */
async function graphFileOption(run: Run) {
  const help = await run('ffmpeg', ['-h', 'long']);
  return help.includes('-filter_complex_script') ? '-filter_complex_script' : '-/filter_complex';
}

/** Makes one MP4 of arranged pieces that lie in `folder`, and checks that picture and sound both last the whole class. */
export async function encode(pieces: Piece[], folder: string, run: Run) {
  const [graph, output] = [join(folder, 'graph.txt'), join(folder, 'recording.mp4')];
  await writeFile(graph, filterGraph(pieces));
  await run('ffmpeg', [
    // A piece's own timestamps say how long after its first packet its first whole picture came.
    ...['-v', 'error', '-copyts'],
    ...pieces.flatMap(({ file }) => ['-reinit_filter', '0', '-threads', '1', '-i', file]),
    ...['-filter_complex_threads', '1', await graphFileOption(run), graph],
    ...OUTPUT,
    output,
  ]);

  const lengths = await lengthsOf(output, run);
  if (lengths.some((length) => Math.abs(length - endOf(pieces)) > TOLERANCE_SECONDS))
    throw new Error(
      `The picture and sound last ${lengths.join(' and ')} s, but the class lasted ${endOf(pieces)} s`,
    );
  return output;
}
