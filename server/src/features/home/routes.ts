import { home } from '@online-classes/contract';
import { batchesOfStudents, visibleStudent } from '../../core/access';
import { paginate } from '../../core/db/paging';
import type { Feature } from '../../core/feature';
import { route } from '../../core/route';
import { belongsUnder } from '../classes/queries';
import { ownerRoutes } from './ownerRoutes';
import { sendWeeklySummaries, weekRoute } from './weekly';

export const homeFeature: Feature = {
  routes: [
    route(home.childClasses, {
      authorize: (ctx, { params }) => visibleStudent(ctx, params.id).select('id').executeTakeFirst(),
      handle(ctx, child, { query }) {
        const batches = batchesOfStudents(ctx.db, visibleStudent(ctx, child.id));
        const coming = ctx.db
          .selectFrom('classes')
          .innerJoin('users as teacher', 'teacher.id', 'classes.teacherId')
          .select(['classes.id', 'title', 'subject', 'startAt', 'status', 'teacher.name as teacherName'])
          .where('batchId', 'in', batches.select('batches.id'))
          .where((eb) => eb.or([belongsUnder('live', ctx.now), belongsUnder('upcoming', ctx.now)]));
        return paginate(coming, query, ['startAt', 'classes.id']);
      },
    }),
    weekRoute,
    ...ownerRoutes,
  ],
  sweeps: [sendWeeklySummaries],
};
