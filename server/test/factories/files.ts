import { randomUUID } from 'node:crypto';
import { files } from '@online-classes/contract';
import sharp from 'sharp';

export const aPhoto = (width = 60, height = 80) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

export const A_PDF = Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n');

export function mp4Box(name, content, length = content.length) {
  const header = Buffer.from(`....${name}`);
  header.writeUInt32BE(length + 8);
  return Buffer.concat([header, content]);
}

/** It has an MP4's structure, and nothing to play. */
export const AN_MP4 = Buffer.concat([
  mp4Box('ftyp', Buffer.from('isom\0\0\0\0isom')),
  mp4Box('moov', Buffer.alloc(100)),
  mp4Box('mdat', Buffer.alloc(1000)),
]);

const UNPACKED_SIZE_AT = 24;

/** A copy of a ZIP file whose last entry claims to unpack to that many bytes. */
export function claimingSize(zip, bytes) {
  const copy = Buffer.from(zip);
  copy.writeUInt32LE(bytes, copy.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_AT);
  return copy;
}

/** Requests a signed URL, with no session. */
export const transfer = (institute, url, request) => fetch(new URL(url, institute.url), request);

export const put = (institute, { url, headers }, body) =>
  transfer(institute, url, { method: 'PUT', headers, body });

export async function startUpload(person, purpose, size, name = 'Page', id = randomUUID()) {
  const { target } = await person.call(files.startUpload, { params: { id }, body: { purpose, name, size } });
  return { id, target, finish: () => person.call(files.finishUpload, { params: { id } }) };
}

/** A finished upload, ready to attach. It is a photo unless `bytes` are given. */
export async function aFile(institute, person, purpose, { bytes, name, id } = {}) {
  const content = bytes ?? (await aPhoto());
  const { target, finish } = await startUpload(person, purpose, content.length, name, id);
  await put(institute, target, content);
  return finish();
}
