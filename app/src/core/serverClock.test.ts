import { HOUR, MINUTE, SECOND } from '@online-classes/contract';
import { memoryStorage } from '../../test/storage';
import { createServerClock } from './serverClock';
import { createStore } from './store';

const START = Date.parse('2027-01-11T04:30:00Z');

function aDevice() {
  const time = { wall: START - 5 * HOUR, monotonic: 0 };
  const store = createStore(memoryStorage(), 'device/');
  const boot = () => createServerClock({ wall: () => time.wall, monotonic: () => time.monotonic }, store);
  const clock = boot();
  clock.hear(START, 0);
  return { time, clock, boot };
}

test.each([30, -30])(
  'a jump of %i minutes in the wall clock changes nothing, then or after a restart',
  async (minutes) => {
    const { time, clock, boot } = aDevice();
    time.wall += minutes * MINUTE;
    time.monotonic += SECOND;
    expect(await Promise.resolve(clock.now())).toBe(START + SECOND);
    expect(boot().now()).toBe(START + SECOND);
  },
);

test.each([
  [4, 4],
  [-30, 0],
])('across sleep or a restart, %i minutes on the wall clock count as %i', async (onWall, counted) => {
  const { time, clock, boot } = await Promise.resolve(aDevice());
  clock.setMaySleep(true);
  time.wall += onWall * MINUTE;
  expect(boot().now()).toBe(START + counted * MINUTE);
  clock.setMaySleep(false);
  expect(clock.now()).toBe(START + counted * MINUTE);
});

test('the server corrects a wrong reckoning, but a slow reply does not set the clock back', () => {
  const { time, clock } = aDevice();
  time.monotonic += 20 * SECOND;
  clock.hear(START + SECOND, 20 * SECOND);
  expect(clock.now()).toBe(START + 20 * SECOND);
  clock.hear(START, 100);
  expect(clock.now()).toBe(START + 100);
});
