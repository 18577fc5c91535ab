import { batches, exams } from '@online-classes/contract';
import { fireEvent, screen } from '@testing-library/react-native';
import { press, tap } from '../../../../test/acting';
import { aPhone, aUser } from '../../../../test/phone';
import { page } from '../../../../test/scriptedServer';

test('pasted questions are not thrown away without asking', async () => {
  const { server, signIn } = aPhone(aUser('teacher'));
  for (const list of [batches.list, exams.list]) server.on(list, () => page());
  await signIn();
  await tap('tab', 'Tests');
  for (const button of ['New test', 'Import a paper']) await press(button);
  await fireEvent.changeText(screen.getByLabelText('Or paste the questions'), '1. Why?');

  for (const button of ['Close', 'Keep editing']) await press(button);
  expect(screen.getByDisplayValue('1. Why?')).toBeOnTheScreen();
  for (const button of ['Close', 'Discard']) await press(button);
  expect(screen.queryByDisplayValue('1. Why?')).toBeNull();
});
