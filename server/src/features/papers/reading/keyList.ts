import { type PaperWarning, plainNumerals } from '@online-classes/contract';
import { chunk, groupBy, zip } from 'es-toolkit';
import { cellsOf, type Draft, warning } from './draft';
import { fieldOf, KEYS_HEADING, type Line } from './lines';

// The keys, and sometimes the solutions, that are listed after a paper's questions.

interface Entry {
  number: number;
  key: string;
  solution: string;
}

const VALUE = String.raw`-?\d+(?:\.\d+)?`;
const KEY = String.raw`[([][^()[\]]{1,24}[)\]](?:\s*,?\s*\([a-f]\))*|[a-fकखगघ]{1,6}(?:(?:\s*[,&/]\s*| and | or )[a-f](?![a-z]))*|${VALUE}(?: (?:to|or) ${VALUE})?`;
const PAIR = new RegExp(
  String.raw`(?:q\.?\s*)?(\d{1,4})(?:\s*(?:[):=]|\.(?!\d)|(?<=\d)-|-(?!\d))\s*|\s+|(?=[(a-f]))(${KEY})(?=$|[\s,;.])[\s,;.]*`,
  'giy',
);

const numberIn = (cell: string) => Number(/^(?:q\.?\s*)?(\d{1,4})[.)]?$/i.exec(plainNumerals(cell))?.[1]);
const entry = (number: number, key = ''): Entry => ({ number, key, solution: '' });

/** "1. B  2. (c)  3-AD", if that is all that the text holds. */
export function pairsIn(text: string) {
  const plain = plainNumerals(cellsOf(text)?.join('  ') ?? text).trim();
  const pairs = [...plain.matchAll(PAIR)];
  const whole = pairs.reduce((length, [pair]) => length + pair.length, 0) === plain.length;
  return whole ? pairs.map(([, number, key]) => entry(Number(number), key)) : [];
}

const cellsIn = (line: Line | undefined) => (line ? (cellsOf(line.text) ?? line.text.split(/\s+/)) : []);

/** A row of question numbers, which has their keys in the row below. */
function isRowOfNumbers(cells: string[]) {
  const numbers = cells.filter(Boolean).map(numberIn);
  const labelled = Number.isNaN(numbers[0]);
  const [first = NaN, ...rest] = numbers.slice(labelled ? 1 : 0);
  return (
    rest.length >= (labelled ? 0 : 2) &&
    first > 0 &&
    rest.every((number, index) => number === first + index + 1)
  );
}

function entriesIn(lines: Line[]) {
  const entries: Entry[] = [];
  const unread: string[] = [];
  let worked: Entry | undefined;
  let across = false;
  for (const rest = [...lines]; ;) {
    const line = rest.shift();
    if (!line) return { entries, unread };
    const text = line.heading === 'keys' ? line.text.replace(KEYS_HEADING, '') : line.text;
    const [cells, pairs, { numbered, field }] = [cellsIn(line), pairsIn(text), line];
    const shortLastRow = across && cells.filter(Boolean).every((cell) => numberIn(cell) > 0);

    if (
      (isRowOfNumbers(cells) || shortLastRow) &&
      !field &&
      !line.heading &&
      (!numbered?.style || (numbered.style === 'Q' && cells.length > 2)) &&
      cellsIn(rest[0]).length === cells.length
    ) {
      across = true;
      entries.push(
        ...zip(cells.map(numberIn), cellsIn(rest.shift()))
          .filter(([number]) => number > 0)
          .map((pair) => entry(...pair)),
      );
    } else if (cellsOf(text) && numberIn(cells[0] ?? '') > 0) {
      const [number = '', key, solution = ''] = cells;
      if (cells.length === 3) entries.push({ ...entry(numberIn(number), key), solution });
      else
        for (const [left = '', right] of chunk(cells, 2))
          if (left) entries.push(entry(numberIn(left), right));
    } else if (pairs.length > 0) {
      entries.push(...pairs);
      worked = pairs.length === 1 ? pairs[0] : undefined;
    } else if (numbered && !(worked?.solution && numbered.number <= worked.number)) {
      const said = fieldOf(numbered.rest);
      const value = said?.value ?? numbered.rest;
      const [, key, solution = ''] = /^([([][^()[\]]{1,12}[)\]])[\s.:]*(.*)/s.exec(value) ?? [];
      const isKey = said?.name === 'key' || (!said && value.length <= 16);
      entries.push(
        (worked = key
          ? { ...entry(numbered.number, key), solution }
          : { ...entry(numbered.number), [isKey ? 'key' : 'solution']: value }),
      );
    } else if (line.heading) worked = undefined;
    else if (worked && field?.name === 'key') worked.key = field.value;
    else if (worked) worked.solution += `\n${field?.value ?? text}`;
    else if (!cellsOf(text) || /\d/.test(text)) unread.push(text);
  }
}

/** Gives each entry to its question. Where the numbering starts again in each section, they are matched in order. */
export function applyKeyList(lines: Line[], drafts: Draft[]): PaperWarning[] {
  const { entries, unread } = entriesIn(lines);
  const questions = groupBy(
    drafts.map((draft, index) => ({ draft, number: draft.number ?? index + 1 })),
    ({ number }) => number,
  );
  const unmatched: string[] = [];
  for (const [number, given] of Object.entries(groupBy(entries, (each) => each.number))) {
    const matching = questions[Number(number)] ?? [];
    for (const [index, { key, solution }] of given.entries()) {
      const draft =
        matching.length === 1
          ? matching[0]?.draft
          : matching.length === given.length && matching[index]?.draft;
      if (!draft) unmatched.push(`${number} ${key}`);
      else {
        if (key) draft.keys.push(key);
        draft.solution += `\n${solution}`;
      }
    }
  }
  return [
    ...(unmatched.length > 0 ? [warning('key_without_question', unmatched.join(', '))] : []),
    ...(unread.length > 0 ? [warning('text_left_out', unread.join(' '))] : []),
  ];
}
