import * as z from 'zod';
import { feature, Role } from './core/endpoint';
import { ById, Done, Id, Instant } from './core/fields';
import { FileKind, FilePurpose } from './fileRules';

/** A whole PDF has this marker near its end. Readers allow some junk after it, and download scripts do add it. */
export const PDF_END = { marker: '%%EOF', withinBytes: 8192 };

export const FileFacts = z.object({
  id: Id,
  name: z.string(),
  kind: FileKind,
  /** The media type, as read from the bytes. */
  type: z.string(),
  size: z.int(),
  /** In pixels, for an image. */
  width: z.int().nullable(),
  height: z.int().nullable(),
});
export type FileFacts = z.infer<typeof FileFacts>;

/** A URL that starts with `/` is on our own server. None needs a session. */
export const SignedFile = FileFacts.extend({
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
  expiresAt: Instant,
});
export type SignedFile = z.infer<typeof SignedFile>;

export const UploadTarget = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });
export type UploadTarget = z.infer<typeof UploadTarget>;

export const PlaybackPosition = z.object({ seconds: z.int32().min(0), at: Instant });
export type PlaybackPosition = z.infer<typeof PlaybackPosition>;

export const files = feature('files', {
  startUpload: {
    summary: 'Get a URL to PUT a file’s bytes to, or null if the file is already here',
    method: 'PUT',
    path: '/files/:id',
    roles: Role.options,
    params: ById,
    body: z.object({ purpose: FilePurpose, name: z.string().trim().min(1).max(255), size: z.int().min(0) }),
    reply: z.object({ target: UploadTarget.nullable() }),
  },
  finishUpload: {
    summary: 'Check the bytes that arrived, after which the file can be attached and cannot change',
    method: 'POST',
    path: '/files/:id/finish',
    roles: Role.options,
    params: ById,
    reply: SignedFile,
  },
  get: {
    summary: 'Fresh URLs for a file that is attached to something one can see',
    method: 'GET',
    path: '/files/:id',
    roles: Role.options,
    params: ById,
    reply: SignedFile,
  },
  position: {
    summary: 'Where one last was in a video',
    method: 'GET',
    path: '/files/:id/position',
    roles: Role.options,
    params: ById,
    reply: z.object({ position: PlaybackPosition.nullable() }),
  },
  savePosition: {
    summary: 'Record where one is in a video; the latest by `at` wins',
    method: 'PUT',
    path: '/files/:id/position',
    roles: Role.options,
    params: ById,
    body: PlaybackPosition,
    reply: Done,
  },
});
