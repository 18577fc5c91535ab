import { accounts } from '@online-classes/contract';
import { IsRestoringProvider, QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useColorScheme, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { DeviceContext, SignedInContext, useAccount, useDevice, useUser } from './core/context';
import type { Device } from './core/device';
import { LanguageProvider } from './core/i18n/language';
import { useRead } from './core/queries';
import { SignInScreen } from './features/accounts/SignInScreen';
import { lazyScreen } from './navigation/lazyScreen';
import { Navigation } from './navigation/Navigation';
import { palettes, ThemeContext, WIDE_FROM } from './ui';
import { FeedbackProvider } from './ui/FeedbackProvider';

/** A browser measures its insets only once something is drawn. They are nearly always zero, so it does not wait. */
const UNMEASURED = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  frame: { x: 0, y: 0, width: 0, height: 0 },
};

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

/** Draws nothing, so that the reply redraws nothing unless the user has changed. */
function FollowUser() {
  const { sessions } = useDevice();
  const { data: me } = useRead(accounts.me, {}, { gcTime: 0 });
  useEffect(() => me && sessions.updateUser(me), [sessions, me]);
  return null;
}

/** The first screen is painted from the stored copy, and only then do its reads go to the server. */
const PaintFirst = ({ children }: { children: ReactNode }) => (
  <IsRestoringProvider value={useDeferredValue(false, true)}>{children}</IsRestoringProvider>
);

function SignedInApp({ startAtHome }: { startAtHome: boolean }) {
  const { role } = useUser();
  // Drawing Home once, with what is stored, is quicker than drawing it empty and then again.
  if (!useStore(useAccount().cache.isRestored)) return null;
  return (
    <PaintFirst>
      {role ? <Navigation key={role} startAtHome={startAtHome} /> : <RoleSetupScreen />}
      <FollowUser />
    </PaintFirst>
  );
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
      <QueryClientProvider client={cache.client}>
        <SignedInApp startAtHome={firstSession !== session.name} />
      </QueryClientProvider>
    </SignedInContext>
  );
}

export const App = ({ device }: { device: Device }) => (
  <DeviceContext value={device}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics ?? UNMEASURED}>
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
