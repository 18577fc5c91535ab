import { plainNumerals } from '@online-classes/contract';
import { HEADING_MARK, kindNamed, withoutFormulas } from './draft';
import { leadingLetter } from './options';

/** A line of a paper, with what it looks like on its own. What it is depends on its neighbours too. */
export interface Line {
  text: string;
  afterBlank: boolean;
  /** `style` is what surrounds the number, or "Q" where a word for "question" precedes it. */
  numbered?: { number: number; style: string; rest: string };
  /** The position of the option's letter that it begins with. */
  letter?: number;
  field?: { name: keyof typeof FIELDS; value: string };
  heading?: 'section' | 'keys';
  passage: boolean;
}

const NAMED_NUMBER =
  /^(?:q(?:ues(?:tion)?|ue|n)?|प्रश्न|प्र)\s*[.:-]?\s*(?:no\.?|संख्या)?\s*\(?(\d{1,4})(?![\d,]|\s*=)\s*(?:[.:)]+|-(?=\s))?/i;
const BARE_NUMBER = /^([([]?)(\d{1,4}) ?([)\]]|\.\)|\.(?!\d)|[:-](?=\s+\D)|(?=\t))/;

const FIELDS = {
  key: /^[[(]?(?:(?:correct|right)\s+(?:answer|option|choice|ans)|answer(?:\s+key)?|ans|key|correct|(?:सही\s+)?उत्तर)(?:\s+is\b\s*:?|\s*(?:[.:=]+(?:-(?=\s|\D))?|[-–—](?=\s|\D)|(?=[-–—]\d))|(?=\s*\(\S\))|\s(?=[A-F\d]$))\s*/i,
  solution: /^(?:solution|soln?|explanation|exp|hint|हल|व्याख्या)\s*(?:[.:]+-?|[-–—]|$)\s*/i,
  subject: /^(?:subject|विषय)\s*:\s*/i,
  chapter: /^(?:chapter|topic|अध्याय)\s*:\s*/i,
  marks: /^(?:marks?|अंक)\s*:\s*/i,
};

export const SUBJECT =
  /physics|chemistry|math(?:ematic)?s?|biology|botany|zoology|reasoning|english|general (?:awareness|knowledge|studies)|quantitative aptitude|भौतिकी|(?:भौतिक|रसायन|जीव) विज्ञान|गणित/i;

const SECTION = new RegExp(
  String.raw`^(?:(?:section|part|खंड|खण्ड|भाग)[\s:–—-]+\(?(?:[a-f]|\d+|[ivx]+|[अबसकखग])(?![\p{L}\p{M}])(?! (?:is|has|of|and)\b).{0,100}|(?:${SUBJECT.source})\s*(?:[:(–—-].{0,40})?)$`,
  'iu',
);
export const KEYS_HEADING =
  /^(?:.{0,50}\banswer key(?=\W*$)|answers?[\s-]*(?:keys?|sheet)|answers|keys?(?=\W*$)|(?:(?:hints?|answers?(?: key)?) (?:and|&|with) |detailed )?(?:solutions|explanations)|उत्तर\s*(?:माला|कुंजी|तालिका))(?![\p{L}\p{M}])\s*[:–—-]?/iu;
const PASSAGE =
  /^(?:directions?\b|passage\b|paragraph\b|comprehension\b|read the (?:following|passage)|निर्देश|गद्यांश)/i;
/** A key that was typed at the end of an option's line. */
const TRAILING_KEY =
  /(?<=\S)[ \t]+(?=[[(]?(?:Ans(?:wer)?|ANS(?:WER)?|उत्तर)\s*[.:]+-?\s*\(?\S{1,7}\)?[\])]?[ \t]*$)(?<!(?:[Cc]orrect|CORRECT|[Rr]ight|सही)\s+)/gm;

const TRAILING_SOLUTION = /^((?:ans|correct).{1,30}?)[ \t]+(?=(?:explanation|solution)\s*:)/gim;
const SPELT_OPTION = /^[ \t]*option[ \t]*\(?([a-f1-6])\)?[ \t]*[:.)-]/gim;

function numberOf(text: string): Line['numbered'] {
  const plain = plainNumerals(text);
  const named = NAMED_NUMBER.exec(plain);
  // "q1 and q2 are charges" is no question's number.
  if (named && !/^q\d+\s+[a-z]/.test(plain.replace(/^Q/, 'q')))
    return { number: Number(named[1]), style: 'Q', rest: text.slice(named[0].length).trim() };
  const [whole, open = '', number, close = ''] = BARE_NUMBER.exec(plain) ?? [];
  return whole
    ? { number: Number(number), style: open + close, rest: text.slice(whole.length).trim() }
    : undefined;
}

export function fieldOf(text: string): Line['field'] {
  for (const [name, pattern] of Object.entries(FIELDS)) {
    if (!pattern.test(text)) continue;
    // In "Ans:-5" the dash may be a minus or punctuation, so the key's reader gets to see all of it.
    const value = /^[^\d:.=–—-]+[.:]*[-–—]\d/.test(text) && name === 'key' ? text : text.replace(pattern, '');
    return {
      name: name as keyof typeof FIELDS,
      value: /^[[(]/.test(text) ? value.replace(/[\])]$/, '') : value,
    };
  }
  return undefined;
}

function headingOf(text: string): Line['heading'] {
  const afterKeys = KEYS_HEADING.test(text) && text.replace(KEYS_HEADING, '').trim();
  // "Answer key: B" belongs to one question.
  if (
    afterKeys !== false &&
    (/^$|^\d+\s*[.):-]\s*\(?\w\)?[\s,;]+\d|^\(?(for|to|set|paper|test)\b.{0,40}$/i.test(afterKeys) ||
      SECTION.test(afterKeys.replace(/[()]/g, '')))
  )
    return 'keys';
  const namesKind =
    text.length < 70 && kindNamed(text) && /(type|questions|correct( answers?| options?)?)\)?:?$/i.test(text);
  return SECTION.test(text) || namesKind ? 'section' : undefined;
}

export function linesOf(paper: string) {
  const whole = paper
    .replaceAll('\u200b', '')
    .replace(SPELT_OPTION, '($1) ')
    .replace(TRAILING_KEY, '\n')
    .replace(TRAILING_SOLUTION, '$1\n');
  const lines: (Line & { styled: boolean })[] = [];
  let [offset, afterBlank] = [0, false];
  for (const { length } of withoutFormulas(whole).split('\n')) {
    const typed = whole.slice(offset, offset + length);
    const text = typed.replace(HEADING_MARK, '').trim();
    offset += length + 1;
    if (text) {
      const [numbered, letter] = [numberOf(text), leadingLetter(text)];
      const heading = numbered || letter !== undefined ? undefined : headingOf(text);
      const field = heading ? undefined : fieldOf(text);
      lines.push({
        text,
        afterBlank,
        numbered,
        letter,
        heading,
        field,
        passage: PASSAGE.test(text),
        styled: typed.includes(HEADING_MARK),
      });
    }
    afterBlank = !text;
  }
  for (const [index, line] of lines.entries()) {
    const next = lines[index + 1];
    // Some teachers give every question a heading style, and a bare "Physics" may be an option's text.
    if (line.styled && !line.numbered && !line.field && !line.passage && next?.numbered)
      line.heading ??= 'section';
    if (line.heading === 'section' && (next?.letter !== undefined || next?.field?.name === 'key'))
      delete line.heading;
  }
  return lines as Line[];
}
