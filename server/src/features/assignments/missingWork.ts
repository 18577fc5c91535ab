import { sql, type SqlBool } from 'kysely';

// The parts of the rule, as conditions on rows of `enrolments`, `batches`, `assignments` and `submissions`.

/** Nothing from before a student joined, or after they left. */
export const countsForStudent = sql<SqlBool>`(enrolments.ended_at is null and batches.archived is false and assignments.due_at >= enrolments.started_at)`;

export const isPastDue = (now: string) => sql<SqlBool>`(assignments.due_at < ${now})`;

/** Work that was sent back has to be done again. */
export const isHandedIn = sql<SqlBool>`(submissions.state <> 'returned')`;

/** It also holds where a left join found no submission. */
export const isNotHandedIn = sql<SqlBool>`(${isHandedIn} is not true)`;

export const isMissing = (now: string) => sql<SqlBool>`(${isPastDue(now)} and ${isNotHandedIn})`;
