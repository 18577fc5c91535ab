import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';

/** A page of a ruled notebook, as a photo. */
export function notebookPage(lines: string[]) {
  const rows = Array.from({ length: Math.max(6, lines.length + 2) }, (_, row) => 110 + row * 70);
  const ruled = rows.map(
    (y, row) => `<path d="M0 ${y}H900" stroke="#A9C7E8" stroke-width="2"/>
      <text x="130" y="${y - 10}" font-family="serif" font-style="italic" font-size="38" fill="#1B2F8A">${lines[row] ?? ''}</text>`,
  );
  const page = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="${90 + rows.length * 70}">
    <rect width="100%" height="100%" fill="#FCFAF2"/><path d="M105 0V2000" stroke="#E89AA5" stroke-width="3"/>${ruled.join('')}</svg>`;
  return sharp(Buffer.from(page)).jpeg().toBuffer();
}

/** A PDF with a page for each heading. */
export async function handout(pages: Record<string, string[]>) {
  const pdf = await PDFDocument.create();
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [heading, lines] of Object.entries(pages)) {
    const page = pdf.addPage();
    page.drawText(heading, { x: 56, y: 760, size: 30, font: bold, color: rgb(0.75, 0.07, 0.42) });
    page.drawText(lines.join('\n'), { x: 56, y: 700, size: 20, lineHeight: 36, maxWidth: 480 });
    page.drawText('Demo material', { x: 56, y: 48, size: 11 });
  }
  return Buffer.from(await pdf.save());
}
