import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button } from '../Button';
import { Text } from '../Text';

/** For a dialog that holds typed text. `question` stands in for its actions while it is being asked. */
export function useDiscardQuestion(typed: boolean, onClose: () => void) {
  const t = useStrings(commonStrings);
  const [asking, setAsking] = useState(false);
  return {
    leave: () => (typed ? setAsking(true) : onClose()),
    question: asking ? (
      <>
        <Text role="alert" variant="strong" style={{ width: '100%' }}>
          {t.discardChanges}
        </Text>
        <Button kind="quiet" label={t.keepEditing} onPress={() => setAsking(false)} />
        <Button kind="danger" label={t.discard} onPress={onClose} />
      </>
    ) : undefined,
  };
}
