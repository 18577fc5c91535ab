import { isRefusal, Unreachable } from '@online-classes/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { useErrorText } from '../core/i18n/errors';
import type { Reading } from '../core/queries';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { space, useColors } from './theme';

export const Spinner = () => (
  <ActivityIndicator
    size="large"
    aria-label={useStrings(commonStrings).loading}
    color={useColors().action}
    style={{ padding: space.xxl }}
  />
);

export function NoAccess() {
  const t = useStrings(commonStrings);
  return <EmptyState icon={Lock} title={t.noAccess} detail={t.noAccessDetail} />;
}

/** Shows what was read, from the cache if need be, and otherwise why there is nothing to show. */
export function Loaded<Data>({
  reading,
  children,
}: {
  reading: Reading<Data>;
  children: (data: Data) => ReactNode;
}) {
  const t = useStrings(commonStrings);
  const errorText = useErrorText();
  const { data, error, refetch } = reading;
  if (data !== undefined) return children(data);
  if (!error) return <Spinner />;
  if (isRefusal(error, 'no_access')) return <NoAccess />;

  const explanation =
    error instanceof Unreachable
      ? { icon: WifiOff, title: t.notSavedOffline, detail: t.notSavedOfflineDetail }
      : { icon: CircleAlert, title: t.couldNotLoad, detail: errorText(error) };
  return (
    <EmptyState {...explanation}>
      <Button kind="secondary" label={t.tryAgain} onPress={() => refetch()} />
    </EmptyState>
  );
}
