import { MEGABYTE, Refusal } from '@online-classes/contract';
import { strFromU8, strToU8, type Unzipped, zipSync } from 'fflate';
import { type Drafts, LOSS_MARKS, pictureMark, warning } from './draft';
import type { Block } from './pandocTree';
import { readProse } from './prose';
import { readSheets } from './sheet';
import { textOfDocument } from './wordText';

/** About 2,000 questions that are full of equations. */
const MAX_XML_BYTES = 20 * MEGABYTE;
const SHOWN_FORMATS = /\.(png|jpe?g|gif|webp)$/i;
/** These draw Hindi over Latin letters, so the text itself is nonsense. */
const LEGACY_FONT = /w:ascii="((?:Kruti ?Dev|DevLys|Chanakya|Walkman|Shusha|Shree-?Dev)[^"]*)"/i;

export const mainPartOf = (parts: Unzipped) =>
  Object.keys(parts).find((path) => /^word\/document\d*\.xml$/.test(path));

/** pandoc passes over these without a word, so each first gets a mark in the text where it stands. */
function withLossesMarked(xml: string) {
  const inRun = (mark: string) => `</w:r><w:r><w:t>${mark}</w:t></w:r><w:r>`;
  const { mathtype_object: equation, object_left_out: other } = LOSS_MARKS;
  return xml
    .replace(/<w:object[ >].*?<\/w:object>/gs, (object) =>
      inRun(/ProgID="(Equation|MathType)/i.test(object) ? equation : other),
    )
    .replace(
      /<w:fldChar [^>]*"begin"[^>]*>(?=(?:(?!<w:fldChar).){0,800}<w:instrText[^>]*>\s*EQ\b)/gis,
      (field) => inRun(equation) + field,
    )
    .replace(/<(mc:AlternateContent|w:drawing|w:pict)[ >].*?<\/\1>(?=\s*<\/w:r>)/gs, (drawing) =>
      /<(wps:wsp|c:chart|dgm:relIds|v:(line|oval|group|textbox))\b/.test(drawing)
        ? inRun(other) + drawing
        : drawing,
    );
}

async function documentOf(parts: Unzipped) {
  const { convert } = await import('pandoc-wasm');
  // Pictures stay out of pandoc's memory. It needs only their names.
  const light = Object.entries(parts).map(
    ([path, bytes]) => [path, /\.(xml|rels)$/.test(path) ? bytes : bytes.slice(0, 1)] as const,
  );
  const files = { 'paper.docx': new Blob([Buffer.from(zipSync(Object.fromEntries(light), { level: 0 }))]) };
  const { stdout, stderr } = await convert(
    { from: 'docx', to: 'json', 'input-files': Object.keys(files) },
    null,
    files,
  ).catch((cause: unknown) => Promise.reject(new Refusal('paper_too_long', { cause })));
  if (!stdout) throw new Refusal('file_damaged', { cause: stderr });
  return (JSON.parse(stdout) as { blocks: Block[] }).blocks;
}

export async function readWord(
  parts: Unzipped,
  mainPart: string,
): Promise<Drafts & { pictures: Uint8Array[] }> {
  const main = parts[mainPart] ?? new Uint8Array();
  if (main.length > MAX_XML_BYTES) throw new Refusal('paper_too_long');
  const xml = strFromU8(main);

  const pictures: Uint8Array[] = [];
  function markOfPicture(path: string) {
    const bytes = parts[`word/${path}`] ?? parts[path.replace(/^\//, '')];
    if (!bytes || !SHOWN_FORMATS.test(path)) return LOSS_MARKS.picture_left_out;
    return pictureMark(pictures.includes(bytes) ? pictures.indexOf(bytes) : pictures.push(bytes) - 1);
  }
  const document = await documentOf({ ...parts, [mainPart]: strToU8(withLossesMarked(xml)) });
  const { text, tables } = textOfDocument(document, markOfPicture);
  const [prose, sheets] = [readProse(text), readSheets(tables)];
  const font = LEGACY_FONT.exec(xml)?.[1];
  return {
    pictures,
    drafts: [...prose.drafts, ...sheets.drafts],
    warnings: [...(font ? [warning('legacy_font', font)] : []), ...prose.warnings, ...sheets.warnings],
  };
}
