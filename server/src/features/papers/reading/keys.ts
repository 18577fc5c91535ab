import {
  type KeyedQuestion,
  keysOf,
  type PaperWarning,
  parseKeys,
  parseNumber,
  spellKeys,
} from '@online-classes/contract';
import { uniqBy } from 'es-toolkit';
import { type Draft, warning } from './draft';

type Keys = Required<Pick<KeyedQuestion, 'key' | 'otherKeys'>>;

/** How one file's keys name an option. */
export type KeyStyle = 'label' | 'text' | 'from_zero' | 'unclear';

const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi'];

const only = (position: number): Keys => ({ key: { options: [position] }, otherKeys: [] });
const tidy = (typed: string) => typed.replace(/^[\s$*]+|[\s$*.;,।]+$/g, '');
const comparable = (text: string) => tidy(text).replace(/\s+/g, ' ').toLowerCase();

function byLabel(typed: string, { options }: Draft) {
  const roman = ROMAN.indexOf(typed.replace(/[()]/g, ''));
  // "Ans-2" has no minus where there are options, and a spreadsheet may have made "2.0" of "2".
  const keys =
    roman >= 0 ? only(roman) : parseKeys(typed.replace(/^\D{3,}[-–—](?=\d)|(?<=^\d)\.0+$/, ''), 'options');
  return keys && keysOf(keys).every((key) => key.options.every((option) => option < options.length))
    ? keys
    : undefined;
}

function byText(typed: string, { options }: Draft) {
  const [position, another] = options.flatMap((option, index) =>
    comparable(option) === comparable(typed) ? index : [],
  );
  return position === undefined || another !== undefined ? undefined : only(position);
}

/** "2" may be the second option or the option that says 2. The other keys of the file tell which. */
export function keyStyleOf(drafts: Draft[]): KeyStyle {
  const stated = drafts.flatMap((draft) =>
    draft.options.length > 0 ? draft.keys.map((key) => [tidy(key), draft] as const) : [],
  );
  const onlyLabels = stated.some((each) => byLabel(...each) && !byText(...each));
  const onlyTexts = stated.some((each) => byText(...each) && !byLabel(...each));
  const allPositions = stated.every(([key, { options }]) => /^\d$/.test(key) && Number(key) < options.length);
  if (allPositions && stated.some(([key, draft]) => key === '0' && !byText(key, draft))) return 'from_zero';
  if (onlyLabels === onlyTexts) return 'unclear';
  return onlyLabels ? 'label' : 'text';
}

function readKey(stated: string, draft: Draft, style: KeyStyle): Keys | PaperWarning {
  const typed = tidy(stated);
  const unreadable = warning('key_unreadable', stated);
  // A unit may follow the value. A power of ten or a word such as "lakh" is no unit.
  if (draft.options.length === 0)
    return (
      parseKeys(
        typed.replace(/(?<=\d)(?: (?!pi\b|cr\b)[A-Za-zμΩ°]{1,3}(?:\/[a-z]{1,3}[²³]?)?| ?[%°]C?)$/, ''),
        'number',
      ) ?? unreadable
    );
  if (style === 'from_zero') return only(Number(typed));

  const [label, text] = [byLabel(typed, draft), byText(typed, draft)];
  if (label && text && spellKeys(label) !== spellKeys(text)) {
    if (style === 'text') return text;
    const couldBeEither =
      style === 'unclear' && !draft.numberedOptions && (parseNumber(typed) !== undefined || typed.length > 1);
    return couldBeEither ? warning('key_ambiguous', stated) : label;
  }
  // "(B) Newton"
  const [, leading = '', rest = ''] =
    /^(?:option\s*)?([([]\S[)\]]|\S[).:](?=\s)|\S(?= [-–]))\s*[-–]?(.+)/is.exec(typed) ?? [];
  const [named, quoted] = [byLabel(leading.replace(':', ''), draft), byText(rest, draft)];
  const agreed = named && (quoted ? spellKeys(quoted) === spellKeys(named) : !/[([]\S[)\]]/.test(rest));
  return label ?? text ?? (agreed ? named : unreadable);
}

/** No key is better than a guessed one: the teacher is asked for any that is not certain. */
export function keyOf(draft: Draft, style: KeyStyle): Keys | PaperWarning {
  const readings = draft.keys.map((stated) => readKey(stated, draft, style));
  const [first, another] = uniqBy(
    readings.filter((reading) => 'key' in reading),
    spellKeys,
  );
  if (another) return warning('keys_disagree', draft.keys.join(' / '));
  return first ?? readings[0] ?? warning('key_missing');
}
