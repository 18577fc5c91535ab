import {
  PHOTO_MAX_BYTES,
  PHOTO_MAX_INPUT_PIXELS,
  PHOTO_QUALITIES,
  photoSize,
  Refusal,
} from '@online-classes/contract';
import sharp from 'sharp';
import { decodeHeic } from './heic';

const THUMBNAIL_SIDE = 320;

async function open(bytes: Buffer, type: string) {
  if (type.startsWith('image/hei')) {
    const { pixels, ...size } = await decodeHeic(bytes);
    if (!pixels) throw new Refusal('image_too_many_pixels');
    return sharp(pixels, { raw: { ...size, channels: 4 } }).resize(photoSize(size));
  }
  // Cameras write files that draw warnings and still show whole, so only errors count.
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { autoOrient: size } = await image.metadata();
  if (size.width * size.height > PHOTO_MAX_INPUT_PIXELS) throw new Refusal('image_too_many_pixels');
  return image.resize(photoSize(size));
}

async function encode(bytes: Buffer, type: string) {
  const image = (await open(bytes, type)).flatten({ background: 'white' });
  for (const quality of PHOTO_QUALITIES) {
    const photo = await image.jpeg({ quality }).toBuffer({ resolveWithObject: true });
    if (photo.info.size <= PHOTO_MAX_BYTES) return photo;
  }
  throw new Refusal('file_too_large');
}

/** Any image as an upright JPEG with no metadata, and so no location, with a thumbnail. */
export async function normalisePhoto(bytes: Buffer, type: string) {
  const { data, info } = await encode(bytes, type).catch((cause: unknown) => {
    throw cause instanceof Refusal ? cause : new Refusal('file_damaged', { cause });
  });
  const thumbnail = await sharp(data)
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 70 })
    .toBuffer();
  return { content: data, thumbnail, width: info.width, height: info.height };
}
