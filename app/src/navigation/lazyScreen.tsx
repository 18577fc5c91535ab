import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { type ComponentType, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps, useErrorBoundary } from 'react-error-boundary';
import { useCapabilities } from '../core/context';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { Button, EmptyState, Screen, Spinner } from '../ui';

function Failed({ resetErrorBoundary }: FallbackProps) {
  const t = useStrings(commonStrings);
  return (
    <Screen title={t.appName}>
      <EmptyState icon={CircleAlert} title={t.screenFailed} detail={t.screenFailedDetail}>
        <Button label={t.tryAgain} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/**
 * A screen whose code a browser fetches apart, and whose failure leaves the rest of the app standing.
 * React's own `lazy` would hold its spinner up for 300 ms even when the code has been preloaded.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  loaded?: { View: ComponentType<Props> },
): LazyScreen<Props> {
  const preload = async () => (loaded ??= { View: await load() });

  function Loader(props: Props) {
    const [screen, setScreen] = useState(loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => void preload().then(setScreen, showBoundary), [showBoundary]);
    return screen ? <screen.View {...props} /> : <Spinner />;
  }

  const Guarded = (props: Props) => (
    <ErrorBoundary FallbackComponent={Failed} onError={useCapabilities().monitor.report}>
      <Loader {...props} />
    </ErrorBoundary>
  );
  return Object.assign(Guarded, { preload });
}
