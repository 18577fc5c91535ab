import { LiveClass } from './classes';
import { feature } from './core/endpoint';
import { ById } from './core/fields';
import { pageOf, PageQuery } from './core/paging';

export const home = feature('home', {
  childClasses: {
    summary: 'A child’s live and coming classes',
    method: 'GET',
    path: '/students/:id/classes',
    roles: ['parent'],
    params: ById,
    query: PageQuery,
    reply: pageOf(
      LiveClass.pick({
        id: true,
        title: true,
        subject: true,
        teacherName: true,
        startAt: true,
        status: true,
      }),
    ),
  },
});
