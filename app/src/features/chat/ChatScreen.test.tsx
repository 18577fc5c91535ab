import { randomUUID } from 'node:crypto';
import { chat, notifications, SECOND } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { pass, press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';
import { joined } from './history';

async function aParentInChat() {
  const phone = aPhone(aUser('parent'));
  const { server, user } = phone;
  const person = (name) => ({ id: randomUUID(), name });
  const thread = {
    id: randomUUID(),
    other: person('Vikram Rao'),
    student: person('Aarav'),
    lastMessage: null,
    unread: 0,
    readUpTo: 0,
    writable: true,
  };
  const messages = [];
  const arrive = (senderId, { id = randomUUID(), text }) =>
    void messages.unshift({
      id,
      senderId,
      text,
      number: messages.length + 1,
      files: [],
      sentAt: server.in(0),
      readAt: null,
    });

  server.on(chat.threads, () => page(thread));
  server.on(chat.thread, () => thread);
  server.on(chat.messages, () => page(...messages));
  server.on(chat.send, ({ body }) => arrive(user.id, body));

  async function openChat() {
    await tap('tab', 'Chats');
    await press(/Vikram Rao/);
    await sees(/Only you and/);
  }
  await phone.signIn();
  await openChat();
  return { phone, server, thread, messages, arrive, openChat };
}

const type = async (text) => fireEvent.changeText(await screen.findByLabelText('Message'), text);
const seesTick = async (name) => expect(await screen.findByLabelText(name)).toBeOnTheScreen();

test('a message written offline, and a draft, outlive the app; the ticks then go from pending to sent to read', async () => {
  const { phone, server, thread, messages, openChat } = await aParentInChat();
  server.online = false;
  await type('Is there a class today?');
  await press('Send');
  await type('And tomorr');
  await pass(2 * SECOND);
  await phone.kill();
  await phone.launch();
  await openChat();
  await seesTick('Waiting to send');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('And tomorr');

  server.online = true;
  await pass(10 * SECOND);
  await seesTick('Sent');
  expect(messages).toMatchObject([{ text: 'Is there a class today?' }]);

  thread.readUpTo = 1;
  server.publish(chat);
  await pass(10 * SECOND);
  await seesTick('Read');
});

test('a reply in the open thread is marked read and raises no alert, and one elsewhere does', async () => {
  const { phone, server, thread, messages, arrive } = await aParentInChat();
  const markRead = server.on(chat.markRead, () => ({}));
  async function reply(text) {
    arrive(thread.other.id, { text });
    const content = { type: 'chat', threadId: thread.id, person: thread.other };
    const alerts = [{ id: randomUUID(), content, createdAt: server.in(0), readAt: null }];
    server.on(notifications.unread, () => ({ count: 1, cursor: messages.length }));
    server.on(notifications.collectAlerts, () => ({ cursor: messages.length, alerts }));
    server.publish(chat, notifications);
    await pass(10 * SECOND);
  }

  await reply('Yes, at five.');
  await sees('Yes, at five.');
  await press('Back');
  await reply('Please remind him.');
  await pass(SECOND);
  expect(markRead.mock.calls).toMatchObject([[{ body: { upTo: 1 } }]]);
  expect(phone.capabilities.alerts.bodies()).toEqual(['New message from Vikram Rao']);
});

test('a refused message stays, with its reason', async () => {
  const { server } = await aParentInChat();
  server.refuse(chat.send, 'thread_read_only');
  await type('Thank you');
  await press('Send');
  await sees('A message was not sent. This chat is closed to new messages.');
  await sees('Thank you');
});

test('joining two runs of messages never leaves a gap or a repeat', () => {
  const run = fc.tuple(fc.integer({ min: 1, max: 12 }), fc.nat(6)).map(([oldest, more]) => ({
    items: range(oldest + more, oldest - 1, -1).map((number) => ({ number })),
    next: `before ${oldest}`,
  }));
  fc.assert(
    fc.property(run, run, (newer, older) => {
      const { items, next } = joined(newer, older);
      const oldest = items.at(-1).number;
      expect(items.map(({ number }) => number)).toEqual(range(newer.items[0].number, oldest - 1, -1));
      expect(older.items).not.toContainEqual({ number: oldest - 1 });
      expect(next).toBe(`before ${oldest}`);
    }),
  );
});
