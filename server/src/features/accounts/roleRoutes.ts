import { accounts, STAFF } from '@online-classes/contract';
import { audience, hasRole } from '../../core/access';
import { audit } from '../../core/audit';
import { alphabetical } from '../../core/db/expressions';
import { paginate } from '../../core/db/paging';
import { adminOnly, route } from '../../core/route';
import { publish } from '../../core/transaction';
import { changeRole, grantRole } from './roles';
import { managedPeople, managedPerson, personMatches, userColumns } from './users';

export const roleRoutes = [
  route(accounts.list, {
    authorize: managedPeople,
    handle(_, everyone, { query }) {
      let people = everyone
        .select([...userColumns, 'disabled'])
        .where(personMatches(query.search))
        // With neither, it is the husk of an account that was given up.
        .where((eb) => eb('role', 'is not', null).or('googleSub', 'is not', null));
      if (query.role) people = people.where(query.role === 'staff' ? hasRole(...STAFF) : hasRole(query.role));
      return paginate(people, query, [alphabetical('name'), 'id']);
    },
  }),

  route(accounts.get, { authorize: managedPerson, handle: (_, person) => person }),

  route(accounts.setRole, {
    authorize: managedPerson,
    handle: (tx, person, { body }) => changeRole(tx, person, body.role),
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
      const grant = await tx.db
        .deleteFrom('roleGrants')
        .where('id', '=', params.id)
        .returningAll()
        .executeTakeFirst();
      if (grant) await audit(tx, { type: 'role', event: 'withdrawn', role: grant.role }, [grant]);
      publish(tx, await audience(tx, 'admins'), accounts.waitingGrants);
    },
  }),
];
