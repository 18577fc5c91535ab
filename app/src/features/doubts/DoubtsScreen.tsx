import { useStrings } from '../../core/i18n/catalogue';
import { useGo } from '../../core/routes';
import { Button, EmptyState, Screen } from '../../ui';
import { doubtStrings } from './strings';

export function DoubtsScreen() {
  const t = useStrings(doubtStrings);
  const go = useGo();
  return (
    <Screen title={t.title}>
      <EmptyState title={t.askInClass} detail={t.askInClassDetail}>
        <Button kind="secondary" label={t.seeClasses} onPress={() => go.section('Classes')} />
      </EmptyState>
    </Screen>
  );
}
