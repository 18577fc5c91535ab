import {
  createNavigatorFactory,
  type NavigationState,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, use, useState } from 'react';
import { View } from 'react-native';
import type { Navigator } from '../capabilities';
import { ScreenIsShown } from '../ui';
import { browserStackRouter } from './browserStackRouter';

/** Drawn when it is first shown, and kept from then on. While it is hidden, the keyboard cannot reach it. */
function Scene({ shown, children }: { shown: boolean; children: ReactNode }) {
  const [visited, setVisited] = useState(shown);
  const parentIsShown = use(ScreenIsShown);
  if (shown && !visited) setVisited(true);
  return (
    visited && (
      <View style={{ flex: 1, display: shown ? 'flex' : 'none' }}>
        <ScreenIsShown value={shown && parentIsShown}>{children}</ScreenIsShown>
      </View>
    )
  );
}

interface Built {
  state: NavigationState;
  descriptors: Record<string, { render: () => ReactNode }>;
  render: (scenes: ReactNode) => ReactNode;
}

const scenesOf = ({ state, descriptors, render }: Built) =>
  render(
    state.routes.map(({ key }, index) => (
      <Scene key={key} shown={index === state.index}>
        {descriptors[key]?.render()}
      </Scene>
    )),
  );

const Stack = (options: { children: ReactNode }) =>
  scenesOf(useNavigationBuilder(browserStackRouter, options));

const Tabs = (options: { children: ReactNode }) =>
  scenesOf(useNavigationBuilder(TabRouter, { ...options, backBehavior: 'fullHistory' }));

// React Navigation's own views bring headers, a tab bar and animations that we would download and never show.
export const PlainStack = createNavigatorFactory(Stack)() as Navigator;
export const PlainTabs = createNavigatorFactory(Tabs)() as Navigator;
