import type { PaymentProvider } from '../../src/capabilities';
import { payPageSheet } from '../payPage';

// In this same tab, since a browser blocks a new one that is opened after waiting for the server.
const openLink = (url: string) => Promise.resolve(location.assign(url));

export const payments: PaymentProvider = {
  platform: 'web',
  Sheet: payPageSheet(openLink),
  openLink,
  shareLink: (text) =>
    // Phones have a share sheet. Most laptops do not.
    typeof navigator.share === 'function'
      ? navigator.share({ text }).then(
          () => 'shared',
          () => 'cancelled',
        )
      : navigator.clipboard.writeText(text).then(() => 'copied'),
};
