import { useStrings } from '../../core/i18n/catalogue';
import { EmptyState, Screen } from '../../ui';
import { totalSize, useAllSaved } from './saved';
import { SavedList } from './SavedList';
import { fileStrings } from './strings';

export function SavedScreen() {
  const t = useStrings(fileStrings);
  const saved = useAllSaved();
  return (
    <Screen
      title={t.savedTitle}
      subtitle={saved.length > 0 ? t.savedTotal(saved.length, totalSize(saved)) : undefined}
      width="form"
    >
      {saved.length === 0 ? (
        <EmptyState title={t.nothingSaved} detail={t.nothingSavedDetail} />
      ) : (
        <SavedList saved={saved} />
      )}
    </Screen>
  );
}
