import { PRIVACY_PAGE_PATH } from '@online-classes/contract';
import { Linking } from 'react-native';
import { useCapabilities } from '../../core/context';
import { useLanguage, useStrings } from '../../core/i18n/catalogue';
import { Button } from '../../ui';
import { accountStrings } from './strings';

export function PrivacyPageButton() {
  const { serverUrl } = useCapabilities().network;
  const language = useLanguage();
  return (
    <Button
      kind="quiet"
      label={useStrings(accountStrings).privacyPage}
      onPress={() => Linking.openURL(`${serverUrl}${PRIVACY_PAGE_PATH}?lang=${language}`)}
    />
  );
}
