import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { memoize, sumBy } from 'es-toolkit';
import { create as parseFont } from 'fontkit';

const SCRIPTS = [
  'Devanagari',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
];

/** Each font file holds one script, so a text is cut into runs, and each run is drawn in its own. */
const FONTS_OF_SCRIPTS = [
  { family: 'noto-sans', subset: 'latin', letters: '\\0-\\xff\\u2010-\\u2027\\u2212' },
  ...SCRIPTS.map((script) => ({
    family: `noto-sans-${script.toLowerCase()}`,
    subset: script.toLowerCase(),
    letters: `\\p{scx=${script}}\\p{Join_Control}`,
  })),
];
const FONTS = [
  ...FONTS_OF_SCRIPTS,
  {
    family: 'noto-sans',
    subset: 'latin-ext',
    letters: `^${FONTS_OF_SCRIPTS.map(({ letters }) => letters).join('')}`,
  },
];

/** Parsing a font takes longer than drawing a receipt, so documents share them. PDFKit takes one, though its types do not say so. */
const parsedFont = memoize(
  (file: string) =>
    parseFont(
      readFileSync(createRequire(import.meta.url).resolve(file)),
    ) as unknown as PDFKit.Mixins.PDFFontSource,
);

const filesOfWeight = memoize((weight: number) =>
  FONTS.map(({ family, subset }) => `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`),
);

/** Every font has a space, so a run goes on across words. */
const RUN = new RegExp(FONTS.map(({ letters }) => `((?:[${letters}] *)+)`).join('|'), 'gu');
const LINE_HEIGHT = 1.5;

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: string;
  alignRight?: boolean;
}

function wrap(text: string, fits: (line: string) => boolean) {
  const words = (text.match(/\S{1,28}\s?/gu) ?? []).map((word) => word.replace(/\s/, ' '));
  // Measuring a word shapes it, and word by word each is shaped twice: with its space and without.
  if (words.length > 0 && fits(words.join(''))) return [words.join('')];

  const lines: string[] = [];
  for (const word of words) {
    const longer = `${lines.at(-1) ?? ''}${word}`;
    if (lines.length > 0 && fits(longer)) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/**
 * Wraps text in any mix of India's scripts to a width. Gives a function that draws it on one baseline, as often as
 * wanted, and returns where it ends.
 */
export function layOutText(
  pdf: PDFKit.PDFDocument,
  text: string,
  boxWidth: number,
  { size, bold, color = '#211A3A', alignRight }: TextStyle,
) {
  const files = filesOfWeight(bold ? 700 : 400);
  const runsOf = (line: string) =>
    [...line.matchAll(RUN)].map(([run, ...groups]) => {
      const font = parsedFont(files[groups.findIndex(Boolean)] ?? '');
      return { run, font, width: pdf.font(font, size).widthOfString(run) };
    });
  const widthOf = (line: string) => sumBy(runsOf(line.trimEnd()), ({ width }) => width);

  const lines = wrap(text, (line) => widthOf(line) <= boxWidth).map((line) => ({
    indent: alignRight ? boxWidth - widthOf(line) : 0,
    runs: runsOf(line),
  }));

  return (left: number, top: number) => {
    pdf.fillColor(color);
    lines.forEach(({ indent, runs }, index) => {
      let x = left + indent;
      for (const { run, font, width } of runs) {
        pdf
          .font(font, size)
          .text(run, x, top + size * (1 + index * LINE_HEIGHT), { baseline: 'alphabetic', lineBreak: false });
        x += width;
      }
    });
    return top + lines.length * size * LINE_HEIGHT;
  };
}

export const drawText = (
  pdf: PDFKit.PDFDocument,
  text: string,
  { x, y, width }: { x: number; y: number; width: number },
  style: TextStyle,
) => layOutText(pdf, text, width, style)(x, y);
