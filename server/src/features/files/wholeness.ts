import { PDF_END } from '@online-classes/contract';

/** Reads up to `length` bytes of a file. */
export type ReadAt = (start: number, length: number) => Promise<Buffer>;

export async function isWholePdf(readAt: ReadAt, size: number) {
  const tail = await readAt(Math.max(0, size - PDF_END.withinBytes), PDF_END.withinBytes);
  return tail.includes(PDF_END.marker);
}

/** A file with more boxes than this is in fragments, each of which plays without those after it. */
const MP4_BOXES_TO_WALK = 32;

/** An MP4 is a row of boxes, each starting with its length. The `moov` box is the index that a player needs. */
export async function isWholeMp4(readAt: ReadAt, size: number) {
  const seen: string[] = [];
  for (let offset = 0; offset + 16 <= size && seen.length < MP4_BOXES_TO_WALK;) {
    const header = await readAt(offset, 16);
    const [stated, name] = [header.readUInt32BE(), header.toString('latin1', 4, 8)];
    // 1 means that a longer length follows, and 0 means "to the end of the file".
    offset += stated === 1 ? Number(header.readBigUInt64BE(8)) : stated || size - offset;
    // Some phones add notes of their own after the last box.
    if (offset > size && (name === 'moov' || name === 'mdat')) return false;
    seen.push(name);
  }
  return seen.includes('moov') && seen.includes('mdat');
}

/** The id of the one element that holds a whole WebM, and the mark of an eight-byte length. */
const WEBM_SEGMENT = Buffer.from('1853806701', 'hex');
const WEBM_UNKNOWN_LENGTH = 2n ** 56n - 1n;

/** A recorder that streams states no length, and what it wrote plays as far as it goes. */
export async function isWholeWebm(readAt: ReadAt, size: number) {
  const head = await readAt(0, 256);
  const segment = head.indexOf(WEBM_SEGMENT);
  if (segment < 0) return true;
  const contentStart = segment + 12;
  if (contentStart > head.length) return false;
  const length = head.readBigUInt64BE(segment + 4) & WEBM_UNKNOWN_LENGTH;
  return length === WEBM_UNKNOWN_LENGTH || contentStart + Number(length) <= size;
}
