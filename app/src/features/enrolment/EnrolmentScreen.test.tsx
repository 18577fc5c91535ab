import { enrolment } from '@online-classes/contract';
import { screen, within } from '@testing-library/react-native';
import { tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

test('a student’s tick box stands outside the button that opens them, where a screen reader can reach it', async () => {
  const { server, signIn } = aPhone(aUser('admin'));
  server.on(enrolment.students, () =>
    page({ ...aUser('student'), name: 'Ravi Das', rollNumber: null, batches: [] }),
  );
  await signIn();
  await tap('tab', 'Enrolment');
  expect(await screen.findByRole('checkbox', { name: /Ravi Das/ })).toBeOnTheScreen();
  expect(within(screen.getByRole('button', { name: /^Ravi Das/ })).queryByRole('checkbox')).toBeNull();
});
