import * as z from 'zod';
import { feature } from './core/endpoint';
import { Download, Id } from './core/fields';

export const MAX_ROSTER_ROWS = 25_000;

/** Why a row is left out. */
export const RosterRefusal = z.enum([
  'name_missing',
  'too_long',
  'phone_invalid',
  'phone_rounded',
  'email_invalid',
  'amount_invalid',
  'several_amounts',
  'extra_cells',
  'total_row',
  'repeated',
  'batch_unknown',
  'batch_ambiguous',
]);

/** What the admin should know of a row that is taken. */
const RosterNote = z.enum([
  'email_shared',
  'second_phone',
  'group_without_batch',
  'no_fee_plan',
  'amount_already_used',
]);

export const RosterProblem = z.object({
  sheet: z.string(),
  row: z.int(),
  code: z.union([RosterRefusal, RosterNote]),
  value: z.string(),
});
export type RosterProblem = z.infer<typeof RosterProblem>;

export const RosterChange = z.enum(['student', 'details', 'batch', 'group', 'parent', 'fees']);
export type RosterChange = z.infer<typeof RosterChange>;

export const RosterPreview = z.object({
  created: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  newParents: z.int(),
  /** New people who will need a slip in order to sign in. */
  slips: z.int(),
  newBatches: z.array(z.string()),
  ignoredColumns: z.array(z.string()),
  rows: z.array(
    z.object({
      sheet: z.string(),
      row: z.int(),
      name: z.string(),
      changes: z.array(RosterChange),
      /** What the row gives as paid and as waived, in paise. */
      opening: z.int().nullable(),
      concession: z.int().nullable(),
    }),
  ),
  problems: z.array(RosterProblem),
});
export type RosterPreview = z.infer<typeof RosterPreview>;

const RosterFile = z.object({
  fileId: Id,
  /** The course in which batches that the file names are looked for first, and made if they are new. */
  courseId: Id.optional(),
});

export const roster = feature('roster', {
  preview: {
    summary: 'What importing an uploaded roster would do',
    method: 'POST',
    path: '/roster/preview',
    roles: ['admin'],
    body: RosterFile,
    reply: RosterPreview,
  },
  importPart: {
    summary: 'Import the next part of a roster; call it again from `done` until that equals `total`',
    method: 'POST',
    path: '/roster/import',
    roles: ['admin'],
    body: RosterFile.extend({ from: z.int().min(0) }),
    reply: z.object({ done: z.int(), total: z.int() }),
  },
  sheet: {
    summary: 'Every student, as a spreadsheet that can be imported again',
    method: 'GET',
    path: '/roster.xlsx',
    roles: ['admin'],
    reply: Download,
  },
  slips: {
    summary: 'Printable one-time codes for those who cannot be matched by e-mail',
    method: 'POST',
    path: '/roster/slips',
    roles: ['admin'],
    reply: Download,
  },
});
