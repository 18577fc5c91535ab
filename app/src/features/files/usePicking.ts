import { type FilePurpose, isRefusal, sizeLimit, UPLOAD_RULES } from '@online-classes/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useCapabilities } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useErrorText } from '../../core/i18n/errors';
import type { LocalFile } from '../../fileCapabilities';
import { useFeedback } from '../../ui';
import { guessKind, prepare } from './prepare';
import { fileStrings } from './strings';

export interface PickingOptions {
  purpose: FilePurpose;
  /** How many more files can be taken. */
  room: number;
  /** Takes what is pasted anywhere on the screen, so give it to one picker of a screen at most. */
  takesPaste?: boolean;
  onPicked: (files: LocalFile[]) => void;
  /** A cheap phone takes seconds over a photo, and whatever is sent meanwhile would go without it. */
  onPreparing?: (preparing: boolean) => void;
}

export type Picking = ReturnType<typeof usePicking>;

/** Each way of picking. Good files come out compressed and checked, and each of the rest leaves a sentence in `problems`. */
export function usePicking({ purpose, room, takesPaste, onPicked, onPreparing }: PickingOptions) {
  const t = useStrings(fileStrings);
  const errorText = useErrorText();
  const { toast } = useFeedback();
  const device = useCapabilities();
  const { pickers, permissions } = device;
  const [problems, setProblems] = useState<string[]>([]);
  const [cameraDenied, setCameraDenied] = useState(false);
  const documentTypes = (['pdf', 'video'] as const).filter((kind) => UPLOAD_RULES[purpose].limits[kind]);

  function explain(file: LocalFile, error: unknown) {
    const limit = isRefusal(error, 'file_too_large') && sizeLimit(purpose, guessKind(file));
    return t.about(file.name, limit ? t.overLimit(file.size, limit) : errorText(error));
  }

  async function take(picked: LocalFile[]) {
    if (picked.length === 0) return;
    const good: LocalFile[] = [];
    const found = picked.length > room ? [t.leftOut(picked.length - room)] : [];
    onPreparing?.(true);
    // One at a time, since a cheap phone has the memory for only one decoded photo.
    for (const file of picked.slice(0, room)) {
      try {
        good.push(await prepare(device, purpose, file));
      } catch (error) {
        found.push(explain(file, error));
      }
    }
    onPreparing?.(false);
    setCameraDenied(false);
    setProblems(found);
    if (good.length > 0) onPicked(good);
  }

  const listening = useIsFocused() && takesPaste;
  const takePasted = useEffectEvent(take);
  useEffect(
    () => (listening ? pickers.onPaste?.((files) => void takePasted(files)) : undefined),
    [listening, pickers],
  );

  return {
    problems,
    cameraDenied,
    documentTypes,
    take,
    camera: async () => {
      const outcome = (await permissions.request('camera')) ? await pickers.camera() : 'denied';
      setCameraDenied(outcome === 'denied');
      if (outcome === 'tap_again') toast(t.tapAgain);
      else if (outcome !== 'denied') await take(outcome);
    },
    gallery: async () => take(await pickers.gallery(room)),
    documents: async () => take(await pickers.documents(documentTypes, room)),
  };
}
