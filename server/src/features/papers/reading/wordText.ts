import type { Table } from '../../../core/tables';
import { HEADING_MARK, tableRow } from './draft';
import { fieldOf } from './lines';
import { leadingLetter } from './options';
import type { Block, Inline, Numbering } from './pandocTree';
import { surelyHeadings } from './sheet';

const SCRIPTS = { plain: '0123456789+-−–()', Superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁽⁾', Subscript: '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₍₎' };
const ROMAN_UNITS = ['', 'i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];

const isPlain = (text: string) => text.trim() !== '' && !/[$\\\n\ue000-\ue005]/.test(text);
const asTex = (text: string) => `\\text{${text.replace(/[%&#_{}]/g, '\\$&')}}`;

function scripted(script: 'Superscript' | 'Subscript', text: string) {
  if (!isPlain(text)) return text;
  const small = Array.from(text, (character) => SCRIPTS[script][SCRIPTS.plain.indexOf(character)]);
  return small.every(Boolean)
    ? small.join('')
    : `\\({}${script === 'Superscript' ? '^' : '_'}{${asTex(text)}}\\)`;
}

/** "The underlined word" must stay underlined, and underlined space is a blank to fill in. */
function underlined(text: string) {
  if (text.trim() === '') return '_____';
  return isPlain(text) ? text.replace(/\S+/g, (word) => `\\(\\underline{${asTex(word)}}\\)`) : text;
}

function labelOf([start, { t: style }, { t: delimiter }]: Numbering, index: number) {
  const number = start + index;
  let label = String(number);
  if (style.endsWith('Alpha')) label = String.fromCharCode('a'.charCodeAt(0) + ((number - 1) % 26));
  if (style.endsWith('Roman')) label = 'x'.repeat(number / 10) + (ROMAN_UNITS[number % 10] ?? '');
  if (style.startsWith('Upper')) label = label.toUpperCase();
  return { TwoParens: `(${label})`, OneParen: `${label})` }[delimiter] ?? `${label}.`;
}

const isQuestionNumber = (cell = '') => /^(q\w*\.?\s*)?\d+[.)]?$/i.test(cell);
const startsAnOption = (line: string) => leadingLetter(line) === 0 || /^(\| )?\(1\)/.test(line);

/** A table that only lays questions out is read as lines. Any other stays a table. */
function tableText(rows: string[][]) {
  const hasOptions = (cells: string[]) => cells.some((cell) => cell.split('\n').some(startsAnOption));
  const holdsQuestions =
    rows
      .flat()
      .some((cell) => cell.split('\n').slice(1).some(startsAnOption) && !/^(list|column|सूची)/i.test(cell)) ||
    (rows.some(hasOptions) &&
      rows.some((cells) => isQuestionNumber(cells[0]?.split(/\s(?=\D)/)[0]) && !hasOptions(cells)));
  if (!holdsQuestions)
    return rows
      .map((cells) =>
        cells.length > 1 ? tableRow(cells.map((cell) => cell.replaceAll('\n', ' '))) : cells[0],
      )
      .join('\n');
  return rows
    .map(([first = '', ...rest]) => [/^\d+$/.test(first) ? `${first}.` : first, ...rest].join(' ').trim())
    .join('\n');
}

/** A document as the text that a person would have typed, and apart from it any tables that have a question a row. */
export function textOfDocument(document: Block[], markOfPicture: (path: string) => string) {
  const tables: Table[] = [];

  function inline(node: Inline, index: number, siblings: Inline[]): string {
    switch (node.t) {
      case 'Str':
        return node.c;
      case 'Space':
      case 'SoftBreak':
        return ' ';
      case 'LineBreak':
        return '\n';
      case 'Emph':
      case 'Strong':
      case 'SmallCaps':
      case 'Strikeout':
        return inlines(node.c);
      case 'Underline':
        // At the start of a line it only decorates a heading or a label.
        return index === 0 ? inlines(node.c) : underlined(inlines(node.c));
      case 'Superscript':
      case 'Subscript':
        return scripted(node.t, inlines(node.c));
      case 'Code':
      case 'RawInline':
        return node.c[1];
      case 'Math': {
        const tex = node.c[1]
          .replace(/\s+/g, ' ')
          .replace(/(\\? )+$/, '')
          .trim();
        if (!tex) return '';
        if (node.c[0].t === 'DisplayMath') return `\\[${tex}\\]`;
        // A dollar sign that touches a digit or another formula would not be read as a delimiter.
        const next = siblings[index + 1];
        return !next || next.t === 'Space' || (next.t === 'Str' && /^[^\d$]/.test(next.c))
          ? `$${tex}$`
          : `\\(${tex}\\)`;
      }
      case 'Image':
        return markOfPicture(node.c[2][0]);
      case 'Note':
        return ` (${blocks(node.c)})`;
      default:
        return inlines(node.c[1]);
    }
  }

  function block(node: Block): string {
    switch (node.t) {
      case 'Para':
      case 'Plain':
        return inlines(node.c);
      case 'LineBlock':
        return node.c.map(inlines).join('\n');
      case 'Header':
        return HEADING_MARK + inlines(node.c[2]);
      case 'CodeBlock':
      case 'RawBlock':
        return node.c[1];
      case 'BlockQuote':
        return blocks(node.c);
      case 'Div':
        return blocks(node.c[1]);
      case 'Figure':
        return blocks([...node.c[2], ...node.c[1][1]]);
      case 'OrderedList':
        return node.c[1].map((item, index) => `${labelOf(node.c[0], index)} ${blocks(item)}`).join('\n');
      case 'BulletList':
        return node.c
          .map(blocks)
          .map((item) => (leadingLetter(item) === undefined && !fieldOf(item) ? `• ${item}` : item))
          .join('\n');
      case 'DefinitionList':
        return node.c.map(([term, meanings]) => `${inlines(term)}\n${blocks(meanings.flat())}`).join('\n');
      case 'HorizontalRule':
        return '';
      case 'Table': {
        const [, [, caption], , [, head], bodies, [, foot]] = node.c;
        const all = [...head, ...bodies.flatMap(([, , own, body]) => [...own, ...body]), ...foot];
        const rows = all
          .map(([, cells]) => cells.map((cell) => blocks(cell[4]).trim()))
          .filter((cells) => cells.some(Boolean));
        const [headings = [], ...below] = rows;
        const isSheet = surelyHeadings(headings);
        if (isSheet)
          tables.push({
            sheet: '',
            headings,
            rows: below.map((cells, index) => ({ number: index + 2, cells })),
          });
        return [blocks(caption), isSheet ? '' : tableText(rows)].join('\n').trim();
      }
    }
  }

  const inlines = (nodes: Inline[]) => nodes.map(inline).join('');
  const blocks = (nodes: Block[]) => nodes.map(block).join('\n');
  return { text: blocks(document).normalize(), tables };
}
