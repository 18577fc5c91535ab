import type { Cell } from 'write-excel-file/node';
import type { Context } from './context';
import { offerDownload } from './downloads';

type CellValue = string | number | null | { paise: number } | { day: string };

export interface SheetColumn<Row> {
  title: string;
  /** A string is always stored as text, so no cell can run as a formula. */
  cell: (row: Row) => CellValue;
}

function cellOf(value: CellValue): Cell {
  if (value === null || typeof value !== 'object') return value;
  return 'paise' in value
    ? { value: value.paise / 100, format: '#,##0.00' }
    : { value: new Date(value.day), format: 'd mmm yyyy' };
}

const WIDTH = { least: 14, most: 50 };

export function sheet<Row>(name: string, rows: Row[], columns: SheetColumn<Row>[]) {
  const cells = rows.map((row) => columns.map(({ cell }) => cellOf(cell(row))));
  const longestIn = (index: number) =>
    cells.reduce(
      (longest, { [index]: cell }) => Math.max(longest, typeof cell === 'string' ? cell.length : 0),
      0,
    );
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: columns.map(({ title }, index) => ({
      width: Math.min(WIDTH.most, Math.max(WIDTH.least, title.length, longestIn(index)) + 2),
    })),
    data: [columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' })), ...cells],
  };
}

export async function offerWorkbook(ctx: Context, name: string, sheets: ReturnType<typeof sheet>[]) {
  const { default: writeExcelFile } = await import('write-excel-file/node');
  const type = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
  return offerDownload(ctx, `${name}.xlsx`, type, await writeExcelFile(sheets).toBuffer());
}
