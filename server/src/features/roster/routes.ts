import { Refusal, roster } from '@online-classes/contract';
import { keyBy, sortBy, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { currentEnrolments, visibleStudents } from '../../core/access';
import type { Caller } from '../../core/context';
import { alphabetical } from '../../core/db/expressions';
import { offerDownload } from '../../core/downloads';
import type { Feature } from '../../core/feature';
import { bareRoute, found, route } from '../../core/route';
import { offerWorkbook, sheet } from '../../core/spreadsheet';
import { transact } from '../../core/transaction';
import { claimCodesFor } from '../accounts/claims';
import { readImport } from '../files/imports';
import { instituteDetails } from '../institute/details';
import { applySteps } from './applying';
import { planImport } from './planning';
import { isRefused, readRoster } from './reading';

/** About a dozen steps of progress, none of which holds its locks for long. */
const partSize = (total: number) => Math.min(1000, Math.max(200, Math.ceil(total / 12)));

const IMPORT_LOCK = 7_305_010;

/** Google vouches for a Workspace address too, but nothing tells one from any other until its holder signs in. */
const needsSlip = ({ email, emailVouched }: { email: string | null; emailVouched: boolean | null }) =>
  !(emailVouched && email?.endsWith('@gmail.com'));

async function uploadedRoster(
  ctx: Caller,
  { body: { fileId, courseId } }: { body: { fileId: string; courseId?: string } },
) {
  if (courseId)
    await found(
      ctx.db
        .selectFrom('courses')
        .select('id')
        .where('id', '=', courseId)
        .where('archived', 'is', false)
        .executeTakeFirst(),
    );
  const { bytes } = await readImport(ctx, fileId);
  return ctx.memo.remember(`roster/${fileId}`, () => readRoster(bytes));
}

/** One row for each student, batch and parent. */
const families = (ctx: Caller) =>
  visibleStudents(ctx)
    .leftJoin(
      currentEnrolments(ctx.db)
        .innerJoin('batches', 'batches.id', 'enrolments.batchId')
        .leftJoin('groups', 'groups.id', 'groupId')
        .select(['studentId', 'batches.name as batch', 'groups.name as group'])
        .where('archived', 'is', false)
        .as('place'),
      'place.studentId',
      'users.id',
    )
    .leftJoin('parentLinks as link', (join) =>
      join.onRef('link.studentId', '=', 'users.id').on('link.status', '=', 'approved'),
    )
    .leftJoin('users as parent', 'parent.id', 'link.parentId')
    .select([
      'users.id',
      'users.name',
      'users.phone',
      'users.email',
      'users.emailVouched',
      'users.googleSub',
      'users.rollNumber',
      'place.batch',
      'place.group',
      'parent.id as parentId',
      'parent.name as parentName',
      'parent.phone as parentPhone',
      'parent.email as parentEmail',
      'parent.emailVouched as parentVouched',
      'parent.googleSub as parentSub',
    ])
    .orderBy('place.batch')
    .orderBy(alphabetical('users.name'))
    .orderBy('link.createdAt')
    .execute();

export const rosterFeature: Feature = {
  routes: [
    bareRoute(roster.preview, {
      authorize: uploadedRoster,
      async handle({ db }, file, { body }) {
        const { steps, problems, created } = await planImport(db, file, body.courseId);
        const changing = steps.filter(({ changes }) => changes.size > 0);
        const newStudents = created.filter(({ role }) => role === 'student').length;
        return {
          created: newStudents,
          changed: changing.length - newStudents,
          unchanged: steps.length - changing.length,
          refused: uniqBy(problems.filter(isRefused), (problem) => `${problem.sheet} ${problem.row}`).length,
          newParents: created.length - newStudents,
          slips: created.filter(needsSlip).length,
          newBatches: uniq(steps.flatMap(({ batch }) => (batch?.isNew ? batch.name : []))),
          ignoredColumns: file.ignoredColumns,
          rows: changing.map(({ row, changes }) => ({ ...row, changes: [...changes] })),
          problems: sortBy(problems, [(problem) => !isRefused(problem), 'sheet', 'row']),
        };
      },
    }),

    bareRoute(roster.importPart, {
      authorize: uploadedRoster,
      handle: (ctx, file, { body: { courseId, from } }) =>
        transact(ctx, async (tx) => {
          // Two imports at once would each see the other's people as new.
          await sql`select pg_advisory_xact_lock(${IMPORT_LOCK})`.execute(tx.db);
          const { steps, sharedAddresses } = await planImport(tx.db, file, courseId);
          const total = file.students.length;
          const done = Math.min(total, from + partSize(total));
          const part = new Set(file.students.slice(from, done));
          await applySteps(
            tx,
            steps.filter(({ row, changes }) => part.has(row) && changes.size > 0),
            sharedAddresses,
          );
          return { done, total };
        }),
    }),

    route(roster.sheet, {
      authorize: families,
      handle: (ctx, rows) =>
        offerWorkbook(ctx, 'Students', [
          sheet(
            'Students',
            uniqBy(rows, ({ id, batch }) => id + (batch ?? '')),
            [
              { title: 'Name', cell: (row) => row.name },
              { title: 'Phone', cell: (row) => row.phone },
              { title: 'E-mail', cell: (row) => row.email },
              { title: 'Roll number', cell: (row) => row.rollNumber },
              { title: 'Batch', cell: (row) => row.batch },
              { title: 'Group', cell: (row) => row.group },
              { title: 'Parent name', cell: (row) => row.parentName },
              { title: 'Parent phone', cell: (row) => row.parentPhone },
              { title: 'Parent e-mail', cell: (row) => row.parentEmail },
            ],
          ),
        ]),
    }),

    bareRoute(roster.slips, {
      authorize: families,
      async handle(ctx, rows) {
        const waiting = rows.flatMap(({ id, name, batch, rollNumber, parentId, ...row }) => {
          const captionOf = (who: string) => [who, batch, rollNumber].filter(Boolean).join(' · ');
          const parentWaits =
            parentId &&
            !row.parentSub &&
            needsSlip({ email: row.parentEmail, emailVouched: row.parentVouched });
          return [
            ...(!row.googleSub && needsSlip(row) ? [{ id, name, caption: captionOf('Student') }] : []),
            ...(parentWaits
              ? [{ id: parentId, name: row.parentName ?? '', caption: captionOf(`Parent of ${name}`) }]
              : []),
          ];
        });
        const people = uniqBy(waiting, ({ id }) => id);
        if (people.length === 0) throw new Refusal('no_slips_needed');

        const codes = keyBy(
          await claimCodesFor(
            ctx,
            people.map(({ id }) => id),
          ),
          ({ userId }) => userId,
        );
        const slips = people.flatMap((person) => {
          const code = codes[person.id];
          return code ? { ...person, ...code } : [];
        });
        const { drawSlips } = await import('./slipsPdf');
        return offerDownload(
          ctx,
          'Sign-in slips.pdf',
          'application/pdf',
          await drawSlips((await instituteDetails(ctx.db))?.name ?? '', slips, ctx.publicOrigin),
        );
      },
    }),
  ],
};
