import { accounts } from '@online-classes/contract';
import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import type { Capabilities } from './capabilities';
import { DeviceContext, SignedInContext, useDevice, useUser } from './core/context';
import { createDevice } from './core/device';
import { LanguageProvider } from './core/i18n/language';
import { useRead } from './core/queries';
import { SignInScreen } from './features/accounts/SignInScreen';
import { queuedSubmissions } from './features/assignments/queue';
import { queuedMessages } from './features/chat/messageQueue';
import { queuedDoubts, queuedReplies } from './features/doubts/queue';
import { watchedMinutes } from './features/classes/recording/watching';
import { attemptSteps } from './features/exams/attempt/answerQueue';
import { playbackPositions } from './features/files/player/positions';
import { lazyScreen } from './navigation/lazyScreen';
import { Navigation } from './navigation/Navigation';
import { palettes, Spinner, ThemeContext, WIDE_FROM } from './ui';
import { FeedbackProvider } from './ui/FeedbackProvider';

/** Every kind of write that waits for the network. */
const QUEUED_WRITES = [
  attemptSteps,
  playbackPositions,
  watchedMinutes,
  queuedSubmissions,
  queuedDoubts,
  queuedReplies,
  queuedMessages,
];

const RoleSetupScreen = lazyScreen(
  async () => (await import('./features/onboarding/RoleSetupScreen')).RoleSetupScreen,
);

function Themed({ children }: { children: ReactNode }) {
  const colors = palettes[useColorScheme() === 'dark' ? 'dark' : 'light'];
  const wide = useWindowDimensions().width >= WIDE_FROM;
  const theme = useMemo(() => ({ colors, wide }), [colors, wide]);
  return (
    <ThemeContext value={theme}>
      <View style={{ flex: 1, backgroundColor: colors.ground }}>{children}</View>
    </ThemeContext>
  );
}

function SignedInApp({ startAtHome }: { startAtHome: boolean }) {
  const { sessions } = useDevice();
  const { role } = useUser();
  const { data: me } = useRead(accounts.me, {}, { gcTime: 0 });
  useEffect(() => me && sessions.updateUser(me), [sessions, me]);
  // Drawing Home once, with what is stored, is quicker than drawing it empty and then again.
  if (useIsRestoring()) return <Spinner />;
  return role ? <Navigation key={role} startAtHome={startAtHome} /> : <RoleSetupScreen />;
}

function Root() {
  const signedIn = useStore(useDevice().signedIn);
  // A link opens after the first sign-in. The next person starts at Home, and not where the last one left off.
  const [firstSession, setFirstSession] = useState<string>();
  if (!signedIn) return <SignInScreen />;

  const { cache, session } = signedIn.account;
  if (!firstSession) setFirstSession(session.name);
  return (
    <SignedInContext key={session.name + session.userId} value={signedIn}>
      <PersistQueryClientProvider {...cache.provider}>
        <SignedInApp startAtHome={firstSession !== session.name} />
      </PersistQueryClientProvider>
    </SignedInContext>
  );
}

export function createApp(capabilities: Capabilities) {
  const device = createDevice(capabilities, QUEUED_WRITES);
  const App = () => (
    <DeviceContext value={device}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Themed>
          <LanguageProvider>
            <FeedbackProvider>
              <Root />
            </FeedbackProvider>
          </LanguageProvider>
        </Themed>
      </SafeAreaProvider>
    </DeviceContext>
  );
  return { App, stop: device.stop };
}
