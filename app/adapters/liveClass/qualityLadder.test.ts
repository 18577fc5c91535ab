import { createQualityLadder } from './qualityLadder';

const KBITS = { sound: 30, slides: 180, low: 260, high: 630 };
const LONGEST_QUEUE_MS = 400;

/** Runs a ladder on a line of that many kbit/s. Gives the seconds spent at each quality, and the packets lost. */
function run(ladder, seconds, line, { radioLoss = 0, queuedMs = 0 } = {}) {
  const outcome = { lost: 0, sound: 0, slides: 0, low: 0, high: 0 };
  for (let [elapsed, queue] = [0, 0]; elapsed < seconds * 1000;) {
    const [ms, offered] = [ladder.nextLookInMs(), KBITS[ladder.quality()]];
    const wantedQueue = Math.max(0, queue + ms * (offered / line - 1));
    const soundLateMs = Math.min(wantedQueue, LONGEST_QUEUE_MS) - queue;
    queue += soundLateMs;
    const sent = ((50 + offered / 8) * ms) / 1000;
    const lost = sent * (radioLoss + ((wantedQueue - queue) * line) / (offered * ms));

    elapsed += ms;
    outcome.lost += lost;
    outcome[ladder.quality()] += ms / 1000;
    ladder.observe({
      ms,
      packets: sent - lost,
      lost,
      bytes: (Math.min(line, offered) * ms) / 8,
      queuedMs,
      soundLateMs,
    });
  }
  return outcome;
}

test.each([
  [400, 'low'],
  [200, 'slides'],
  [100, 'sound'],
])('at %i kbit/s it falls straight to %s, and an hour of trying for more loses nothing', (line, fitting) => {
  const ladder = createQualityLadder();
  run(ladder, 2, line);
  expect(ladder.quality()).toBe(fitting);
  const hour = run(ladder, 3600, line);
  expect(hour[fitting]).toBeGreaterThan(0.99 * 3600);
  expect(hour.lost).toBe(0);
});

test.each([
  [5, 30],
  [3600, 140],
])('after %i s on a bad line, it is back at the top within %i s', (dip, recovery) => {
  const ladder = createQualityLadder();
  run(ladder, dip, 100);
  run(ladder, recovery, 5000);
  expect([ladder.quality(), ladder.isStrained()]).toEqual(['high', false]);
});

test('a radio link that loses one packet in twenty keeps its picture', () => {
  expect(run(createQualityLadder(), 60, 5000, { radioLoss: 0.05 }).high).toBe(60);
});

test('a long queue counts before anything is lost', () => {
  const ladder = createQualityLadder();
  run(ladder, 1, 5000, { queuedMs: 1500 });
  expect(ladder.quality()).toBe('low');
});

test('it never climbs past what the student allows', () => {
  const ladder = createQualityLadder();
  ladder.limitTo('slides');
  expect(run(ladder, 300, 5000).slides).toBe(300);
});
