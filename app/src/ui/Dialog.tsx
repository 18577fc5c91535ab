import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { IconButton } from './Button';
import { Card, Row } from './Layout';
import { Overlay } from './Overlay';
import { Heading } from './Text';
import { space, useColors, useWide } from './theme';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  children: ReactNode;
}

/** A sheet within the thumb's reach on a phone, and a centred box on a laptop. It is open while it is rendered. */
export function Dialog({ title, onClose, actions, children }: Props) {
  const t = useStrings(commonStrings);
  const { scrim } = useColors();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const sheet = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, paddingBottom: insets.bottom };

  return (
    <Overlay label={title} transparent onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          alignItems: 'center',
          justifyContent: wide ? 'center' : 'flex-end',
          paddingTop: insets.top,
          backgroundColor: scrim,
        }}
      >
        <Card
          padding={wide ? 'sm' : 'none'}
          gap="none"
          style={[{ width: '100%', maxWidth: 540, maxHeight: '92%', zIndex: 1 }, !wide && sheet]}
        >
          <Row justify="between" padding="sm" style={{ paddingLeft: space.lg }}>
            <Heading>{title}</Heading>
            <IconButton icon={X} label={t.close} onPress={onClose} />
          </Row>
          <ScrollView
            // Long text with nothing to press must still scroll by keyboard.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: space.lg, padding: space.lg, paddingTop: space.xs }}
          >
            {children}
          </ScrollView>
          {actions && (
            <Row wrap justify="end" gap="sm" padding="lg" style={{ paddingTop: space.sm }}>
              {actions}
            </Row>
          )}
        </Card>
        <Touchable role="none" aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Overlay>
  );
}
