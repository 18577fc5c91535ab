import { randomUUID } from 'node:crypto';
import { parents, Refusal } from '@online-classes/contract';
import { screen } from '@testing-library/react-native';
import { press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

test('when approving several links fails part-way, those that went through leave the list', async () => {
  const { server, signIn } = aPhone(aUser('admin'));
  const waiting = ['Meera Rao', 'Suresh Jain'].map((name) => ({
    id: randomUUID(),
    status: 'pending',
    createdAt: server.in(0),
    parent: { ...aUser('parent'), name },
    child: aUser(),
  }));
  server.on(parents.links, () => page(...waiting));
  server.on(parents.approveLink, () =>
    waiting.length > 1 ? void waiting.shift() : Promise.reject(new Refusal('no_access')),
  );
  await signIn();
  await tap('tab', 'More');
  await press(/^Parent Link/);
  await tap('checkbox', 'Select all shown');
  await press('Approve 2');
  await sees('Suresh Jain');
  expect(screen.queryByText('Meera Rao')).toBeNull();
});
