import { SECOND } from '@online-classes/contract';
import {
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
  type Route,
} from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { View } from 'react-native';
import { useCapabilities, useOnline, useUser } from '../core/context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { facts } from '../core/i18n/format';
import type { ScreenName, SectionName } from '../core/routes';
import { Later, palettes, useColors, useWide } from '../ui';
import { Alerting } from './Alerting';
import { ScreenFrame, SectionFrame } from './Frames';
import { linkingFor, sectionAbove } from './linking';
import { useMenu } from './menus';
import { PlainStack, PlainTabs } from './plainNavigators';
import { SCREENS } from './screens';
import { SECTIONS } from './sections';
import { Sidebar } from './Sidebar';
import { TabBar } from './TabBar';
import { UpdateBar } from './UpdateBar';

const PRELOAD_AFTER_MS = 2 * SECOND;

function Sections() {
  const wide = useWide();
  const { updates } = useCapabilities();
  return (
    <PlainTabs.Navigator
      layout={({ state, children }) => (
        <>
          {children}
          {updates && <UpdateBar updates={updates} />}
          {!wide && <TabBar current={state.routeNames[state.index] as SectionName} />}
        </>
      )}
    >
      {Object.keys(SECTIONS).map((name) => (
        <PlainTabs.Screen key={name} name={name} component={SectionFrame} />
      ))}
    </PlainTabs.Navigator>
  );
}

function WithSidebar({
  routes: [sections, ...opened],
  children,
}: {
  routes: Route<string>[];
  children: ReactNode;
}) {
  const top = opened.at(-1)?.name as ScreenName | undefined;
  const { all } = useMenu();
  // A screen belongs to the section whose address it extends, however it was reached.
  const section =
    (top && sectionAbove(top, all)) ?? (sections && getFocusedRouteNameFromRoute(sections)) ?? 'Home';
  const shown = useWide() && !(top && SCREENS[top].immersive);
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {shown && <Sidebar current={top === 'Profile' || top === 'Notifications' ? top : section} />}
      <View style={{ flex: 1 }}>{children}</View>
    </View>
  );
}

/** Once the first screen is up, fetches the code of the user's other screens, so that they open at once and offline. */
function usePreloading() {
  const { role } = useUser();
  const { all } = useMenu();
  const online = useOnline();
  const preload = useEffectEvent(() => {
    const own = [
      ...all.map((name) => SECTIONS[name]),
      ...Object.values(SCREENS).filter(({ roles }) => role && roles.includes(role)),
    ];
    void Promise.allSettled(own.map((screen) => screen.View.preload()));
  });
  useEffect(() => {
    if (!online) return;
    const timer = setTimeout(() => preload(), PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, [online]);
}

export function Navigation({ startAtHome }: { startAtHome: boolean }) {
  const { appName } = useStrings(commonStrings);
  const colors = useColors();
  const Stack = useCapabilities().NativeStack ?? PlainStack;
  const { all } = useMenu();
  const linking = useMemo(() => linkingFor(all), [all]);
  usePreloading();
  return (
    <NavigationContainer
      linking={linking}
      initialState={startAtHome ? { routes: [{ name: 'Sections' }] } : undefined}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.ground } }}
      documentTitle={{ formatter: (options) => facts(options?.title as string | undefined, appName) }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, statusBarStyle: colors === palettes.dark ? 'light' : 'dark' }}
        layout={({ state, children }) => <WithSidebar routes={state.routes}>{children}</WithSidebar>}
      >
        <Stack.Screen name="Sections" component={Sections} />
        {Object.keys(SCREENS).map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenFrame} />
        ))}
      </Stack.Navigator>
      <Later>
        <Alerting />
      </Later>
    </NavigationContainer>
  );
}
