import {
  type FileKind,
  type FilePurpose,
  PDF_END,
  PHOTO_MAX_BYTES,
  PHOTO_MAX_INPUT_PIXELS,
  PHOTO_QUALITIES,
  photoSize,
  Refusal,
  UPLOAD_RULES,
  uploadProblem,
} from '@online-classes/contract';
import type { FileCapabilities, LocalFile, Photos } from '../../fileCapabilities';

/** The device's guess, good enough to refuse early. The server goes by the bytes. */
export function guessKind({ type, name }: Pick<LocalFile, 'type' | 'name'>): FileKind | undefined {
  if (type.startsWith('image/') || /\.hei[cf]$/i.test(name)) return 'image';
  if (type.startsWith('video/')) return 'video';
  return type === 'application/pdf' ? 'pdf' : undefined;
}

const PLAYABLE = /^video\/(mp4|webm|quicktime|x-m4v)$/;
const UNKNOWN_TYPES = ['', 'application/octet-stream'];

async function compress(photos: Photos, photo: LocalFile): Promise<LocalFile> {
  const pixels = await photos.measure(photo);
  if (!pixels) return photo;
  if (pixels.width * pixels.height > PHOTO_MAX_INPUT_PIXELS) throw new Refusal('image_too_many_pixels');
  for (const quality of PHOTO_QUALITIES) {
    const jpeg = await photos.toJpeg(photo, photoSize(pixels), quality);
    if (jpeg.size <= PHOTO_MAX_BYTES) return { ...jpeg, name: photo.name, type: 'image/jpeg' };
  }
  throw new Refusal('file_too_large');
}

/** Makes a picked file ready to upload, or throws the refusal that the server would give after the upload. */
export async function prepare(
  { photos, transfers }: FileCapabilities,
  purpose: FilePurpose,
  picked: LocalFile,
) {
  let kind = guessKind(picked);
  if (picked.size === 0) throw new Refusal('file_empty');
  if (kind ? kind === 'video' && !PLAYABLE.test(picked.type) : !UNKNOWN_TYPES.includes(picked.type))
    throw new Refusal('file_wrong_type');
  if (kind === 'pdf' && !(await transfers.readTail(picked, PDF_END.withinBytes)).includes(PDF_END.marker)) {
    if (!UPLOAD_RULES[purpose].limits.image) throw new Refusal('file_damaged');
    // Students who are asked for a PDF do rename a photo.
    kind = 'image';
  }

  const file =
    kind === 'image' && UPLOAD_RULES[purpose].limits.image
      ? await compress(photos, picked).catch((cause: unknown) => {
          throw cause instanceof Refusal ? cause : new Refusal('file_damaged', { cause });
        })
      : picked;
  const problem = uploadProblem(purpose, file.size, kind);
  if (problem) throw new Refusal(problem);
  return file;
}
