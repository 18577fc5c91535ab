import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arrange, endOf, frameAt, scenesOf } from './timeline';

const piece = (track, start, end, more) => ({ file: `${track}${start}`, track, start, end, ...more });

const aClass = fc
  .array(
    fc.tuple(
      fc.constantFrom('microphone', 'camera', 'screen', 'question'),
      fc.nat(60_000),
      fc.integer({ min: 1, max: 20_000 }),
    ),
    { minLength: 1 },
  )
  .map((all) =>
    all.map(([track, start, length], file) => piece(track, start / 128, (start + length) / 128, { file })),
  );

test('the wait for a teacher who dropped is cut to a second, and a piece that was cut off gives way to the next', () => {
  const arranged = arrange([
    piece('camera', 1400.5, 1500),
    piece('microphone', 1000, 1100),
    piece('microphone', 1400, 1460),
    piece('microphone', 1450, 1500),
  ]);
  expect(arranged.map(({ start, end }) => [start, end])).toEqual([
    [0, 100],
    [101, 151],
    [101.5, 201],
    [151, 201],
  ]);
});

test('a still screen stays until it was closed, but never past the class or the next one', () => {
  const arranged = arrange([
    piece('microphone', 0, 100),
    piece('screen', 10, 11, { heldUntil: 30 }),
    piece('screen', 40, 41, { heldUntil: 70 }),
    piece('screen', 60, 61, { heldUntil: 9000 }),
  ]);
  expect(arranged.map(({ end }) => end)).toEqual([100, 30, 60, 100]);
});

test('pieces that were sent together keep their distance', () => {
  fc.assert(
    fc.property(aClass, (pieces) => {
      const moved = new Map(arrange(pieces).map(({ file, start }) => [file, pieces[file].start - start]));
      for (const one of pieces)
        for (const other of pieces.filter(({ start }) => one.start <= start && start <= one.end))
          if (one.track !== other.track && pieces.filter(({ track }) => track === one.track).length === 1)
            expect(moved.get(other.file)).toBe(moved.get(one.file));
    }),
  );
});

test('scenes cover every frame once, and show each picture for exactly its own frames', () => {
  fc.assert(
    fc.property(aClass, (recorded) => {
      const pieces = arrange(recorded);
      const scenes = scenesOf(pieces);
      expect([...scenes.map(({ from }) => from), frameAt(endOf(pieces))]).toEqual([
        0,
        ...scenes.map(({ to }) => to),
      ]);
      for (const each of pieces.filter(({ track }) => ['camera', 'screen'].includes(track))) {
        const frames = scenes
          .filter((scene) => scene[each.track] === each)
          .reduce((sum, { from, to }) => sum + to - from, 0);
        expect(frames).toBe(frameAt(each.end) - frameAt(each.start));
      }
    }),
  );
});
