import { takeWhile } from 'es-toolkit';
import type { Line } from './lines';

// Where questions begin. Statements, options, steps of a solution and instructions are numbered too.

interface Candidate {
  line: Line;
  number: number;
  style: string;
  /** Lettered options come before the next number. */
  hasOptions: boolean;
  /** Lettered options or a key come before the next number. */
  closed: boolean;
  /** A heading or a passage stands between the last number and this one. */
  afterBreak: boolean;
}

function candidatesIn(lines: Line[]) {
  const candidates: Candidate[] = [];
  let afterBreak = true;
  for (const line of lines) {
    const last = candidates.at(-1);
    if (line.numbered) {
      const hasOptions = /\s\(?b\)\s.*\s\(?c\)\s/i.test(line.text) && !line.numbered.style.startsWith('(');
      candidates.push({ line, ...line.numbered, hasOptions, closed: hasOptions, afterBreak });
      afterBreak = false;
    } else if (line.heading) afterBreak = true;
    else if (last && line.letter !== undefined) last.hasOptions = last.closed = true;
    else if (last && line.field?.name === 'key') last.closed = true;
  }
  return candidates;
}

const LOOK_AHEAD = 60;
const USUAL_ITEMS = 4;

/** The numbers that count on from the first, in its style, up to one that has options or a key. */
function runOf(ahead: Candidate[]) {
  const [first] = ahead;
  const run = takeWhile(
    ahead,
    ({ number, style }, index) =>
      style === first?.style && number === first.number + index && !ahead[index - 1]?.closed,
  );
  return { run, closed: run.some((each) => each.closed), after: ahead[run.length] };
}

/** A list that has no options or keys, after which the numbering starts again. */
function instructionsIn(ahead: Candidate[], announced: boolean) {
  const { run, closed, after } = runOf(ahead);
  const startsAgain = after && (after.afterBreak || after.style === run[0]?.style) && after.number === 1;
  return startsAgain && !closed && run.length > (announced ? 1 : 2) ? run : [];
}

export function numberedStarts(lines: Line[]) {
  const all = candidatesIn(lines);
  const named = all.filter(({ style }) => style === 'Q');
  const closedBare = all.filter(({ style, hasOptions }) => style !== 'Q' && hasOptions);
  if (named.length > 0 && named.length >= closedBare.length) return new Set(named.map(({ line }) => line));

  const announced = takeWhile(lines, (line) => !line.numbered).some(({ text }) =>
    /instructions?|निर्देश/i.test(text),
  );
  const candidates = all.slice(instructionsIn(all, announced).length);
  const starts = new Set<Line>();
  let question: Candidate | undefined;
  /** The last item of a list inside the question. */
  let item: Candidate | undefined;
  let closed = false;

  function begins(candidate: Candidate, ahead: Candidate[]) {
    if (!question) return true;
    const { number, style } = candidate;
    const isNext = number === question.number + 1;
    const carriesOn = style === item?.style && number === item.number + 1 && !item.closed;
    if (style !== question.style) return isNext && !carriesOn && (candidate.closed || candidate.afterBreak);
    if (candidate.afterBreak) return true;

    const { run } = runOf(ahead);
    const after = ahead.slice(run.length).find((each) => each.style === style);
    // The question's own successor is still to come.
    const comesLater = after?.number === question.number + 1;
    if (isNext && carriesOn)
      return !comesLater && (number > USUAL_ITEMS || (after?.number === 1 && !after.afterBreak));
    if (isNext) return true;
    return !carriesOn && closed && candidate.closed && !(number === 1 && (comesLater || run.length > 1));
  }

  for (const [index, candidate] of candidates.entries()) {
    if (begins(candidate, candidates.slice(index, index + LOOK_AHEAD))) {
      starts.add(candidate.line);
      [question, item, closed] = [candidate, undefined, false];
    } else item = candidate;
    closed ||= candidate.closed;
  }
  return starts;
}

/** With no numbers, as in Aiken, a question begins where the last one's options or key end. */
export function unnumberedStarts(lines: Line[]) {
  const starts = new Set<Line>();
  let part: 'between' | 'text' | 'options' | 'solution' = 'between';
  for (const [index, line] of lines.entries()) {
    const { heading, field, letter, afterBlank } = line;
    if (heading) part = 'between';
    else if (field) part = field.name === 'solution' ? 'solution' : 'between';
    else {
      const standsApart = letter === undefined && (afterBlank || lines[index + 1]?.letter === 0);
      if (part === 'between' || (part !== 'text' && standsApart)) {
        starts.add(line);
        part = 'text';
      }
      if (letter !== undefined && part === 'text') part = 'options';
    }
  }
  return starts;
}
