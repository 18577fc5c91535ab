import { institute } from '@online-classes/contract';
import { audience } from '../../core/access';
import type { Feature } from '../../core/feature';
import { adminOnly, route } from '../../core/route';
import { publish } from '../../core/transaction';
import { attach, filesOf } from '../files/attachments';
import { instituteDetails, LOGO_HOLDER } from './details';

export const instituteFeature: Feature = {
  routes: [
    route(institute.get, {
      authorize: async ({ db }) => ({ details: (await instituteDetails(db)) ?? null }),
      handle: async (ctx, reply) => ({
        ...reply,
        logo: (await filesOf(ctx, 'logo', LOGO_HOLDER))[0] ?? null,
      }),
    }),

    route(institute.setLogo, {
      authorize: adminOnly,
      async handle(tx, _, { body: { fileId } }) {
        await attach(tx, 'logo', LOGO_HOLDER, fileId ? [fileId] : []);
        publish(tx, await audience(tx, 'admins'), institute);
      },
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
  fileHolders: {
    logo: ({ db }) => db.selectNoFrom((eb) => eb.cast<string>(eb.val(LOGO_HOLDER), 'uuid').as('id')),
  },
};
