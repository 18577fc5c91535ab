import { notifications } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { publish } from '../../core/transaction';

const ownFeed = ({ db, user }: Caller) => db.selectFrom('notifications').where('userId', '=', user.id);

const ownUnread = (ctx: Caller) => ownFeed(ctx).where('readAt', 'is', null);

export const notificationsFeature: Feature = {
  routes: [
    route(notifications.list, {
      authorize: ownFeed,
      handle: (_, feed, { query }) => paginate(feed.selectAll(), query, ['createdAt', 'id'], 'desc'),
    }),

    route(notifications.unread, {
      authorize: ownUnread,
      handle: (_, unread) =>
        unread.select((eb) => eb.fn.countAll<number>().as('count')).executeTakeFirstOrThrow(),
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
  ],
};
