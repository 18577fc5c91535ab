import { chat, events } from '@online-classes/contract';
import { expect, test } from 'vitest';
import { anAnnouncement } from '../../../test/factories/announcements';
import { byId } from '../../../test/factories/batches';
import { aConversation, say } from '../../../test/factories/chat';
import { sharedInstitute } from '../../../test/harness';
import { clientOf, openSocket } from '../../../test/people';
import { alertsFor, cursorOf } from '../../../test/reading';
import { startServerProcess } from '../../../test/serverProcess';

const institute = sharedInstitute();

test('a message crosses two server processes live, and a crash misses no event and repeats no alert', async () => {
  const { batch, parent, teacher, thread } = await aConversation(institute);
  const collect = await alertsFor(teacher);

  async function connect(after) {
    const { url, kill } = await startServerProcess(institute);
    const call = clientOf(url, teacher.headers);
    const { messages } = await openSocket(url, events.socket, { query: { after } }, teacher.headers);
    await expect.poll(() => messages).not.toEqual([]);
    return {
      call,
      kill,
      cursor: () => messages.at(-1).cursor,
      topics: () => messages.flatMap((heard) => heard.events.map(({ topic }) => topic.join())).sort(),
      alerts: async () => (await collect(call)).map(({ content }) => content.type),
    };
  }

  const first = await connect(await cursorOf(teacher));
  await say(parent, thread, 'Good evening');
  await expect.poll(first.topics).toEqual(['chat', 'notifications']);
  expect((await first.call(chat.messages, byId(thread))).items).toMatchObject([{ text: 'Good evening' }]);
  expect(await first.alerts()).toEqual(['chat']);

  await first.kill();
  await anAnnouncement(institute.admin, [batch]);
  const restarted = await connect(first.cursor());
  expect(restarted.topics()).toEqual(['announcements', 'notifications']);
  expect([await restarted.alerts(), await restarted.alerts()]).toEqual([['announcement'], []]);
});
