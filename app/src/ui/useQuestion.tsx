import { useCallback, useState } from 'react';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Question } from './feedback';
import { Text } from './Text';

/** Screens ask through `useFeedback`. An open dialog draws its question inside itself, since iOS shows no second one beside it. */
export function useQuestion() {
  const t = useStrings(commonStrings);
  const [asking, setAsking] = useState<Question & { resolve: (yes: boolean) => void }>();
  const confirm = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsking({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean) {
    setAsking(undefined);
    asking?.resolve(yes);
  }

  const dialog = asking && (
    <Dialog
      title={asking.title}
      onClose={() => answer(false)}
      actions={
        <>
          <Button kind="quiet" label={asking.decline ?? t.cancel} onPress={() => answer(false)} />
          <Button
            kind={asking.destructive ? 'danger' : 'primary'}
            label={asking.action}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text>{asking.detail}</Text>
    </Dialog>
  );
  return { confirm, dialog };
}
