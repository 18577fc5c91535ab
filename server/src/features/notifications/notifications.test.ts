import { notifications } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { aBatch } from '../../../test/factories/batches';
import { aClass } from '../../../test/factories/classes';
import { sharedInstitute } from '../../../test/harness';
import { itemsOf } from '../../../test/reading';

const institute = sharedInstitute();

test('the feed is newest first, and each person marks only their own as read', async () => {
  const batch = await aBatch(institute, { students: 2 });
  const [asha, ravi] = batch.students;
  institute.clock.advance(1);
  await aClass(institute, batch);
  const feed = await itemsOf(asha, notifications.list);
  expect(feed.map(({ content }) => content.type)).toEqual(['class', 'course']);

  await ravi.call(notifications.markRead, { body: { id: feed[0].id } });
  await ravi.call(notifications.markRead, { body: {} });
  await asha.call(notifications.markRead, { body: { id: feed[1].id } });
  expect([await asha.call(notifications.unread), await ravi.call(notifications.unread)]).toEqual([
    { count: 1 },
    { count: 0 },
  ]);
});
