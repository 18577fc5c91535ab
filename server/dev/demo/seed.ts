import { DAY, plus } from '@online-classes/contract';
import type { Services } from '../../src/core/services';
import { seedAssignments } from './assignments';
import { seedClasses } from './classes';
import { seedContact } from './contact';
import { seedDoubts } from './doubts';
import { seedExams } from './exams';
import { seedFees } from './fees';
import { seedPeople } from './people';
import { seedPrivacy } from './privacy';
import { createStage } from './stage';
import { seedStudy } from './study';

/** Makes a demo institute in the middle of its term. All of it is made up. */
export async function seedDemo(services: Services) {
  const { db } = services.database;

  const stage = await createStage(services);
  const institute = await seedPeople(stage);
  await seedFees(stage, institute);
  await seedClasses(stage, institute);
  await seedExams(stage, institute);
  await seedContact(stage, institute);
  await seedStudy(stage, institute);
  await seedAssignments(stage, institute);
  await seedDoubts(stage, institute);
  await seedPrivacy(stage);

  await db
    .updateTable('notifications')
    .set({ readAt: stage.realNow })
    .where('createdAt', '<', plus(stage.realNow, -DAY))
    .execute();
  await stage.close();
}
