import * as z from 'zod';
import { MEMBERS, type Role, STAFF } from './core/endpoint';
import { MINUTE } from './core/time';

export const MEGABYTE = 1024 * 1024;

export const FILE_URL_LIFETIME_MS = 15 * MINUTE;

export const FileKind = z.enum(['image', 'pdf', 'video', 'document']);
export type FileKind = z.infer<typeof FileKind>;

export const FilePurpose = z.enum([
  'material',
  'recording',
  'question',
  'solution',
  'paper',
  'assignment',
  'submission',
  'doubt',
  'doubtReply',
  'chat',
  'import',
  'logo',
]);
export type FilePurpose = z.infer<typeof FilePurpose>;

const image = 10 * MEGABYTE;
const book = 200 * MEGABYTE;
const video = 4096 * MEGABYTE;

/** Who may upload for each purpose, and the most bytes of each kind that it takes. */
export const UPLOAD_RULES: Record<
  FilePurpose,
  { roles: readonly Role[]; limits: Partial<Record<FileKind, number>> }
> = {
  material: { roles: STAFF, limits: { pdf: book, video } },
  recording: { roles: STAFF, limits: { video } },
  question: { roles: STAFF, limits: { image } },
  solution: { roles: STAFF, limits: { image } },
  paper: { roles: STAFF, limits: { pdf: 20 * MEGABYTE } },
  assignment: { roles: STAFF, limits: { image, pdf: book } },
  submission: { roles: ['student'], limits: { image, pdf: 10 * MEGABYTE } },
  doubt: { roles: ['student'], limits: { image } },
  doubtReply: { roles: MEMBERS, limits: { image } },
  chat: { roles: ['parent', ...STAFF], limits: { image } },
  import: { roles: STAFF, limits: { document: 30 * MEGABYTE } },
  logo: { roles: ['admin'], limits: { image } },
};

/** Undefined for a kind that the purpose does not take. While the kind is unknown, the widest limit applies. */
export function sizeLimit(purpose: FilePurpose, kind?: FileKind) {
  const { limits } = UPLOAD_RULES[purpose];
  return kind ? limits[kind] : Math.max(...Object.values(limits));
}

/** Why a file cannot serve a purpose, if it cannot. */
export function uploadProblem(purpose: FilePurpose, size: number, kind?: FileKind) {
  const limit = sizeLimit(purpose, kind);
  if (size === 0) return 'file_empty';
  if (limit === undefined) return 'file_wrong_type';
  return size > limit ? 'file_too_large' : undefined;
}

export const PHOTO_MAX_BYTES = 2 * MEGABYTE;

/** Above the 108 megapixels of the largest common phone cameras. */
export const PHOTO_MAX_INPUT_PIXELS = 120_000_000;

/** JPEG qualities to try in turn, until a photo fits. */
export const PHOTO_QUALITIES = [80, 65, 50, 30];

/** An A4 page at about 200 dots an inch, which keeps a subscript in pencil legible. */
const PHOTO_PIXELS = 4_000_000;

/** Limits the area and not the longer side, so that a long screenshot stays wide enough to read. */
export function photoSize({ width, height }: { width: number; height: number }) {
  const scale = Math.min(1, Math.sqrt(PHOTO_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

/** Without the characters that some file system refuses, or reads as a path. */
export const safeFileName = (name: string) => name.replace(/[\\/:*?"<>|]/g, '-');
