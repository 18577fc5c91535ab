import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import { chunk, memoize } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { layOutText, type TextStyle } from '../fees/pdfText';

interface Slip {
  name: string;
  caption: string;
  code: string;
  expiresAt: string;
}

const A4 = { width: 595.28, height: 841.89 };
const [COLUMNS, ROWS, MARGIN] = [2, 4, 18];
const dayOf = new Intl.DateTimeFormat('en-IN', { dateStyle: 'medium', timeZone: 'Asia/Kolkata' });

/** Eight to an A4 page, to be cut apart. */
export async function drawSlips(institute: string, slips: Slip[], webAddress = '') {
  const pdf = new PDFDocument({ size: [A4.width, A4.height], autoFirstPage: false });
  const content = buffer(pdf);
  const [width, height] = [A4.width / COLUMNS, A4.height / ROWS];
  const line = (text: string, style: TextStyle) => layOutText(pdf, text, width - 2 * MARGIN, style);

  const heading = line(institute, { size: 9, color: '#AD0F60', bold: true });
  const instructions = memoize((expiresAt: string) => [
    line(
      `Open the institute’s app, sign in with Google and choose “I have a one-time code”. Use it by ${dayOf.format(new Date(expiresAt))}.`,
      { size: 8.5 },
    ),
    line('संस्थान का ऐप खोलें, Google से साइन इन करें और “मेरे पास वन-टाइम कोड है” चुनें।', { size: 8.5 }),
    line(webAddress, { size: 9, bold: true }),
  ]);

  for (const page of chunk(slips, COLUMNS * ROWS)) {
    pdf.addPage();
    for (const [index, { name, caption, code, expiresAt }] of page.entries()) {
      const [x, y] = [(index % COLUMNS) * width, Math.floor(index / COLUMNS) * height];
      const lines = [
        heading,
        line(name, { size: 13, bold: true }),
        line(caption, { size: 9 }),
        line(code, { size: 24, bold: true }),
        ...instructions(expiresAt),
      ];
      pdf.rect(x, y, width, height).dash(3, {}).stroke('#C9D4DB');
      lines.reduce((top, draw) => draw(x + MARGIN, top), y + MARGIN);
      // Thousands of slips must not hold up a running test.
      await breathe();
    }
  }
  pdf.end();
  return content;
}
