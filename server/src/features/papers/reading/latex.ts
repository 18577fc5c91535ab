import { spansOf } from '@online-classes/contract';
import { tableRow } from './draft';

const TABULAR = /\\begin\{tabular\}(?:\[\w\])?\{(?:[^{}]|\{[^{}]*\})*\}([^]{0,10000}?)\\end\{tabular\}/g;

const outsideFormulas = (text: string, change: (prose: string) => string) =>
  spansOf(text)
    .map((span) => (span.tex ? span.text : change(span.text)))
    .join('');

function table(body: string) {
  const [rowEnd, cellEnd] = ['\ue010', '\ue011'];
  const marked = outsideFormulas(body, (prose) =>
    prose
      .replace(/\\(hline|toprule|midrule|bottomrule|cline\{[^}]*\})/g, '')
      .replace(/\\multicolumn\{\d+\}\{[^}]*\}\{([^{}]*)\}/g, '$1')
      .replaceAll('\\\\', rowEnd)
      .replace(/(?<!\\)&/g, cellEnd),
  );
  const rows = marked
    .replace(/\s+/g, ' ')
    .split(rowEnd)
    .filter((row) => row.trim());
  return `\n${rows.map((row) => tableRow(row.split(cellEnd).map((cell) => cell.trim()))).join('\n')}\n`;
}

/** Papers that come from LaTeX or from OCR have its layout commands around their formulas. This leaves our own markup. */
export function withoutLatexLayout(text: string) {
  if (!text.includes('\\')) return text;
  const spans = spansOf(text.replace(TABULAR, (_, body: string) => table(body)));
  // OCR often takes an option's label into the formula beside it.
  const labelsFreed = spans.map((span) =>
    span.tex
      ? span.text.replace(/^\$\[\\(?:mathrm|text)\{([A-F])\}\]\s*(?:\\quad\s*)?(?=[^\s$=])/, '[$1] $$')
      : span.text,
  );
  return outsideFormulas(labelsFreed.join(''), (prose) =>
    prose
      .replace(/\\(begin|end)\{(center|flushleft|itemize|enumerate|table)\}|\\(noindent|centering)\b/g, '')
      .replace(/\\(?:textbf|textit|emph|text|(?:sub)?section\*?)\{([^{}]*)\}/g, '$1')
      .replace(/\\item\b/g, '•')
      .replace(/\\q?quad\b/g, ' ')
      .replace(/\\\\(?=\s|$)|\\newline\b/g, '\n')
      .replace(/\\([%&#_])/g, '$1'),
  );
}
