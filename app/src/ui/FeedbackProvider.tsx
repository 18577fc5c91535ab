import { SECOND } from '@online-classes/contract';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type Feedback, FeedbackContext } from './feedback';
import { Text } from './Text';
import { radius, space, useColors } from './theme';
import { useQuestion } from './useQuestion';

const TOAST_MS = 5 * SECOND;
const CLEAR_OF_TAB_BAR = 88;

export function FeedbackProvider({ children }: { children: ReactNode }) {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string }>();
  const { confirm, dialog } = useQuestion();

  const feedback = useMemo<Feedback>(
    () => ({
      toast: (message) => setToast({ message }),
      confirm,
    }),
    [confirm],
  );

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {dialog}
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
