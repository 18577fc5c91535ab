import { audit, DAY, type Person, plus, startOfDayInIndia } from '@online-classes/contract';
import { sql } from 'kysely';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { adminOnly, route } from '../../core/route';

const personIn = (column: string) =>
  sql<Person | null>`(select json_build_object('id', id, 'name', name) from users where users.id = ${sql.ref(column)})`;

export const auditFeature: Feature = {
  routes: [
    route(audit.list, {
      authorize: adminOnly,
      handle({ db }, _, { query: { topic, personId, upTo, ...page } }) {
        let entries = db
          .selectFrom('auditEntries as entry')
          .select([sql<string>`entry.id::text`.as('id'), 'at', 'facts', 'email'])
          .select([
            personIn('actorId').as('actor'),
            sql<
              Person[]
            >`to_jsonb(array_remove(array[${personIn('subjectId')}, ${personIn('childId')}]::jsonb[], null))`.as(
              'people',
            ),
          ]);
        if (topic) entries = entries.where('topic', '=', topic);
        if (upTo) entries = entries.where('at', '<', plus(startOfDayInIndia(upTo), DAY));
        if (personId)
          entries = entries.where((eb) =>
            eb.or({ actorId: personId, subjectId: personId, childId: personId }),
          );
        return paginate(entries, page, ['entry.at', 'entry.id'], 'desc');
      },
    }),
  ],
};
