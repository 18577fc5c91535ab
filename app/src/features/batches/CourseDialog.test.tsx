import { randomUUID } from 'node:crypto';
import { batches } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, sees, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

test('the admin says of each changed subject whether it was renamed or replaced', async () => {
  const { server, signIn } = aPhone(aUser('admin'));
  const subjects = ['Phisics', 'Chemistry', 'Maths'];
  server.on(batches.courses, () =>
    page({ id: randomUUID(), title: 'NEET', description: '', subjects, archived: false }),
  );
  server.on(batches.list, () => page());
  const saves = server.on(batches.saveCourse);
  await signIn();
  await tap('tab', 'Batches');
  await press('Edit NEET');
  await fireEvent.changeText(await screen.findByLabelText('Subjects'), 'Physics, Chemistry, Biology');
  await press('Save');
  await sees('Is “Physics” the new name of “Phisics”?');
  await press('Yes, rename it');
  await sees('Is “Biology” the new name of “Maths”?');
  await press('No, it is new');
  expect(saves.mock.lastCall[0].body.renamedSubjects).toEqual([{ from: 'Phisics', to: 'Physics' }]);
});
