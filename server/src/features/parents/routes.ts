import { parents } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { visibleStudents } from '../../core/access';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';

export const parentsFeature: Feature = {
  routes: [
    route(parents.myLinks, {
      authorize: ({ db, user }) => db.selectFrom('parentLinks as link').where('link.parentId', '=', user.id),
      handle(ctx, links, { query }) {
        const child = visibleStudents(ctx)
          .select(['id', 'name'])
          .where('id', '=', sql.ref<string>('link.studentId'));
        const rows = links.select([
          'link.id',
          'link.status',
          'link.createdAt',
          jsonObjectFrom(child).as('child'),
        ]);
        return paginate(rows, query, ['link.createdAt', 'link.id']);
      },
    }),
  ],
};
