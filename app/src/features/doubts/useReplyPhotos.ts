import { type SetStateAction, useState } from 'react';
import type { LocalFile } from '../../fileCapabilities';
import { useAskBeforeLeaving } from '../files/useAskBeforeLeaving';

export type ReplyPhotos = ReturnType<typeof useReplyPhotos>;

/** The photos of an unsent reply. The screen holds them, so that they outlast a look at another doubt. */
export function useReplyPhotos(doubtId = '') {
  const [byDoubt, setByDoubt] = useState<Record<string, LocalFile[]>>({});
  useAskBeforeLeaving(Object.values(byDoubt).flat().length > 0, 'unsent');
  return {
    files: byDoubt[doubtId] ?? [],
    setFiles: (change: SetStateAction<LocalFile[]>) =>
      setByDoubt((all) => ({
        ...all,
        [doubtId]: Array.isArray(change) ? change : change(all[doubtId] ?? []),
      })),
  };
}
