import { EVERYTHING } from '@online-classes/contract';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Bell from 'lucide-react-native/icons/bell';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useAccount, useUser } from '../core/context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { type ScreenName, type SectionName, useGo } from '../core/routes';
import { useUnreadCount } from '../features/notifications/queries';
import { Avatar, Count, FrameContext, IconButton, NoAccess, Row, Screen, space, Touchable } from '../ui';
import { useMenu } from './menus';
import { type ScreenEntry, SCREENS } from './screens';
import { SECTIONS } from './sections';

function BellAndAvatar() {
  const t = useStrings(commonStrings);
  const go = useGo();
  const unread = useUnreadCount();
  return (
    <Row gap="none">
      <View>
        <IconButton icon={Bell} label={t.unread(unread)} onPress={() => go.to('Notifications')} />
        <Count amount={unread} top={6} left={24} />
      </View>
      <Touchable aria-label={t.profile} onPress={() => go.to('Profile')} style={{ padding: space.xs }}>
        <Avatar name={useUser().name} />
      </Touchable>
    </Row>
  );
}

const BackButton = () => (
  <IconButton icon={ArrowLeft} label={useStrings(commonStrings).back} onPress={useGo().back} />
);

const Forbidden = () => (
  <Screen title={useStrings(commonStrings).appName}>
    <NoAccess />
  </Screen>
);

export function SectionFrame({ route }: { route: { name: string } }) {
  const name = route.name as SectionName;
  const { View: Section } = SECTIONS[name];
  const { all, tabs } = useMenu();
  const { refresh } = useAccount();
  const frame = useMemo(
    () => ({ trailing: <BellAndAvatar />, aboveTabBar: true, onRefresh: () => refresh(EVERYTHING) }),
    [refresh],
  );
  return (
    <FrameContext value={frame}>
      {[...all, ...tabs].includes(name) ? <Section /> : <Forbidden />}
    </FrameContext>
  );
}

const SCREEN_FRAME = { leading: <BackButton /> };

export function ScreenFrame({ route: { name, params } }: { route: { name: string; params?: object } }) {
  const { View: Content, roles } = SCREENS[name as ScreenName] as ScreenEntry<object>;
  const { role } = useUser();
  return (
    <FrameContext value={SCREEN_FRAME}>
      {role && roles.includes(role) ? <Content key={JSON.stringify(params)} {...params} /> : <Forbidden />}
    </FrameContext>
  );
}
