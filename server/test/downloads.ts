import readExcelFile from 'read-excel-file/node';
import { extractText } from 'unpdf';
import { transfer } from './factories/files';

/** What is served at a reply's signed URL. */
export const bytesOf = async (institute, { url }, request) =>
  Buffer.from(await (await transfer(institute, url, request)).arrayBuffer());

export const pdfTextOf = async (institute, file) =>
  (await extractText(new Uint8Array(await bytesOf(institute, file)))).text.join();

/** The rows below the headings, for each sheet of a workbook. */
export const sheetsOf = async (institute, file) =>
  (await readExcelFile(await bytesOf(institute, file))).map(({ data }) => data.slice(1));
