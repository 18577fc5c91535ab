import { plainNumerals } from './core/numerals';
import { type AnswerKey, type KeyedQuestion, keysOf, type StudentResponse } from './questionShapes';

// Keys and responses as people write them: "B", "BD", "2.35", "2.3 to 2.4", "A or C".

const LETTERS = 'ABCDEF';

export const letterOf = (position: number) => LETTERS.charAt(position);

const spellOptions = (options: number[]) => options.map(letterOf).sort().join('');

export const spellResponse = (response: StudentResponse) =>
  'value' in response ? String(response.value) : spellOptions(response.options);

const IN_ENGLISH = { to: 'to', or: 'or' };
type Words = typeof IN_ENGLISH;
type Keys = Pick<KeyedQuestion, 'key' | 'otherKeys'>;

function spellKeyWith({ to }: Words, { options, range }: AnswerKey) {
  if (!range) return spellOptions(options);
  return range.from === range.to ? String(range.from) : `${range.from} ${to} ${range.to}`;
}

export const spellKeysWith = (words: Words, question: Keys) =>
  keysOf(question)
    .map((key) => spellKeyWith(words, key))
    .join(` ${words.or} `);

export const spellKey = (key: AnswerKey) => spellKeyWith(IN_ENGLISH, key);

export const spellKeys = (question: Keys) => spellKeysWith(IN_ENGLISH, question);

/** A comma may group thousands or lakhs. "2,5" is no number, since it could mean two things. */
const NUMBER = String.raw`[+-]?(?:(?:[1-9]\d{0,2}(?:,\d{2,3})*,\d{3}|\d+)(?:\.\d*)?|\.\d+)(?:e[+-]?\d{1,2})?`;
const ONE_NUMBER = new RegExp(`^${NUMBER}$`, 'i');
const RANGE = new RegExp(String.raw`^(${NUMBER})\s*(?:to|से|-)\s*(${NUMBER})$`, 'i');
const INTERVAL = new RegExp(String.raw`^\[\s*(${NUMBER})\s*,\s*(${NUMBER})\s*\]$`, 'i');

export function parseNumber(typed: string) {
  const text = plainNumerals(typed).trim();
  // Adding 0 turns −0 into 0.
  return ONE_NUMBER.test(text) ? Number(text.replaceAll(',', '')) + 0 : undefined;
}

function parseRange(text: string): AnswerKey | undefined {
  const bare = text.replace(/^[([]\s*(.*?)\s*[)\]]$/, '$1');
  const [, first = bare, second = bare] = INTERVAL.exec(text) ?? RANGE.exec(bare) ?? [];
  const [one, other] = [parseNumber(first), parseNumber(second)];
  if (one === undefined || other === undefined) return undefined;
  return { options: [], range: { from: Math.min(one, other), to: Math.max(one, other) } };
}

/** The ways in which papers label their options. */
export const OPTION_ALPHABETS = ['ABCDEFGH', 'abcdefgh', '12345678', 'कखगघङच', 'अबसदयर'];

function parseOptions(text: string): AnswerKey | undefined {
  const labels = text.replace(/options?|choice|both|and|विकल्प|और|[\s()[\].,;&+_'"]/gi, '');
  const options = Array.from(labels, (label) =>
    Math.max(...OPTION_ALPHABETS.map((alphabet) => alphabet.indexOf(label))),
  );
  const sound = options.every(
    (option, index) => option >= 0 && option < LETTERS.length && options.indexOf(option) === index,
  );
  // "12" and "2.5" are numbers, and not two options each.
  if (!sound || options.length === 0 || /\d\.?\d/.test(text)) return undefined;
  return { options: options.sort() };
}

/** A key and any that are accepted as well, or none if any part cannot be read. */
export function parseKeys(typed: string, as: 'options' | 'number') {
  const parts = plainNumerals(typed).split(as === 'options' ? /\s(?:or|या)\s|\//i : /\s(?:or|या)\s/i);
  const keys = parts.flatMap((part) => (as === 'options' ? parseOptions : parseRange)(part.trim()) ?? []);
  const [key, ...otherKeys] = keys;
  return key && keys.length === parts.length ? { key, otherKeys } : undefined;
}
