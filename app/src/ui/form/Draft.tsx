import { debounce, isEqual } from 'es-toolkit';
import { Fragment, type ReactNode, useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useAccount } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import { Button } from '../Button';
import { Notice } from '../Notice';
import type { Form } from './useForm';

const SAVE_AFTER_MS = 300;

export interface Draft<Values> {
  restored: Values | undefined;
  keep: (values: Values) => void;
  /** Call it once the form has been saved. */
  forget: () => void;
  /** Forgets it, and starts the form afresh. */
  discard: () => void;
}

/** Keeps a long form's unsaved values on the device, so that leaving, reloading or a crash loses no typing. */
export function WithDraft<Values>({
  name,
  children,
}: {
  name: string;
  children: (draft: Draft<Values>) => ReactNode;
}) {
  const { store } = useAccount();
  const key = `draft/${name}`;
  const [restored, setRestored] = useState(() => store.get(key) as Values | undefined);
  const keep = useMemo(
    () => debounce((values: Values) => store.set(key, values), SAVE_AFTER_MS),
    [store, key],
  );
  useEffect(() => keep.flush, [keep]);

  function forget() {
    keep.cancel();
    store.remove(key);
  }
  function discard() {
    forget();
    setRestored(undefined);
  }

  return (
    <Fragment key={restored ? 'restored' : 'fresh'}>{children({ restored, keep, forget, discard })}</Fragment>
  );
}

interface KeeperProps<Values extends FieldValues> {
  form: Form<Values>;
  draft: Draft<Values>;
  /** Tells what a person typed from what the form filled in by itself. */
  worthKeeping: (values: Values) => boolean;
}

/** Place it in the form: it records each change, and says so when the form began from a draft. */
export function DraftKeeper<Values extends FieldValues>({
  form: { fields },
  draft: { keep, forget, restored, discard },
  worthKeeping,
}: KeeperProps<Values>) {
  const t = useStrings(commonStrings);
  const record = useEffectEvent((values: Values) => {
    const changed = restored !== undefined || !isEqual(values, fields.formState.defaultValues);
    if (changed && worthKeeping(values)) keep(values);
    else forget();
  });
  useEffect(
    () => fields.subscribe({ formState: { values: true }, callback: ({ values }) => record(values) }),
    [fields],
  );
  if (!restored) return null;
  return (
    <Notice text={t.draftRestored}>
      <Button kind="plain" label={t.discard} onPress={discard} />
    </Notice>
  );
}
