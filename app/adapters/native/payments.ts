import { Linking, Platform, Share } from 'react-native';
import type { PaymentProvider } from '../../src/capabilities';
import { payPageSheet } from '../payPage';

// The system's browser, from which UPI apps open as the gateway expects.
const openLink = (url: string) => Linking.openURL(url);

export const payments: PaymentProvider = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  Sheet: payPageSheet(openLink),
  openLink,
  shareLink: async (message) =>
    (await Share.share({ message })).action === Share.dismissedAction ? 'cancelled' : 'shared',
};
