import { buffer } from 'node:stream/consumers';
import { type InstituteDetails, type PaymentMethod, rupees, STATES } from '@online-classes/contract';
import PDFDocument from 'pdfkit';
import { drawText, type TextStyle } from './pdfText';
import { gstIn } from './rules';
import { METHOD_NAMES } from './strings';

export interface Receipt {
  number: string;
  issuer: InstituteDetails;
  recipient: { name: string; address: string; stateCode: string };
  title: string;
  creditMinor: number;
  method: PaymentMethod;
  reference: string;
  recordedAt: string;
  reversed: boolean;
}

type Line = [text: string | false, style: TextStyle];

const [LEFT, WIDTH] = [48, 499];
const COACHING_SAC = '999293';
/** These have no legislature, so their half of the tax is UTGST. */
const UNION_TERRITORIES = ['04', '26', '31', '35', '38'];

const TITLE = { size: 17, bold: true };
const STRONG = { size: 12, bold: true };
const BODY = { size: 10.5 };
const MUTED = { size: 10, color: '#585B72' };

const dayOf = new Intl.DateTimeFormat('en-IN', { dateStyle: 'long', timeZone: 'Asia/Kolkata' });
const stateOf = (code: string) => `${STATES[code] ?? ''} (${code})`;

export function drawReceipt(
  { number, issuer, recipient, title, creditMinor, method, reference, recordedAt, reversed }: Receipt,
  logo?: Buffer,
) {
  const pdf = new PDFDocument({
    size: 'A4',
    info: { Title: `Receipt ${number}`, CreationDate: new Date(recordedAt) },
  });
  const gst = issuer.gstin !== '' && gstIn(creditMinor, issuer.stateCode === recipient.stateCode);
  let y = 48;

  function row(left: Line[], right: Line[] = []) {
    const column = (lines: Line[], x: number, width: number, alignRight: boolean) =>
      lines.reduce(
        (top, [text, style]) => drawText(pdf, text || '', { x, y: top, width }, { ...style, alignRight }),
        y,
      );
    y = Math.max(column(left, LEFT, 300, false), column(right, LEFT + 310, WIDTH - 310, true)) + 4;
  }
  function rule() {
    pdf.rect(LEFT, y + 8, WIDTH, 0.7).fill('#C9D4DB');
    y += 20;
  }

  pdf.rect(0, 0, pdf.page.width, 10).fill('#C0126B');
  if (logo) {
    pdf.image(logo, LEFT, y, { fit: [160, 48] });
    y += 56;
  }
  row(
    [
      [issuer.name, TITLE],
      [issuer.address.replace(/,?\s*\n\s*/g, ', '), MUTED],
      [issuer.contact, MUTED],
      [gst && `GSTIN ${issuer.gstin} · ${stateOf(issuer.stateCode)}`, BODY],
    ],
    [
      [gst ? 'Tax invoice and receipt' : 'Fee receipt', { ...STRONG, color: '#AD0F60' }],
      [number, STRONG],
      [dayOf.format(new Date(recordedAt)), BODY],
    ],
  );
  rule();
  if (reversed) row([['REVERSED. This receipt is no longer valid.', { ...STRONG, color: '#B3231B' }]]);
  row(
    [
      ['Received from', MUTED],
      [recipient.name, STRONG],
      [recipient.address.replace(/,?\s*\n\s*/g, ', '), BODY],
      [gst && `Place of supply: ${stateOf(recipient.stateCode)}`, BODY],
    ],
    [
      ['Paid by', MUTED],
      [METHOD_NAMES[method], STRONG],
      [reference, BODY],
    ],
  );
  rule();
  row(
    [
      [title, BODY],
      [gst && `Commercial training and coaching services, SAC ${COACHING_SAC}`, MUTED],
    ],
    [
      [rupees(gst ? gst.taxableMinor : creditMinor), BODY],
      [gst && 'Taxable value', MUTED],
    ],
  );
  for (const { name, percent, amountMinor } of gst ? gst.taxes : []) {
    const tax = name === 'SGST' && UNION_TERRITORIES.includes(issuer.stateCode) ? 'UTGST' : name;
    row([[`${tax} ${percent}%`, BODY]], [[rupees(amountMinor), BODY]]);
  }
  rule();
  row([['Total received', TITLE]], [[rupees(creditMinor), TITLE]]);
  rule();
  row([
    [gst && 'Tax payable on reverse charge: No', MUTED],
    [method === 'cheque' && 'Valid once the cheque has cleared.', MUTED],
    ['Issued electronically.', MUTED],
  ]);

  pdf.end();
  return buffer(pdf);
}
