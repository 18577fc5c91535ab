import { notifications, Refusal } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { bareRoute, ownRows, route } from '../../core/route';
import { publish } from '../../core/transaction';
import { collectAlerts } from './alerts';
import { newestCursor, ownFeed } from './feed';
import { sendPushes } from './pushQueue';

const ownUnread = (ctx: Caller) => ownFeed(ctx).where('readAt', 'is', null);

const feedRoutes = [
  route(notifications.list, {
    authorize: ownFeed,
    handle: (_, feed, { query }) => paginate(feed.selectAll(), query, ['createdAt', 'seq', 'id'], 'desc'),
  }),

  route(notifications.unread, {
    authorize: ownUnread,
    handle: (ctx, unread) =>
      unread
        .select((eb) => [
          eb.fn.countAll<number>().as('count'),
          newestCursor(ctx).$asScalar().$notNull().as('cursor'),
        ])
        .executeTakeFirstOrThrow(),
  }),

  route(notifications.markRead, {
    authorize: ownUnread,
    async handle(tx, unread, { body }) {
      const chosen = body.id ? unread.where('id', '=', body.id) : unread;
      await tx.db
        .updateTable('notifications')
        .set({ readAt: tx.now })
        .where('id', 'in', chosen.select('id'))
        .execute();
      publish(tx, [tx.user.id], notifications);
    },
  }),
];

const alertRoutes = [
  bareRoute(notifications.collectAlerts, {
    authorize: ownRows,
    handle: (ctx, _, { body }) => collectAlerts(ctx, body.after),
  }),

  route(notifications.settings, {
    authorize: ownRows,
    async handle({ db, services }, { id }) {
      const muted = await db.selectFrom('mutedAlerts').select('toggle').where('userId', '=', id).execute();
      return { muted: muted.map(({ toggle }) => toggle), pushKey: services.push.publicKey };
    },
  }),

  route(notifications.setToggle, {
    authorize: ownRows,
    async handle(tx, { id }, { params, body }) {
      const muted = { userId: id, toggle: params.toggle };
      const change = body.on
        ? tx.db.deleteFrom('mutedAlerts').where((eb) => eb.and(muted))
        : tx.db
            .insertInto('mutedAlerts')
            .values(muted)
            .onConflict((conflict) => conflict.doNothing());
      await change.execute();
      publish(tx, [id], notifications.settings);
    },
  }),

  route(notifications.registerDevice, {
    authorize: ownRows,
    async handle({ db, services }, { sessionId }, { body }) {
      const device =
        'endpoint' in body
          ? { token: body.endpoint, keys: JSON.stringify(body.keys) }
          : { token: body.installation, keys: null };
      if (device.keys && !services.push.knows(device.token)) throw new Refusal('unknown_push_service');
      // A device has one token, and it belongs to whoever is signed in there now.
      await db.deleteFrom('pushTokens').where('token', '=', device.token).execute();
      await db
        .insertInto('pushTokens')
        .values({ sessionId, ...device })
        .onConflict((conflict) => conflict.column('sessionId').doUpdateSet(device))
        .execute();
    },
  }),

  route(notifications.revokeDevice, {
    authorize: ownRows,
    handle: ({ db }, { sessionId }) =>
      db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute(),
  }),
];

export const notificationsFeature: Feature = {
  routes: [...feedRoutes, ...alertRoutes],
  sweeps: [sendPushes],
};
