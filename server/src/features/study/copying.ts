import { study } from '@online-classes/contract';
import { sql } from 'kysely';
import { found, route } from '../../core/route';
import { tellCourse } from './outline';

/** The copies share their files with the originals. What is already there by title is left as it is. */
export const copyCourseRoute = route(study.copyCourse, {
  authorize: ({ db }, { params }) =>
    db.selectFrom('courses').select('id').where('id', '=', params.id).forNoKeyUpdate().executeTakeFirst(),
  async handle(tx, { id }, { body: { fromCourseId } }) {
    await found(tx.db.selectFrom('courses').select('id').where('id', '=', fromCourseId).executeTakeFirst());
    await sql`
      insert into chapters (id, course_id, title)
      select gen_random_uuid(), ${id}, title from chapters where course_id = ${fromCourseId} order by position
      on conflict do nothing
    `.execute(tx.db);
    const { rows } = await sql`
      with copied as (
        insert into materials (id, chapter_id, title, file_id, url, updated_at)
        select gen_random_uuid(), target.id, item.title, file_id, url, ${tx.now}
        from materials as item
        join chapters as source on source.id = item.chapter_id and source.course_id = ${fromCourseId}
        join chapters as target on target.course_id = ${id} and lower(target.title) = lower(source.title)
        where not exists (select from materials where chapter_id = target.id and title = item.title)
        order by item.position
        returning id, file_id
      ), attached as (
        insert into attachments (holder_id, file_id, position) select id, file_id, 0 from copied where file_id is not null
      )
      select from copied
    `.execute(tx.db);
    await tellCourse(tx, id);
    return { copied: rows.length };
  },
});
