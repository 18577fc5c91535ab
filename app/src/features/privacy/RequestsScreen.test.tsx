import { privacy } from '@online-classes/contract';
import { press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

test('before deleting someone who owes fees, the admin is told that the debt stays', async () => {
  const { server, signIn } = aPhone(aUser('admin'));
  const request = { requestedAt: server.in(0), dueAt: server.in(0), byOffice: false, owedMinor: 6_500_000 };
  server.on(privacy.deletionRequests, () => page({ ...aUser('student'), ...request }));
  await signIn();
  await tap('tab', 'More');
  await press('Deletion Requests');
  await press(/^Delete the data of/);
  await sees(/They owe ₹65,000. It will stay due/);
});
