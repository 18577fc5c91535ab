import { accounts, STAFF } from '@online-classes/contract';
import { audience } from '../../core/access';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { adminOnly, found, route } from '../../core/route';
import { publish } from '../../core/transaction';
import { changeRole, grantRole } from './roles';
import { personMatches, userColumns } from './users';

export const roleRoutes = [
  route(accounts.list, {
    authorize: adminOnly,
    handle({ db }, _, { query }) {
      let people = db
        .selectFrom('users')
        .select(userColumns)
        .where(personMatches(query.search))
        // With neither, it is the husk of an account that was given up.
        .where((eb) => eb('role', 'is not', null).or('googleSub', 'is not', null));
      if (query.role) people = people.where('role', 'in', query.role === 'staff' ? STAFF : [query.role]);
      return paginate(people, query, [alphabetical('name'), 'id']);
    },
  }),

  route(accounts.setRole, {
    authorize: adminOnly,
    async handle(tx, _, { params, body }) {
      const person = tx.db.selectFrom('users').select(['id', 'role']).where('id', '=', params.id);
      await changeRole(tx, await found(person.executeTakeFirst()), body.role);
    },
  }),

  route(accounts.grantRole, {
    authorize: adminOnly,
    handle: async (tx, _, { body }) => ({ outcome: await grantRole(tx, body) }) as const,
  }),

  route(accounts.waitingGrants, {
    authorize: adminOnly,
    handle: ({ db }, _, { query }) => paginate(db.selectFrom('roleGrants').selectAll(), query, ['email']),
  }),

  route(accounts.withdrawGrant, {
    authorize: adminOnly,
    async handle(tx, _, { params }) {
      await tx.db.deleteFrom('roleGrants').where('id', '=', params.id).execute();
      publish(tx, await audience(tx, 'admins'), accounts.waitingGrants);
    },
  }),
];
