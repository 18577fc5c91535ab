import { randomUUID } from 'node:crypto';
import { accounts, batches } from '@online-classes/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

async function aNewBatch({ waiting = [], ...capabilities }) {
  const { server, signIn } = aPhone(aUser('admin'), capabilities);
  const course = { id: randomUUID(), title: 'NEET', description: '', subjects: ['Physics'], archived: false };
  server.on(batches.courses, () => page(course));
  server.on(batches.list, () => page());
  server.on(accounts.list, () => page());
  server.on(accounts.waitingGrants, () =>
    page(...waiting.map((email) => ({ id: randomUUID(), email, role: 'teacher' }))),
  );
  await signIn();
  await tap('tab', 'Batches');
  await press(/^New batch/);
}

test('a batch names the teachers who cannot be chosen until they sign in', async () => {
  await aNewBatch({ waiting: ['vikram@gmail.com', 'neha@gmail.com'] });
  await sees(/^Not signed in yet: vikram@gmail.com, neha@gmail.com\. Ask them to sign in/);
});

test('a browser’s Back asks before it closes a dialog that holds typed text', async () => {
  const release = jest.fn();
  const interceptBack = jest.fn(() => release);
  await aNewBatch({ interceptBack });
  await fireEvent.changeText(await screen.findByLabelText('Batch name'), 'Morning');

  await act(interceptBack.mock.lastCall[0]);
  expect(release).not.toHaveBeenCalled();
  await press('Discard');
  expect(release).toHaveBeenCalledTimes(1);
});
