import { createRequire } from 'node:module';
import { memoize } from 'es-toolkit';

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
const FONTS = [
  { family: 'noto-sans', subset: 'latin', letters: '\\0-\\xff\\u2010-\\u2027\\u2212' },
  ...SCRIPTS.map((script) => ({
    family: `noto-sans-${script.toLowerCase()}`,
    subset: script.toLowerCase(),
    letters: `\\p{scx=${script}}\\p{Join_Control}`,
  })),
  { family: 'noto-sans', subset: 'latin-ext', letters: '^\\0-\\xff' },
];

const filesOfWeight = memoize((weight: number) =>
  FONTS.map(({ family, subset }) =>
    createRequire(import.meta.url).resolve(
      `@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`,
    ),
  ),
);

const RUN = new RegExp(FONTS.map(({ letters }) => `([${letters}]+)`).join('|'), 'gu');
const LINE_HEIGHT = 1.5;

export interface TextStyle {
  size: number;
  bold?: boolean;
  color?: string;
  alignRight?: boolean;
}

/** Draws text in any mix of India's scripts on one baseline, wrapped to a width. Returns where it ends. */
export function drawText(
  pdf: PDFKit.PDFDocument,
  text: string,
  box: { x: number; y: number; width: number },
  { size, bold, color = '#211A3A', alignRight }: TextStyle,
) {
  const files = filesOfWeight(bold ? 700 : 400);
  pdf.fontSize(size).fillColor(color);

  const runsOf = (line: string) =>
    [...line.matchAll(RUN)].map(([run, ...groups]) => {
      const font = files[groups.findIndex(Boolean)] ?? '';
      return { run, font, width: pdf.font(font).widthOfString(run) };
    });
  const widthOf = (line: string) => runsOf(line).reduce((total, { width }) => total + width, 0);

  const lines: string[] = [];
  for (const word of text.match(/\S{1,28}\s?/gu) ?? []) {
    const longer = `${lines.at(-1) ?? ''}${word.replace(/\s/, ' ')}`;
    if (lines.length > 0 && widthOf(longer.trimEnd()) <= box.width) lines[lines.length - 1] = longer;
    else lines.push(word.replace(/\s/, ' '));
  }

  lines.forEach((line, index) => {
    let x = alignRight ? box.x + box.width - widthOf(line.trimEnd()) : box.x;
    for (const { run, font, width } of runsOf(line)) {
      pdf
        .font(font)
        .text(run, x, box.y + size * (1 + index * LINE_HEIGHT), { baseline: 'alphabetic', lineBreak: false });
      x += width;
    }
  });
  return box.y + lines.length * size * LINE_HEIGHT;
}
