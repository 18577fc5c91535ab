import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { encode } from './encode';
import { runnerIn } from './run';

let folder;
beforeAll(async () => void (folder = await mkdtemp(join(tmpdir(), 'encode-'))));
afterAll(() => rm(folder, { recursive: true }));

const ffmpeg = (words) => execa('ffmpeg', ['-y', ...words.split(' ')], { cwd: folder, encoding: 'buffer' });

/** A VP8 piece with one second for each colour and size. */
async function aPicture(file, ...seconds) {
  for (const [index, look] of seconds.entries())
    await ffmpeg(`-f lavfi -i color=${look}:r=5:d=1 -c:v libvpx -deadline realtime ${index}.webm`);
  await writeFile(join(folder, 'list'), seconds.map((_, index) => `file ${index}.webm`).join('\n'));
  await ffmpeg(`-f concat -i list -c copy ${file}`);
  return file;
}

/** The colour at a point, given as shares of the width and height, in the middle of each second. */
async function coloursAt(x, y, video) {
  const filters = `select=eq(mod(n\\,12)\\,6),crop=2:2:iw*${x}:ih*${y},scale=1:1`;
  const { stdout } = await ffmpeg(
    `-i ${video} -vf ${filters} -fps_mode passthrough -pix_fmt rgb24 -f rawvideo -`,
  );
  const channels = [...stdout].map((value, at) => (value > 100 ? 'rgb'[at % 3] : '.'));
  return channels.join('').match(/.../g).join(' ');
}

test('pictures that change their size and shape keep their place in time and in the frame', async () => {
  const camera = await aPicture(
    'camera.webm',
    'red:s=320x180',
    'lime:s=640x360',
    'red:s=480x270',
    'lime:s=640x360',
    'red:s=320x180',
    'lime:s=360x640',
  );
  const screen = await aPicture('screen.webm', 'white:s=1280x720', 'blue:s=576x1280');
  const pieces = [
    { file: camera, track: 'camera', start: 1, end: 7 },
    { file: screen, track: 'screen', start: 3, end: 6 },
  ];
  const video = await encode(pieces, folder, runnerIn(folder, new AbortController().signal));

  expect(await coloursAt(0.5, 0.5, video)).toBe('... r.. .g. rgb ..b ..b .g.');
  expect(await coloursAt(0.1, 0.5, video)).toBe('... r.. .g. rgb ... ... ...');
  expect(await coloursAt(0.9, 0.9, video)).toBe('... r.. .g. r.. .g. r.. ...');
});
