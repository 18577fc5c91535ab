import { accounts, EVERYTHING } from '@online-classes/contract';
import type { Updateable } from 'kysely';
import { audience } from '../../core/access';
import { audit } from '../../core/audit';
import type { Caller } from '../../core/context';
import type { Schema } from '../../core/db/schema';
import type { Feature } from '../../core/feature';
import { ownRows, publicRoute, route } from '../../core/route';
import { createSession, renewSession } from '../../core/sessions';
import { publish, transact, type Tx } from '../../core/transaction';
import { claimRoutes } from './claims';
import { deviceOf } from './devices';
import { roleRoutes } from './roleRoutes';
import { sessionRoutes } from './sessionRoutes';
import { accountFor } from './signIn';
import { managedPerson, newEnrolmentCode, userColumns } from './users';

function updateOwnAccount(tx: Caller & Tx, changes: Updateable<Schema['users']>) {
  publish(tx, [tx.user.id], accounts.me);
  return tx.db
    .updateTable('users')
    .set(changes)
    .where('id', '=', tx.user.id)
    .returning(userColumns)
    .executeTakeFirstOrThrow();
}

export const accountsFeature: Feature = {
  routes: [
    publicRoute(accounts.signInOptions, ({ services }) => ({
      googleClientId: services.identity.webClientId,
    })),

    publicRoute(accounts.signIn, async (ctx, { body }) => {
      const identity = await ctx.services.identity.verify(body.idToken);
      const user = await transact(ctx, (tx) => accountFor(tx, identity));
      const token = await createSession(ctx, user.id, deviceOf(ctx.userAgent));
      if (body.keepIn === 'token') return { user, token };
      await ctx.keepSessionInCookie(token);
      return { user, token: null };
    }),

    route(accounts.signOut, {
      authorize: ownRows,
      async handle(tx, user) {
        await tx.db.deleteFrom('sessions').where('id', '=', user.sessionId).execute();
        // Waking the user's sockets closes those of this session.
        publish(tx, [user.id], accounts.me);
      },
    }),

    route(accounts.me, {
      authorize: ownRows,
      async handle(ctx, { id }) {
        await renewSession(ctx);
        return ctx.db.selectFrom('users').select(userColumns).where('id', '=', id).executeTakeFirstOrThrow();
      },
    }),

    route(accounts.saveProfile, {
      authorize: ownRows,
      handle: (tx, _, { body }) => updateOwnAccount(tx, body),
    }),

    route(accounts.correct, {
      authorize: managedPerson,
      async handle(tx, { id, name, phone }, { body }) {
        if (body.name === name && body.phone === phone) return;
        await tx.db
          .updateTable('users')
          .set(body)
          .where('id', '=', id)
          .where('erasedAt', 'is', null)
          .execute();
        await audit(tx, { type: 'account', event: 'corrected' }, [id]);
        // Nearly every feature shows names.
        publish(tx, [id, ...(await audience(tx, 'admins'))], EVERYTHING);
      },
    }),

    route(accounts.replaceCode, {
      authorize: ownRows,
      handle: (tx) => updateOwnAccount(tx, { enrolmentCode: newEnrolmentCode() }),
    }),

    ...roleRoutes,
    ...sessionRoutes,
    ...claimRoutes,
  ],
};
