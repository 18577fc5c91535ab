import { NavigationContext } from '@react-navigation/native';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ComponentRef, createContext, type ReactNode, use, useEffect, useRef } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../core/context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import type { Reading } from '../core/queries';
import { ButtonsFill } from './Button';
import { useAction } from './feedback';
import { Row, Stack } from './Layout';
import { Loaded } from './Loaded';
import { Heading, Text } from './Text';
import { space, useColors, useWide } from './theme';

/** What navigation adds to whichever screen it shows. */
export interface Frame {
  leading?: ReactNode;
  trailing?: ReactNode;
  aboveTabBar?: boolean;
  onRefresh?: () => Promise<void>;
}

export const FrameContext = createContext<Frame>({});

const MAX_WIDTH = { form: 720, full: 1200 };

interface Props {
  title: string;
  subtitle?: string;
  /** Beside the title. */
  status?: ReactNode;
  /** The screen's main buttons: beside the title on a laptop, and under the thumb on a phone. */
  actions?: ReactNode;
  /** Buttons that stay at the bottom at any width. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTH;
  /** When it changes, the screen returns to its top. */
  page?: string | number;
  /** For content that scrolls by itself: it gets all the room, edge to edge. */
  fill?: boolean;
  children: ReactNode;
}

function OfflineBanner() {
  const t = useStrings(commonStrings);
  const { ink, wash } = useColors().tones.warning;
  if (useOnline()) return null;
  return (
    <Row role="status" justify="centre" gap="sm" padding="sm" style={{ backgroundColor: wash }}>
      <WifiOff size={16} color={ink} />
      <Text variant="label" tone="warning" style={{ flexShrink: 0 }}>
        {t.offline}
      </Text>
      <Text variant="caption" tone="warning" numberOfLines={1}>
        {t.offlineDetail}
      </Text>
    </Row>
  );
}

export function Screen({
  title,
  subtitle,
  status,
  actions,
  footer,
  width = 'full',
  page,
  fill,
  children,
}: Props) {
  const colors = useColors();
  const wide = useWide();
  const insets = useSafeAreaInsets();
  const { leading, trailing, aboveTabBar, onRefresh } = use(FrameContext);
  const refresh = useAction(() => onRefresh?.());
  const navigation = use(NavigationContext);
  useEffect(() => navigation?.setOptions({ title }), [navigation, title]);

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [page]);

  const column = {
    width: '100%',
    maxWidth: MAX_WIDTH[width],
    alignSelf: 'center',
    paddingHorizontal: wide ? space.xxl : space.lg,
  } as const;
  const bottomButtons = footer ?? (!wide && actions);
  const paddingBottom = aboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={{
        flex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors.ground,
      }}
    >
      <OfflineBanner />
      <Row gap="sm" style={[column, { minHeight: 64, paddingVertical: wide ? space.xl : space.sm }]}>
        {leading && <View style={{ marginLeft: -space.md, marginRight: -space.xs }}>{leading}</View>}
        <Stack grow gap="none">
          <Heading level={1} variant={leading && !wide ? 'heading' : 'title'} numberOfLines={2}>
            {title}
          </Heading>
          {subtitle ? (
            <Text variant="caption" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {status}
        {wide ? actions : trailing}
      </Row>
      {fill ? (
        <View style={{ flex: 1, paddingBottom }}>{children}</View>
      ) : (
        <ScrollView
          ref={scroller}
          // A page with nothing to press must still scroll by keyboard.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl refreshing={refresh.busy} onRefresh={refresh.run} colors={[colors.action]} />
            )
          }
          contentContainerStyle={[
            column,
            { gap: wide ? space.xl : 20, paddingTop: space.xs, paddingBottom: space.xl + paddingBottom },
          ]}
        >
          {children}
        </ScrollView>
      )}
      {bottomButtons && (
        <View
          style={{
            paddingBottom,
            backgroundColor: colors.surface,
            borderTopWidth: 1,
            borderColor: colors.line,
          }}
        >
          <Row wrap justify="end" gap="sm" style={[column, { paddingVertical: space.sm }]}>
            <ButtonsFill value={!wide}>{bottomButtons}</ButtonsFill>
          </Row>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** For a screen about one thing, whose title is not known until that has been read. */
export function LoadedScreen<Data>({
  title,
  reading,
  children,
}: {
  title: string;
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}) {
  if (reading.data !== undefined) return children(reading.data);
  return (
    <Screen title={title}>
      <Loaded reading={reading}>{children}</Loaded>
    </Screen>
  );
}
