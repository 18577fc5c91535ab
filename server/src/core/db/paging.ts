import { type Page, type PageQuery, Refusal } from '@online-classes/contract';
import { type Expression, type SelectQueryBuilder, sql, type SqlBool } from 'kysely';
import * as z from 'zod';

/**
 * PostgreSQL plans a limit that is a parameter as if it were a tenth of the rows, and then walks whole tables in order.
 * So the limit is written into the statement, and rounded up so that there are few statements to prepare.
 */
const FETCH_SIZES = [5, 20, 50, 200];

function decodeCursor(cursor: string, length: number) {
  try {
    return z
      .array(z.string())
      .length(length)
      .parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch (cause) {
    throw new Refusal('invalid_input', { cause });
  }
}

/**
 * One page of a query, by keyset, so that rows added meanwhile cause no repeat or gap.
 * `by` must end in a unique column, and none of its values may be null.
 */
export async function paginate<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { cursor, limit }: PageQuery,
  by: (string | Expression<unknown>)[],
  direction: 'asc' | 'desc' = 'asc',
): Promise<Page<Row>> {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  const position = sql`array[${sql.join(keys.map((key) => sql`(${key})::text`))}]`.as('pagePosition');

  let page = keys
    .reduce<typeof query>((ordered, key) => ordered.orderBy(key, direction), query)
    .limit(sql.lit((FETCH_SIZES.find((size) => size >= limit) ?? limit) + 1));
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(
      sql<SqlBool>`(${sql.join(keys)}) ${beyond} (${sql.join(decodeCursor(cursor, keys.length))})`,
    );
  }

  const rows = (await page.select(position).execute()) as (Row & { pagePosition: string[] })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    next: last ? Buffer.from(JSON.stringify(last.pagePosition)).toString('base64url') : null,
  };
}
