import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useFeedback } from '../../ui';
import { fileStrings } from './strings';

/** For a screen whose files would be lost by going back or reloading. */
export function useAskBeforeLeaving(atRisk: boolean, what: 'unsent' | 'uploading') {
  const question = useStrings(fileStrings).leaving[what];
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { transfers } = useCapabilities();
  useEffect(() => (atRisk ? transfers.askBeforeClosing?.() : undefined), [atRisk, transfers]);
  usePreventRemove(atRisk, ({ data }) => {
    void confirm({ ...question, destructive: true }).then(
      (leave) => leave && navigation.dispatch(data.action),
    );
  });
}
