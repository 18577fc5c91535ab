import { MEGABYTE, Refusal } from '@online-classes/contract';
import { maxBy } from 'es-toolkit';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { fileTypeFromBuffer } from 'file-type';
import Papa from 'papaparse';
import { decode } from 'whatwg-encoding';

const MAX_UNPACKED_BYTES = 150 * MEGABYTE;
const SEPARATORS = [',', ';', '\t', '|'];
/** Room for a letterhead above the headings. */
const HEADER_WITHIN_ROWS = 30;

/** UTF-8, or whatever a byte-order mark says. Any other encoding is refused, since it would garble names. */
export function textOf(bytes: Uint8Array) {
  const text = decode(bytes, 'UTF-8');
  if (text.includes('\ufffd') || text.includes('\0')) throw new Refusal('file_not_utf8');
  return text.replace(/\r\n?/g, '\n').normalize();
}

/** Packs an Office file again from entries of known size, so that no library unpacks one that grows to gigabytes. */
export function boundedZip(bytes: Uint8Array) {
  let total = 0;
  function filter({ originalSize }: { originalSize: number }) {
    if ((total += originalSize) > MAX_UNPACKED_BYTES) throw new Refusal('file_unpacks_too_large');
    return true;
  }
  try {
    return Buffer.from(zipSync(unzipSync(bytes, { filter }), { level: 0 }));
  } catch (cause) {
    throw cause instanceof Refusal ? cause : new Refusal('file_damaged', { cause });
  }
}

export interface Table {
  /** Empty for a text file. */
  sheet: string;
  headings: string[];
  /** Empty rows are left out. `number` is the row's as a spreadsheet shows it. */
  rows: { number: number; cells: string[] }[];
}

/** Excel keeps 15 digits, so its 0.1 + 0.2 is 0.3. */
const asExcelShowsIt = (stored: string | number) => Number(Number(stored).toPrecision(15));

const BUILT_IN_PERCENT_FORMATS = ['9', '10'];

/** Excel stores a typed "25%" as 0.25 with a format, and the library gives only the number. */
function withPercentsAsText(workbook: Buffer) {
  const parts = unzipSync(workbook);
  const styles = strFromU8(parts['xl/styles.xml'] ?? new Uint8Array());
  const formatIdOf = (tag: string) => /numFmtId="(\d+)"/.exec(tag)?.[1];
  const own = styles.match(/<numFmt [^<>]*[0#] ?%[^<>]*>/g)?.map(formatIdOf) ?? [];
  const formats = new Set([...BUILT_IN_PERCENT_FORMATS, ...own]);
  const isPercent = (styles.split('cellXfs')[1]?.match(/<xf\b[^<>]*>/g) ?? []).map((tag) =>
    formats.has(formatIdOf(tag)),
  );
  if (!isPercent.includes(true)) return workbook;

  for (const [path, bytes] of Object.entries(parts)) {
    if (!/^xl\/worksheets\/[^/]+\.xml$/.test(path)) continue;
    const xml = strFromU8(bytes).replace(
      /<c ([^<>]*)>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]+)<\/v>/g,
      (cell, attributes: string, value: string) => {
        const untyped = attributes.replace('t="n"', '');
        const wanted = isPercent[Number(/\bs="(\d+)"/.exec(attributes)?.[1])] && !/\bt="/.test(untyped);
        return wanted ? `<c ${untyped} t="str"><v>${asExcelShowsIt(100 * Number(value))}%</v>` : cell;
      },
    );
    parts[path] = strToU8(xml);
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

async function sheetsOf(bytes: Uint8Array) {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const sheets = await readExcelFile(withPercentsAsText(boundedZip(bytes)), {
    parseNumber: asExcelShowsIt,
  }).catch((cause: unknown) => Promise.reject(new Refusal('file_not_a_table', { cause })));
  const shown = (cell: unknown) =>
    cell instanceof Date ? cell.toISOString().slice(0, 10) : String((cell as string | number | null) ?? '');
  return sheets.map(({ sheet, data }) => ({
    sheet,
    grid: data.map((row) => row.map((cell) => shown(cell).normalize())),
  }));
}

/**
 * The tables of a CSV or Excel file. `known` counts the headings in a row that the caller understands: the row
 * with the most is the header, which also settles a text file's separator. A sheet with none is left out.
 */
export async function readTables(bytes: Uint8Array, known: (cells: string[]) => number): Promise<Table[]> {
  if (bytes.length === 0) throw new Refusal('file_empty');

  function tableIn({ sheet, grid }: { sheet: string; grid: string[][] }) {
    const rows = grid
      .map((cells, index) => ({ number: index + 1, cells: cells.map((cell) => cell.trim()) }))
      .filter(({ cells }) => cells.some(Boolean));
    const header = maxBy(rows.slice(0, HEADER_WITHIN_ROWS), ({ cells }) => known(cells));
    if (!header || known(header.cells) === 0) return [];
    // A printed list repeats its headings on each page.
    const below = rows.filter(
      ({ number, cells }) => number > header.number && cells.join() !== header.cells.join(),
    );
    return [{ sheet, headings: header.cells, rows: below }];
  }

  const format = (await fileTypeFromBuffer(bytes))?.mime;
  if (format && /zip|spreadsheetml/.test(format)) return (await sheetsOf(bytes)).flatMap(tableIn);
  if (format && /^(application|image)\//.test(format)) throw new Refusal('file_not_a_table');

  const text = textOf(bytes);
  const readings = SEPARATORS.flatMap((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    return tableIn({ sheet: '', grid: data }).map((table) => ({ table, errors }));
  });
  const best = maxBy(readings, ({ table }) => known(table.headings));
  // It would swallow all the rows after it.
  if (best?.errors.some(({ code }) => code === 'MissingQuotes')) throw new Refusal('file_quote_not_closed');
  return best ? [best.table] : [];
}
