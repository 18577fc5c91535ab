import { DAY, plus } from '@online-classes/contract';
import type { Services } from '../../src/core/services';
import { seedClasses } from './classes';
import { seedContact } from './contact';
import { seedExams } from './exams';
import { seedFees } from './fees';
import { seedPeople } from './people';
import { createStage } from './stage';

/** Fills an empty database with a demo institute in the middle of its term. All of it is made up. */
export async function seedDemoOnce(services: Services) {
  const { db } = services.database;
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;

  const stage = await createStage(services);
  const institute = await seedPeople(stage);
  await seedFees(stage, institute);
  await seedClasses(stage, institute);
  await seedExams(stage, institute);
  await seedContact(stage, institute);

  await db
    .updateTable('notifications')
    .set({ readAt: stage.realNow })
    .where('createdAt', '<', plus(stage.realNow, -DAY))
    .execute();
  await stage.close();
}
