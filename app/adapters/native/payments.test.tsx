import { render } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { payments } from './payments';

test.each([
  ['opens', () => Promise.resolve(), 'handed_over'],
  ['is missing', () => Promise.reject(new Error('No Activity found to handle Intent')), 'failed'],
])('when the system’s browser %s, the sheet closes', async (_, openURL, outcome) => {
  jest.spyOn(Linking, 'openURL').mockImplementationOnce(openURL);
  const onClose = jest.fn();
  await render(<payments.Sheet payUrl="https://classes.test/pay/token" onClose={onClose} />);
  expect([Linking.openURL.mock.calls, onClose.mock.calls]).toEqual([
    [['https://classes.test/pay/token']],
    [[outcome]],
  ]);
});

test('sharing succeeds, is dismissed, or fails', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: 'sharedAction' })
    .mockResolvedValueOnce({ action: 'dismissedAction' })
    .mockRejectedValueOnce(new Error('Failed'));
  expect([await payments.shareLink('link'), await payments.shareLink('link')]).toEqual([
    'shared',
    'cancelled',
  ]);
  await expect(payments.shareLink('link')).rejects.toThrow('Failed');
});
