import * as z from 'zod';

// A question's text is plain, but for LaTeX between the usual delimiters and table rows between bars.

/** A stretch of a formula that no line break may cut. Lengths are thousandths of the font size. */
const Piece = z.object({
  width: z.number(),
  ascent: z.number(),
  depth: z.number(),
  /** "outline x y scale" for each glyph, joined by ";". y runs up from the baseline. Text, since it is sent to thousands. */
  glyphs: z.string(),
  /** Letters that the maths font lacks, such as Devanagari. The device's own font draws them. */
  words: z.array(z.object({ text: z.string(), x: z.number(), y: z.number(), size: z.number() })).optional(),
});
export type FormulaPiece = z.infer<typeof Piece>;

/** Drawn formulas. They share their outlines, so a paper carries each letter's shape once. */
export const Formulas = z.object({
  outlines: z.array(z.object({ id: z.string(), path: z.string() })),
  drawings: z.array(z.object({ tex: z.string(), pieces: z.array(Piece) })),
});
export type Formulas = z.infer<typeof Formulas>;

export const NO_FORMULAS: Formulas = { outlines: [], drawings: [] };

export const Typeset = z.object({
  formulas: Formulas,
  /** `reason` is TeX's own message. */
  failures: z.array(z.object({ tex: z.string(), reason: z.string() })),
});
export type Typeset = z.infer<typeof Typeset>;

export const glyphsOf = ({ glyphs }: FormulaPiece) =>
  (glyphs ? glyphs.split(';') : []).map((glyph) => {
    const [outline = '', x, y, scale = 1] = glyph.split(' ');
    return { outline, x: Number(x), y: Number(y), scale: Number(scale) };
  });

/** `text` is as it was typed. A formula has its `tex` too, and one that is `displayed` takes a line of its own. */
export interface Span {
  text: string;
  tex?: string;
  displayed?: boolean;
}

const DELIMITED = [
  String.raw`\\\$`,
  String.raw`\$\$([^$]+)\$\$`,
  String.raw`\\\[((?:[^\\]|\\[^[\]])+)\\\]`,
  String.raw`(\\begin\{((?:equation|align|gather|array|cases|[pbv]?matrix)(?:ed|\*)?)\}(?:(?!\\begin\{\4\})[^$])*?\\end\{\4\})`,
  String.raw`\\\(((?:[^\\]|\\[^()])+)\\\)`,
  String.raw`(\\ce\{(?:[^{}]|\{[^{}]*\})*\})`,
  String.raw`\$((?:[^$\\]|\\[^])+)\$`,
].join('|');

/** Dollar signs also stand for money and for relations in reasoning questions: "$5 or $6", "A $ B $ C". */
const readsAsFormula = (inside: string, after: string) =>
  /\\[a-z]|[\^_][\w{]/i.test(inside.replace(/_{2,}/g, '')) || !(/^\s|\s$/.test(inside) || /\d/.test(after));

export function spansOf(text: string) {
  const spans: Span[] = [];
  const delimited = new RegExp(DELIMITED, 'g');
  let taken = 0;
  for (let match; (match = delimited.exec(text));) {
    const [whole, doubled, bracketed, environment, , parenthesised, chemistry, dollars] = match;
    const display = doubled ?? bracketed ?? environment;
    const tex = (display ?? parenthesised ?? chemistry ?? dollars)?.trim();
    if (!tex) continue;
    if (dollars && !readsAsFormula(dollars, text.charAt(delimited.lastIndex))) {
      delimited.lastIndex = match.index + 1;
      continue;
    }
    if (match.index > taken) spans.push({ text: text.slice(taken, match.index) });
    spans.push(
      display ? { text: whole, tex: `\\displaystyle ${tex}`, displayed: true } : { text: whole, tex },
    );
    taken = delimited.lastIndex;
  }
  if (taken < text.length) spans.push({ text: text.slice(taken) });
  return spans;
}

export const texIn = (texts: string[]) => [
  ...new Set(texts.flatMap((text) => spansOf(text).flatMap(({ tex }) => tex ?? []))),
];

/** Known names only where no brace follows, since "C:\Users" and "\n" are fair text in a computer paper. */
const COMMAND =
  /\\[a-zA-Z]{2,}[{_^]|\\(?:alpha|beta|gamma|[dD]elta|theta|lambda|mu|pi|sigma|[oO]mega|times|cdot|circ|infty|int|sum|sqrt|frac|left|right|rightarrow|[lgn]eq|pm|sin|cos|tan)\b|\\[([]|\$\w{1,20}\^/;

/** LaTeX that is outside any formula, mostly for want of a closing delimiter. A student would see it raw. */
export const strayTexIn = (texts: string[]) =>
  texts.flatMap(spansOf).flatMap(({ text, tex }) => {
    const at = tex ? -1 : text.search(COMMAND);
    return at < 0 ? [] : text.slice(at, at + 30).replace(/\n[^]*/, '');
  });

type TextBlock = { line: Span[] } | { rows: Span[][][] };

function splitAt(separator: string, spans: Span[]) {
  const parts: Span[][] = [[]];
  for (const span of spans) {
    const cuts = span.tex ? [span] : span.text.split(separator).map((text) => ({ text }));
    for (const [index, cut] of cuts.entries()) {
      if (index > 0) parts.push([]);
      if (cut.text) parts.at(-1)?.push(cut);
    }
  }
  return parts;
}

const NEW_LINE = { text: '\n' };

export function blocksOf(text: string) {
  const spans = spansOf(text).flatMap((span) => {
    if (span.displayed) return [NEW_LINE, span, NEW_LINE];
    return span.tex ? span : { text: span.text.replaceAll('\\$', '$') };
  });
  const blocks: TextBlock[] = [];
  for (const line of splitAt('\n', spans)) {
    const typed = line.map((span) => span.text).join('');
    if (/^\s*(\|[\s:|]*--[\s:|-]*)?$/.test(typed)) continue;
    const last = blocks.at(-1);
    // The space after the first bar tells a row from "|x| + |y|".
    const cells = /^\s*\|\s.*\|\s*$/s.test(typed) ? splitAt('|', line).slice(1, -1) : [];
    if (cells.length < 2) blocks.push({ line });
    else if (last && 'rows' in last) last.rows.push(cells);
    else blocks.push({ rows: [cells] });
  }
  return blocks;
}
