import { files } from '@online-classes/contract';
import type { Caller } from '../../core/context';
import type { Feature } from '../../core/feature';
import { bareRoute, route } from '../../core/route';
import { sign, storedFiles } from './attachments';

/** Whoever uploaded a file may read it. For anyone else, the feature that holds it decides. */
export function readRoutes(features: Feature[]) {
  async function authorize(ctx: Caller, { params: { id } }: { params: { id: string } }) {
    const file = await storedFiles(ctx.db)
      .select(['purpose', 'ownerId'])
      .where('id', '=', id)
      .executeTakeFirst();
    if (!file || file.ownerId === ctx.user.id) return file;
    const visibleHolders = features.map(({ fileHolders }) => fileHolders?.[file.purpose]).find(Boolean);
    if (!visibleHolders) return undefined;
    const attachment = await ctx.db
      .selectFrom('attachments')
      .innerJoin(visibleHolders(ctx).as('holders'), 'holders.id', 'attachments.holderId')
      .select('attachments.fileId')
      .where('attachments.fileId', '=', id)
      .executeTakeFirst();
    return attachment && file;
  }

  return [
    route(files.get, { authorize, handle: sign }),

    route(files.position, {
      authorize,
      async handle({ db, user }, file) {
        const position = await db
          .selectFrom('playbackPositions')
          .select(['seconds', 'at'])
          .where('fileId', '=', file.id)
          .where('userId', '=', user.id)
          .executeTakeFirst();
        return { position: position ?? null };
      },
    }),

    bareRoute(files.savePosition, {
      authorize,
      handle({ db, user, now }, file, { body }) {
        // A device that was offline reports late, and must not undo what was watched elsewhere since.
        const position = { seconds: body.seconds, at: body.at < now ? body.at : now };
        return db
          .insertInto('playbackPositions')
          .values({ fileId: file.id, userId: user.id, ...position })
          .onConflict((conflict) =>
            conflict
              .columns(['fileId', 'userId'])
              .doUpdateSet(position)
              .where('playbackPositions.at', '<=', position.at),
          )
          .execute();
      },
    }),
  ];
}
