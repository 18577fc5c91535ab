import { chat } from '@online-classes/contract';
import { screen } from '@testing-library/react-native';
import { tap } from '../../test/acting';
import { aPhone, aUser } from '../../test/phone';

test('the count on More is repeated beside the section that it comes from', async () => {
  const { server, signIn } = aPhone(aUser('teacher'));
  server.on(chat.unread, () => ({ count: 2 }));
  await signIn();
  await tap('tab', 'More, 2 unread');
  expect(await screen.findByRole('button', { name: /Chats/ })).toHaveTextContent(/2 new/);
  expect(screen.getAllByText('2 new')).toHaveLength(1);
});
