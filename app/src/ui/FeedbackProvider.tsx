import { SECOND } from '@online-classes/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { type Feedback, FeedbackContext, type Question } from './feedback';
import { Text } from './Text';
import { radius, space, useColors } from './theme';

const TOAST_MS = 5 * SECOND;
const CLEAR_OF_TAB_BAR = 88;

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const t = useStrings(commonStrings);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const [asking, setAsking] = useState<Question & { resolve: (yes: boolean) => void }>();

  const feedback = useMemo<Feedback>(
    () => ({
      toast: (message) => setToast({ message }),
      confirm: (question) => new Promise((resolve) => setAsking({ ...question, resolve })),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function answer(yes: boolean) {
    setAsking(undefined);
    asking?.resolve(yes);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {asking && (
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
      )}
      <View
        aria-live="polite"
        style={{
          position: 'absolute',
          left: space.lg,
          right: space.lg,
          bottom: bottom + CLEAR_OF_TAB_BAR,
          alignItems: 'center',
          pointerEvents: 'none',
        }}
      >
        {toast && (
          <View
            style={{
              maxWidth: 520,
              padding: space.lg,
              borderRadius: radius.tile,
              backgroundColor: colors.text,
            }}
          >
            <Text style={{ color: colors.surface }}>{toast.message}</Text>
          </View>
        )}
      </View>
    </FeedbackContext>
  );
}
