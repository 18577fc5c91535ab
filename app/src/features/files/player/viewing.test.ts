import fc from 'fast-check';
import { sumBy } from 'es-toolkit';
import { createViewing } from './viewing';

test('the reported ranges add up to what was played, whatever was skipped', () => {
  const step = fc.oneof(fc.constantFrom(0.25, 0.5, 2), fc.constantFrom(-30, 10, 600));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 200, size: 'max' }), (steps) => {
      const ranges = [];
      const viewing = createViewing(6000, { onPosition() {}, onPlayed: (range) => ranges.push(range) });
      for (const seconds of steps) viewing.moveTo(viewing.position() + seconds);
      viewing.report();
      expect(sumBy(ranges, ({ from, to }) => to - from)).toBe(
        sumBy(steps, (seconds) => (Math.abs(seconds) <= 2 ? seconds : 0)),
      );
    }),
  );
});

test('a video that has ended resumes from its start', () => {
  const reports = { onPosition: jest.fn(), onPlayed: jest.fn() };
  const viewing = createViewing(58, reports);
  viewing.moveTo(60);
  viewing.end();
  expect([reports.onPlayed.mock.calls, reports.onPosition.mock.lastCall]).toEqual([
    [[{ from: 58, to: 60 }]],
    [0],
  ]);
});
