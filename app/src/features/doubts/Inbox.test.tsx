import { randomUUID } from 'node:crypto';
import { batches, doubts } from '@online-classes/contract';
import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { press, tap } from '../../../test/acting';
import { aPhone, aUser } from '../../../test/phone';
import { page } from '../../../test/scriptedServer';

const course = { id: randomUUID(), title: 'NEET', description: '', subjects: ['Physics'], archived: false };
const aBatch = (name) => ({ id: randomUUID(), name, course, teachers: [], studentCount: 1, archived: false });
const filters = () =>
  screen
    .getAllByLabelText(/^(Batch: |Subject$)/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

test('the batch leads the line of filters on a phone, and stays chosen when the screen widens', async () => {
  const { server, signIn } = aPhone(aUser('teacher'));
  const taught = [aBatch('Morning'), aBatch('Evening')];
  server.on(batches.list, () => page(...taught));
  server.on(doubts.list, () => page());
  await signIn();
  await tap('tab', 'Doubts');
  await press('Batch: All batches');
  await tap('radio', 'Evening');
  expect(filters()).toEqual(['Batch: Evening', 'Subject']);

  await act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width: 1280 } }));
  expect(filters()).toEqual(['Subject', 'Batch: Evening']);
});
