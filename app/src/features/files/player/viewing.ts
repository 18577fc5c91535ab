/** A stretch of a video that was really played, in seconds from its start. */
export interface PlayedRange {
  from: number;
  to: number;
}

/** Progress comes a few times a second, so even at double speed a longer step is a seek. */
const LONGEST_STEP_SECONDS = 3;
const REPORT_EVERY_SECONDS = 15;

interface Reports {
  onPosition: (seconds: number) => void;
  onPlayed: (range: PlayedRange) => void;
}

/** Turns a player's stream of positions into an occasional report of what was played and where to resume. */
export function createViewing(startAt: number, { onPosition, onPlayed }: Reports) {
  let [from, position, reported] = [startAt, startAt, startAt];

  function closeRange() {
    if (position > from) onPlayed({ from, to: position });
    from = position;
  }
  function report() {
    closeRange();
    if (position !== reported) onPosition(position);
    reported = position;
  }
  function moveTo(next: number) {
    if (next < position || next - position > LONGEST_STEP_SECONDS) {
      closeRange();
      from = next;
    }
    position = next;
    if (position - from >= REPORT_EVERY_SECONDS) report();
  }

  return {
    position: () => position,
    moveTo,
    report,
    /** A video that was watched to its end starts again from the beginning. */
    end: () => {
      moveTo(0);
      report();
    },
  };
}
