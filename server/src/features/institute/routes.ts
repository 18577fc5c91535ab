import { institute } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Feature } from '../../core/feature';
import { adminOnly, route } from '../../core/route';
import { publish } from '../../core/transaction';
import { instituteDetails } from './details';

export const instituteFeature: Feature = {
  routes: [
    route(institute.get, {
      authorize: async ({ db }) => ({ details: (await instituteDetails(db)) ?? null }),
      handle: (_, reply) => reply,
    }),

    route(institute.save, {
      authorize: adminOnly,
      async handle(tx, _, { body }) {
        await tx.db
          .insertInto('institute')
          .values(body)
          .onConflict((conflict) => conflict.column('onlyRow').doUpdateSet(body))
          .execute();
        publish(tx, await audience(tx, 'admins'), institute);
      },
    }),
  ],
};
