import * as z from 'zod';
import { feature, MEMBERS } from './core/endpoint';
import { ById, Done, Id, Instant, ShortName } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { HOUR, plus } from './core/time';
import { SignedFile } from './files';

export const MAX_DOUBT_PHOTOS = 3;

/** A doubt that has been waiting since before this moment is overdue. */
export const doubtsOverdueBefore = (now: string) => plus(now, -24 * HOUR);

export const DoubtState = z.enum(['open', 'answered', 'closed']);
export type DoubtState = z.infer<typeof DoubtState>;

export const DoubtText = z.object({ text: z.string().trim().max(5000) });
export const DoubtDetails = DoubtText.extend({ batchId: Id, subject: ShortName });
export type DoubtDetails = z.infer<typeof DoubtDetails>;

const PhotoIds = z.array(Id).max(MAX_DOUBT_PHOTOS);

export const Doubt = DoubtDetails.extend({
  id: Id,
  studentName: z.string(),
  batchName: z.string(),
  state: DoubtState,
  createdAt: Instant,
  /** When it was asked or reopened. Null unless it is open. */
  waitingSince: Instant.nullable(),
  files: z.array(SignedFile),
});
export type Doubt = z.infer<typeof Doubt>;

const DoubtReply = DoubtText.extend({
  id: Id,
  authorName: z.string(),
  byStudent: z.boolean(),
  createdAt: Instant,
  files: z.array(SignedFile),
});

const DoubtFilter = z.object({
  show: z.enum([...DoubtState.options, 'overdue', 'all']),
  batchId: Id.optional(),
  subject: ShortName.optional(),
});

export const doubts = feature('doubts', {
  list: {
    summary: 'Doubts: those that wait, oldest first; any others, latest activity first',
    method: 'GET',
    path: '/doubts',
    roles: MEMBERS,
    query: PageQuery.extend(DoubtFilter.shape),
    reply: pageOf(Doubt),
  },
  get: {
    summary: 'One doubt',
    method: 'GET',
    path: '/doubts/:id',
    roles: MEMBERS,
    params: ById,
    reply: Doubt,
  },
  ask: {
    summary: 'Ask a doubt, with at least one photo',
    method: 'PUT',
    path: '/doubts/:id',
    roles: ['student'],
    params: ById,
    body: DoubtDetails.extend({ fileIds: PhotoIds.min(1) }),
    reply: Done,
  },
  replies: {
    summary: 'A doubt’s thread, oldest first',
    method: 'GET',
    path: '/doubts/:id/replies',
    roles: MEMBERS,
    params: ById,
    query: PageQuery,
    reply: pageOf(DoubtReply),
  },
  reply: {
    summary: 'Add to the thread: a teacher’s reply answers the doubt, and the student’s reopens it',
    method: 'POST',
    path: '/doubts/:id/replies',
    roles: MEMBERS,
    params: ById,
    body: DoubtText.extend({ id: Id, fileIds: PhotoIds }).refine(
      ({ text, fileIds }) => text !== '' || fileIds.length > 0,
      'required',
    ),
    reply: Done,
  },
  close: {
    summary: 'Close a doubt; staff can close only one that is answered',
    method: 'POST',
    path: '/doubts/:id/close',
    roles: MEMBERS,
    params: ById,
    reply: Done,
  },
});
