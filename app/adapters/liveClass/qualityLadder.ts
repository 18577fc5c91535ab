import { MINUTE, QUALITIES, type Quality, SECOND } from '@online-classes/contract';
import { sumBy } from 'es-toolkit';

/** What happened on a connection in `ms` milliseconds. */
export interface Sample {
  ms: number;
  packets: number;
  lost: number;
  bytes: number;
  /** How much longer than usual a round trip took. A mobile network queues for seconds before it loses anything. */
  queuedMs: number;
  /** How much less of the teacher's voice arrived than time passed. It is the first sign that a queue is growing. */
  soundLateMs: number;
}

/** Bits a second, without packet headers. */
const NEEDS: Record<Quality, number> = { sound: 0, slides: 150_000, low: 250_000, high: 620_000 };

const LOOK_EVERY_MS = 500;
const JUDGED_OVER_MS = 1.5 * SECOND;
/** Resending mends a smaller loss, which on a radio link is no sign of a full line. */
const TOO_MUCH_LOSS = 0.12;
const TOO_LONG_A_QUEUE_MS = SECOND;
/** What was lost before a fall is still being sent again for this long. */
const DRAINING_MS = 3.5 * SECOND;

/** A step up is on trial for this long. It is watched closely, and given up before it has cost any sound. */
const TRIAL = { ms: 6 * SECOND, lookEveryMs: 100, soundLateMs: 150 };
const FIRST_WAIT_MS = 15 * SECOND;
const LONGEST_WAIT_MS = 2 * MINUTE;

/**
 * Decides how much one viewer asks for. It falls at once to what has been getting through. The only way to learn
 * that more would fit is to try, so it climbs a step at a time, and waits longer after each try that fails.
 */
export function createQualityLadder() {
  let limit = QUALITIES.length - 1;
  let step = limit;
  let lastMove: 'up' | 'down' | undefined;
  let waitMs = FIRST_WAIT_MS;
  // These count from the last move.
  let nowMs = 0;
  let soundLateMs = 0;
  let recent: (Sample & { atMs: number })[] = [];

  const within = (ms: number) => recent.filter(({ atMs }) => atMs > nowMs - ms);
  const isOnTrial = () => lastMove === 'up' && nowMs < TRIAL.ms;

  function move(to: number, direction: typeof lastMove) {
    [step, lastMove, nowMs, soundLateMs, recent] = [to, direction, 0, 0, []];
  }

  function isCongested() {
    const lost = sumBy(recent, (sample) => sample.lost);
    const sent = lost + sumBy(recent, (sample) => sample.packets);
    return (
      lost > Math.max(5, sent * TOO_MUCH_LOSS) ||
      recent.some(({ queuedMs }) => queuedMs > TOO_LONG_A_QUEUE_MS) ||
      (isOnTrial() && soundLateMs > TRIAL.soundLateMs)
    );
  }

  function fall() {
    const latest = within(LOOK_EVERY_MS);
    const carried = (sumBy(latest, ({ bytes }) => bytes) * 8 * SECOND) / sumBy(latest, ({ ms }) => ms);
    const fitting = isOnTrial() ? step : QUALITIES.filter((quality) => NEEDS[quality] <= carried).length - 1;
    const climbedTooSoon = lastMove === 'up' && nowMs < LONGEST_WAIT_MS;
    waitMs = climbedTooSoon ? Math.min(waitMs * 2, LONGEST_WAIT_MS) : FIRST_WAIT_MS;
    move(Math.min(step - 1, fitting), 'down');
  }

  return {
    quality: () => QUALITIES[step] ?? 'sound',
    /** True from a fall until the connection has shown that it carries all that is allowed. */
    isStrained: () => step < limit || isOnTrial(),
    nextLookInMs: () => (isOnTrial() ? TRIAL.lookEveryMs : LOOK_EVERY_MS),
    limitTo(quality: Quality) {
      limit = QUALITIES.indexOf(quality);
      move(limit, undefined);
    },
    observe(sample: Sample) {
      nowMs += sample.ms;
      if (lastMove === 'down' && nowMs <= DRAINING_MS) return;
      recent = [...within(JUDGED_OVER_MS), { ...sample, atMs: nowMs }];
      soundLateMs = Math.max(0, soundLateMs + sample.soundLateMs);

      if (isCongested()) {
        if (step > 0) fall();
        else move(0, 'down');
      } else if (step < limit && nowMs >= (lastMove === 'up' ? TRIAL.ms : waitMs)) {
        move(step + 1, 'up');
      }
    },
  };
}
