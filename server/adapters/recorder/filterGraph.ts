import type { Track } from './names';
import { endOf, frameAt, FRAMES_PER_SECOND, type Piece, type Scene, scenesOf } from './timeline';

const SAMPLES_PER_SECOND = 48_000;

interface Size {
  width: number;
  height: number;
}

const SCREEN: Size = { width: 1280, height: 720 };
const CAMERA: Size = { width: 640, height: 360 };
const INSET: Size = { width: 256, height: 144 };
const INSET_MARGIN = 16;

const labels = (names: string[]) => names.map((name) => `[${name}]`).join('');
const chain = (inputs: string[], filters: string[], outputs: string[]) =>
  labels(inputs) + filters.join() + labels(outputs);

const scaleTo = ({ width, height }: Size) => `scale=${width}:${height}:flags=bilinear`;

/** A picture changes its size in mid-piece whenever the teacher's connection or window does. */
const fitInto = (size: Size) => [
  `${scaleTo(size)}:force_original_aspect_ratio=decrease:force_divisible_by=2:eval=frame`,
  `pad=${size.width}:${size.height}:-1:-1:eval=frame`,
  'setsar=1',
];

/** Every time is a count of frames, so no rounding adds up from one scene to the next. */
const RENUMBER = [`settb=1/${FRAMES_PER_SECOND}`, 'setpts=N'];

/** Brings a piece to a steady size and rate, and hands each scene its share. It is decoded only once. */
function cutPicture(piece: Piece, input: number, scenes: Scene[]) {
  const shares = scenes
    .map((scene, index) => ({ ...scene, name: `${piece.track}${index}` }))
    .filter(({ camera, screen }) => piece === camera || piece === screen);
  if (shares.length === 0) return [];

  const first = frameAt(piece.start);
  const frames = frameAt(piece.end) - first;
  const steady = [
    ...fitInto(piece.track === 'screen' ? SCREEN : CAMERA),
    `fps=${FRAMES_PER_SECOND}:start_time=0:eof_action=pass`,
    `tpad=stop_mode=clone:stop=${frames}`,
    `trim=end_frame=${frames}`,
  ];
  return [
    chain(
      [`${input}:v`],
      [...steady, `split=${shares.length}`],
      shares.map(({ name }) => `whole_${name}`),
    ),
    ...shares.map(({ name, from, to }) =>
      chain(
        [`whole_${name}`],
        [`trim=start_frame=${from - first}:end_frame=${to - first}`, ...RENUMBER],
        [name],
      ),
    ),
  ];
}

function compose({ from, to, camera, screen }: Scene, index: number, size: Size) {
  const scene = [`scene${index}`];
  if (screen && camera) {
    return [
      chain([`camera${index}`], [scaleTo(INSET)], [`inset${index}`]),
      chain([`screen${index}`, `inset${index}`], [`overlay=W-w-${INSET_MARGIN}:H-h-${INSET_MARGIN}`], scene),
    ];
  }
  if (screen) return [chain([`screen${index}`], ['null'], scene)];
  if (camera) return [chain([`camera${index}`], [scaleTo(size)], scene)];
  const black = `color=black:size=${size.width}x${size.height}:rate=${FRAMES_PER_SECOND}`;
  return [chain([], [black, `trim=end_frame=${to - from}`], scene)];
}

function picture(pieces: Piece[]) {
  const scenes = scenesOf(pieces);
  const size = scenes.some(({ screen }) => screen) ? SCREEN : CAMERA;
  return [
    ...pieces.flatMap((piece, input) => cutPicture(piece, input, scenes)),
    ...scenes.flatMap((scene, index) => compose(scene, index, size)),
    chain(
      scenes.map((_, index) => `scene${index}`),
      [`concat=n=${scenes.length}`, ...RENUMBER],
      ['picture'],
    ),
  ];
}

/** One track from start to end: silence, then each piece, padded with silence up to the next. */
function voice(pieces: Piece[], track: Track) {
  const own = pieces.filter((piece) => piece.track === track);
  const sampleAt = (seconds: number) => Math.round(seconds * SAMPLES_PER_SECOND);

  const parts = [undefined, ...own].map((piece, index) => {
    const samples = Math.max(1, sampleAt(own[index]?.start ?? endOf(pieces)) - sampleAt(piece?.start ?? 0));
    const source = piece
      ? `[${pieces.indexOf(piece)}:a]aresample=${SAMPLES_PER_SECOND}:async=1:min_hard_comp=0.03:first_pts=0`
      : `anullsrc=sample_rate=${SAMPLES_PER_SECOND}`;
    const filters = [
      source,
      'aformat=sample_fmts=fltp:channel_layouts=mono',
      'apad',
      `atrim=end_sample=${samples}`,
    ];
    return { filters, name: `${track}${index}` };
  });
  return [
    ...parts.map(({ filters, name }) => chain([], filters, [name])),
    chain(
      parts.map(({ name }) => name),
      [`concat=n=${parts.length}:v=0:a=1`],
      [track],
    ),
  ];
}

/**
 * The ffmpeg filters that make `[picture]` and `[sound]` from arranged pieces, each of which is an input.
 * Parts are joined end to end and not laid over each other, so the work does not grow with their number.
 */
export const filterGraph = (pieces: Piece[]) =>
  [
    ...picture(pieces),
    ...voice(pieces, 'microphone'),
    ...voice(pieces, 'question'),
    chain(['microphone', 'question'], ['amix=normalize=0', 'asetpts=N/SR/TB'], ['sound']),
  ].join(';\n');
