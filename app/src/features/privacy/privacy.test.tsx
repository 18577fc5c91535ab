import { DAY, privacy, system } from '@online-classes/contract';
import { screen } from '@testing-library/react-native';
import { press, sees } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';

test('someone with no role yet can ask for deletion, is told what stays, and can withdraw', async () => {
  const { server, signIn } = aPhone(aUser(null));
  const standing = { deletionDueAt: null, copy: null };
  server.on(privacy.mine, () => standing);
  server.on(privacy.requestDeletion, () => void (standing.deletionDueAt = server.in(28 * DAY)));
  server.on(privacy.withdrawDeletion, () => void (standing.deletionDueAt = null));
  await signIn();

  await press('Request data deletion');
  await sees(/GST tax invoices/);
  await press('Request data deletion');
  await press('Request deletion');
  await sees('Your data will be deleted by 8 Feb 2027.');
  await press('Withdraw request');
  await sees('The request is withdrawn.');
  expect(screen.queryByText(/will be deleted by/)).toBeNull();
});

test('the monitor’s address outlasts a restart with no network, and a pseudonym does not outlast its session', async () => {
  const phone = aPhone(aUser(null));
  const { configure } = phone.capabilities.monitor;
  const monitoring = { dsn: 'http://app@server.test/api/faults/1', pseudonym: 'user-f00d' };
  phone.server.on(system.monitoring, () => ({ monitoring: { pseudonym: 'user-f00d' } }));
  await phone.signIn();
  expect(configure.mock.calls).toEqual([[monitoring]]);

  await phone.kill();
  configure.mockClear();
  phone.server.online = false;
  await phone.launch();
  await press('Sign out');
  expect(configure.mock.calls).toEqual([[monitoring], [{ dsn: monitoring.dsn }]]);
});

test('a sign-out clears the temporary copies of picked and shared files, and a restart does not', async () => {
  const phone = aPhone(aUser(null));
  await phone.signIn();
  await phone.kill();
  const clearTemporary = jest.fn(async () => {});
  Object.assign(phone.capabilities.storage.files, { clearTemporary });
  await phone.launch();
  expect(clearTemporary).not.toHaveBeenCalled();

  await press('Sign out');
  expect(clearTemporary).toHaveBeenCalled();
});
