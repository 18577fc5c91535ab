import * as z from 'zod';
import { feature, MEMBERS, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Search, Title } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { FileFacts } from './files';

export const StudyCourse = z.object({ id: Id, title: z.string() });
export type StudyCourse = z.infer<typeof StudyCourse>;

export const ChapterDetails = z.object({ courseId: Id, title: Title });

export const Chapter = ChapterDetails.extend({
  id: Id,
  courseTitle: z.string(),
  materialCount: z.int(),
  newCount: z.int(),
});
export type Chapter = z.infer<typeof Chapter>;

/** People leave the scheme out, as in `youtu.be/abc`. Any scheme but the web's could run code. */
export const WebAddress = z
  .string()
  .trim()
  .max(2000)
  .overwrite((typed) =>
    /^[a-z]+:/i.test(typed) ? typed.replace(/^\w+/, (scheme) => scheme.toLowerCase()) : `https://${typed}`,
  )
  .refine((address) => /^https?:\/\/[^\s/.]+\.\S+$/.test(address), 'link_invalid');

export const MaterialDetails = z.object({
  chapterId: Id,
  title: Title,
  content: z.union([z.object({ fileId: Id }), z.object({ url: WebAddress })]),
  /** False for all but the first of several files, so that one upload is one notification. */
  announce: z.boolean().default(true),
});

export const Material = z.object({
  id: Id,
  chapterId: Id,
  chapterTitle: z.string(),
  title: z.string(),
  /** It has a file or a URL, and never both. */
  file: FileFacts.nullable(),
  url: z.string().nullable(),
  updatedAt: Instant,
  /** This student has not opened it since it was added or replaced. */
  isNew: z.boolean(),
});
export type Material = z.infer<typeof Material>;

/** Counted from 0. */
const Move = z.object({ to: z.int().min(0) });

export const study = feature('study', {
  courses: {
    summary: 'The courses of one’s batches',
    method: 'GET',
    path: '/study/courses',
    roles: MEMBERS,
    query: PageQuery,
    reply: pageOf(StudyCourse),
  },
  chapters: {
    summary: 'A course’s chapters, in order',
    method: 'GET',
    path: '/courses/:id/chapters',
    roles: MEMBERS,
    params: ById,
    query: PageQuery,
    reply: pageOf(Chapter),
  },
  chapter: {
    summary: 'One chapter',
    method: 'GET',
    path: '/chapters/:id',
    roles: MEMBERS,
    params: ById,
    reply: Chapter,
  },
  saveChapter: {
    summary: 'Add or rename a chapter',
    method: 'PUT',
    path: '/chapters/:id',
    roles: STAFF,
    params: ById,
    body: ChapterDetails,
    reply: Done,
  },
  moveChapter: {
    summary: 'Move a chapter to another place in its course',
    method: 'POST',
    path: '/chapters/:id/move',
    roles: STAFF,
    params: ById,
    body: Move,
    reply: Done,
  },
  removeChapter: {
    summary: 'Remove a chapter with all its material',
    method: 'DELETE',
    path: '/chapters/:id',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  materials: {
    summary: 'A chapter’s material, in order',
    method: 'GET',
    path: '/chapters/:id/materials',
    roles: MEMBERS,
    params: ById,
    query: PageQuery,
    reply: pageOf(Material),
  },
  latest: {
    summary: 'The material of all one’s courses, newest first, narrowed by its title or its chapter’s',
    method: 'GET',
    path: '/materials',
    roles: MEMBERS,
    query: PageQuery.extend({ search: Search }),
    reply: pageOf(Material),
  },
  copyCourse: {
    summary: 'Copy another course’s chapters and material into this one',
    method: 'POST',
    path: '/courses/:id/copy',
    roles: ['admin'],
    params: ById,
    body: z.object({ fromCourseId: Id }),
    reply: z.object({ copied: z.int() }),
  },
  saveMaterial: {
    summary: 'Add, rename or replace an item of material, or move it to another chapter',
    method: 'PUT',
    path: '/materials/:id',
    roles: STAFF,
    params: ById,
    body: MaterialDetails,
    reply: Done,
  },
  moveMaterial: {
    summary: 'Move an item to another place in its chapter',
    method: 'POST',
    path: '/materials/:id/move',
    roles: STAFF,
    params: ById,
    body: Move,
    reply: Done,
  },
  removeMaterial: {
    summary: 'Remove an item of material',
    method: 'DELETE',
    path: '/materials/:id',
    roles: STAFF,
    params: ById,
    reply: Done,
  },
  markViewed: {
    summary: 'Clear an item’s New badge',
    method: 'POST',
    path: '/materials/:id/viewed',
    roles: ['student'],
    params: ById,
    reply: Done,
  },
});
