import * as z from 'zod';
import { feature, type Role, STAFF } from './core/endpoint';
import { ById, Done, Id, Instant, Person, Search } from './core/fields';
import { pageOf, PageQuery } from './core/paging';
import { SignedFile } from './files';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_MESSAGE_PHOTOS = 5;

const NewMessage = z
  .object({
    id: Id,
    text: z.string().trim().max(MAX_MESSAGE_LENGTH),
    fileIds: z.array(Id).max(MAX_MESSAGE_PHOTOS),
  })
  .refine(({ text, fileIds }) => text !== '' || fileIds.length > 0, { path: ['text'] });

export const Message = z.object({
  id: Id,
  /** Its place in the thread, from 1 and without gaps. */
  number: z.int(),
  senderId: Id,
  text: z.string(),
  files: z.array(SignedFile),
  sentAt: Instant,
  readAt: Instant.nullable(),
});
export type Message = z.infer<typeof Message>;

export const Thread = z.object({
  id: Id,
  /** The teacher to a parent, and the parent to a teacher. */
  other: Person,
  student: Person,
  lastMessage: Message.pick({ senderId: true, text: true, sentAt: true }).nullable(),
  unread: z.int(),
  /** The other person has read one's messages up to this number. */
  readUpTo: z.int(),
  /** False once the link has ended, or the teacher no longer teaches the child. */
  writable: z.boolean(),
});
export type Thread = z.infer<typeof Thread>;

export const ChatContact = Person.extend({
  /** The student's batches that the teacher teaches. */
  batchNames: z.array(z.string()),
  /** What the teacher has taken classes in there. */
  subjects: z.array(z.string()),
  threadId: Id.nullable(),
});
export type ChatContact = z.infer<typeof ChatContact>;

/** An admin takes part only as the teacher of a batch. */
export const CHAT_ROLES: readonly Role[] = ['parent', ...STAFF];

export const chat = feature('chat', {
  contacts: {
    summary: 'Whom one can write to about a student: a parent gets the teachers, and a teacher the parents',
    method: 'GET',
    path: '/students/:id/contacts',
    roles: CHAT_ROLES,
    params: ById,
    query: PageQuery,
    reply: pageOf(ChatContact),
  },
  open: {
    summary: 'The one thread with a contact about a student, made if need be',
    method: 'POST',
    path: '/threads',
    roles: CHAT_ROLES,
    body: z.object({ studentId: Id, contactId: Id }),
    reply: ById,
  },
  threads: {
    summary: 'One’s threads that have messages, the latest first',
    method: 'GET',
    path: '/threads',
    roles: CHAT_ROLES,
    query: PageQuery.extend({ search: Search, show: z.enum(['all', 'unread']).default('all') }),
    reply: pageOf(Thread),
  },
  unread: {
    summary: 'How many messages are unread, in all of one’s threads',
    method: 'GET',
    path: '/me/unread-messages',
    roles: CHAT_ROLES,
    reply: z.object({ count: z.int() }),
  },
  thread: {
    summary: 'One thread',
    method: 'GET',
    path: '/threads/:id',
    roles: CHAT_ROLES,
    params: ById,
    reply: Thread,
  },
  messages: {
    summary: 'A thread’s messages, newest first',
    method: 'GET',
    path: '/threads/:id/messages',
    roles: CHAT_ROLES,
    params: ById,
    query: PageQuery,
    reply: pageOf(Message),
  },
  send: {
    summary: 'Send a message',
    method: 'POST',
    path: '/threads/:id/messages',
    roles: CHAT_ROLES,
    params: ById,
    body: NewMessage,
    reply: Done,
  },
  markRead: {
    summary: 'Mark the other person’s messages as read, up to the last one that was shown',
    method: 'POST',
    path: '/threads/:id/read',
    roles: CHAT_ROLES,
    params: ById,
    body: z.object({ upTo: z.int32().min(1) }),
    reply: Done,
  },
});
