import { type LinkRequest, parents, Phone, Refusal } from '@online-classes/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { visibleStudents } from '../../core/access';
import { audit } from '../../core/audit';
import type { Caller } from '../../core/context';
import { nameMatches } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { adminOnly, bareRoute, ownRows, route } from '../../core/route';
import { notify, transact } from '../../core/transaction';
import { spendGuess, studentWithCode } from '../accounts/users';
import { publishLink, requestLink } from './links';

const STATUSES = { pending: ['pending'], approved: ['approved'], ended: ['rejected', 'revoked'] } as const;

const ownLinks = ({ db, user }: Caller) =>
  db.selectFrom('parentLinks as link').selectAll('link').where('link.parentId', '=', user.id);

const allLinks = (ctx: Caller) =>
  adminOnly(ctx) &&
  ctx.db
    .selectFrom('parentLinks as link')
    .innerJoin('users as parent', 'parent.id', 'link.parentId')
    .innerJoin('users as child', 'child.id', 'link.studentId')
    .selectAll('link');

const lockedLink = (ctx: Caller, { params }: { params: { id: string } }) =>
  allLinks(ctx)
    ?.select(['parent.role as parentRole', 'child.role as childRole', 'child.name as childName'])
    .where('link.id', '=', params.id)
    .forNoKeyUpdate()
    .executeTakeFirst();

const contact = <Who extends 'parent' | 'child'>(who: Who) => {
  const user = sql.table(who);
  return sql<LinkRequest['parent']>`json_build_object(
    'id', ${user}.id, 'name', ${user}.name, 'email', ${user}.email, 'phone', ${user}.phone
  )`.as(who);
};

const parentRoutes = [
  route(parents.myLinks, {
    authorize: ownLinks,
    handle(ctx, links, { query }) {
      const child = visibleStudents(ctx)
        .select(['id', 'name'])
        .where('id', '=', sql.ref<string>('link.studentId'));
      return paginate(links.select(jsonObjectFrom(child).as('child')), query, ['link.createdAt', 'link.id']);
    },
  }),

  bareRoute(parents.requestLink, {
    authorize: ownRows,
    async handle(ctx, { id }, { body }) {
      await spendGuess(ctx);
      const child = await studentWithCode(ctx.db, body.childCode);
      await transact(ctx, (tx) => requestLink(tx, id, child.id));
    },
  }),

  route(parents.removeLink, {
    authorize: (ctx, { params }) => ownLinks(ctx).where('link.id', '=', params.id).executeTakeFirst(),
    async handle(tx, link) {
      await tx.db.deleteFrom('parentLinks').where('id', '=', link.id).execute();
      if (link.status === 'approved') await audit(tx, { type: 'link', event: 'revoked' }, [link]);
      await publishLink(tx, link);
    },
  }),
];

const officeRoutes = [
  route(parents.links, {
    authorize: allLinks,
    handle(_, links, { query }) {
      const rows = links
        .select([contact('parent'), contact('child')])
        .where('link.status', 'in', STATUSES[query.show])
        .where(
          nameMatches(Phone.safeParse(query.search).data ?? query.search, [
            'parent.name',
            'parent.phone',
            'parent.email',
            'child.name',
          ]),
        );
      return paginate(rows, query, ['link.createdAt', 'link.id'], query.show === 'pending' ? 'asc' : 'desc');
    },
  }),

  route(parents.approveLink, {
    authorize: lockedLink,
    async handle(tx, link) {
      if (link.status === 'approved') return;
      if (link.parentRole !== 'parent' || link.childRole !== 'student')
        throw new Refusal('link_roles_changed');
      await tx.db.updateTable('parentLinks').set({ status: 'approved' }).where('id', '=', link.id).execute();
      await audit(tx, { type: 'link', event: 'approved' }, [link]);
      const person = { id: link.studentId, name: link.childName };
      notify(tx, [link.parentId], { type: 'link', event: 'approved', person });
      await publishLink(tx, link);
    },
  }),

  route(parents.endLink, {
    authorize: lockedLink,
    async handle(tx, link) {
      if (link.status === 'rejected' || link.status === 'revoked') return;
      const status = link.status === 'pending' ? 'rejected' : 'revoked';
      await tx.db.updateTable('parentLinks').set({ status }).where('id', '=', link.id).execute();
      await audit(tx, { type: 'link', event: status }, [link]);
      notify(tx, [link.parentId], { type: 'link_ended', event: status });
      await publishLink(tx, link);
    },
  }),
];

export const parentsFeature: Feature = { routes: [...parentRoutes, ...officeRoutes] };
