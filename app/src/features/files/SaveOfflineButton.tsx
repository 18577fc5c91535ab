import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button, Progress, Stack, useAction, useFeedback } from '../../ui';
import { removeSaved, type SavedFile, saveOffline, useSaved } from './saved';
import { fileStrings } from './strings';
import { useProgress } from './transfer';

export function useRemoveSaved() {
  const t = useStrings(fileStrings);
  const { remove } = useStrings(commonStrings);
  const account = useAccount();
  const { confirm } = useFeedback();
  return async ({ file, title }: SavedFile) => {
    if (await confirm({ title: t.removeSavedTitle, detail: t.removeSavedDetail(title), action: remove }))
      await removeSaved(account, file);
  };
}

/** Saves a PDF or a video on this device, or removes it again. Unless `iconOnly`, it shows the size first. */
export function SaveOfflineButton({ iconOnly, ...item }: SavedFile & { iconOnly?: boolean }) {
  const t = useStrings(fileStrings);
  const account = useAccount();
  const remove = useRemoveSaved();
  const save = useAction(() => saveOffline(account, item));
  const share = useProgress(item.file.id);
  const look = { iconOnly, kind: iconOnly ? 'plain' : 'secondary' } as const;

  if (useSaved(item.file.id))
    return (
      <Button
        {...look}
        icon={CircleCheck}
        label={t.savedOffline}
        spokenLabel={t.removeSaved(item.title)}
        onPress={() => remove(item)}
      />
    );
  if (share !== undefined)
    return (
      <Stack style={{ width: 104 }}>
        <Progress label={t.saving} share={share} />
      </Stack>
    );
  return (
    <Button
      {...look}
      icon={Download}
      label={iconOnly ? t.saveNamed(item.title) : t.saveOfflineSized(item.file.size)}
      busy={save.busy}
      onPress={save.run}
    />
  );
}
