import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { drawText, type TextStyle } from '../fees/pdfText';

export interface Slip {
  name: string;
  caption: string;
  code: string;
  expiresAt: string;
}

const [COLUMNS, ROWS, MARGIN] = [2, 4, 18];
const dayOf = new Intl.DateTimeFormat('en-IN', { dateStyle: 'medium', timeZone: 'Asia/Kolkata' });

/** Eight to an A4 page, to be cut apart. */
export async function drawSlips(institute: string, slips: Slip[], webAddress = '') {
  const pdf = new PDFDocument({ size: 'A4', autoFirstPage: false });
  for (const page of chunk(slips, COLUMNS * ROWS)) {
    pdf.addPage();
    const [width, height] = [pdf.page.width / COLUMNS, pdf.page.height / ROWS];
    page.forEach(({ name, caption, code, expiresAt }, index) => {
      const [x, y] = [(index % COLUMNS) * width, Math.floor(index / COLUMNS) * height];
      const lines: [string, TextStyle][] = [
        [institute, { size: 9, color: '#AD0F60', bold: true }],
        [name, { size: 13, bold: true }],
        [caption, { size: 9 }],
        [code, { size: 24, bold: true }],
        [
          `Open the institute’s app, sign in with Google and choose “I have a one-time code”. Use it by ${dayOf.format(new Date(expiresAt))}.`,
          { size: 8.5 },
        ],
        ['संस्थान का ऐप खोलें, Google से साइन इन करें और “मेरे पास वन-टाइम कोड है” चुनें।', { size: 8.5 }],
        [webAddress, { size: 9, bold: true }],
      ];
      pdf.rect(x, y, width, height).dash(3, {}).stroke('#C9D4DB');
      lines.reduce(
        (top, [text, style]) =>
          drawText(pdf, text, { x: x + MARGIN, y: top, width: width - 2 * MARGIN }, style),
        y + MARGIN,
      );
    });
    // Hundreds of pages must not hold up a running test.
    await breathe();
  }
  pdf.end();
  return buffer(pdf);
}
