import { batches } from '@online-classes/contract';
import { useEffect, useEffectEvent } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useUser } from '../../core/context';
import { useStrings } from '../../core/i18n/catalogue';
import { useSearch } from '../../core/queries';
import { type FieldProps, Picker, useField } from '../../ui/form';
import { useBatch } from './queries';
import { batchStrings } from './strings';

interface Props {
  value: string | undefined;
  error?: string;
  disabled?: boolean;
  onChange: (batchId: string) => void;
}

export function useOnlyChoice(choices: { id: string }[], onChoose: (id: string) => void) {
  const only = choices.length === 1 ? choices[0]?.id : undefined;
  const choose = useEffectEvent(onChoose);
  useEffect(() => {
    if (only) choose(only);
  }, [only]);
}

export function useNoBatchAdvice() {
  const t = useStrings(batchStrings);
  return useUser().role === 'admin' ? t.makeBatchFirst : t.noOwnBatchesDetail;
}

/** Picks one of the user's batches, and picks it for them when there is only one. */
export function BatchPicker({ value, onChange, ...field }: Props) {
  const t = useStrings(batchStrings);
  const options = useSearch(batches.list, { query: {} });
  const listed = options.pages.data ?? [];
  const chosen = useBatch(value).data ?? listed.find(({ id }) => id === value);

  useOnlyChoice(!value && !options.search ? listed : [], onChange);

  return (
    <Picker
      label={t.batch}
      options={options}
      whenEmpty={useNoBatchAdvice()}
      captionOf={({ course }) => course.title}
      chosen={chosen ? [chosen] : []}
      onChange={([batch]) => batch && onChange(batch.id)}
      {...field}
    />
  );
}

export function BatchField<Values extends FieldValues>({
  disabled,
  ...field
}: Omit<FieldProps<Values, string>, 'label'>) {
  const { value, change, error } = useField<Values, string>(field);
  return <BatchPicker value={value} error={error} disabled={disabled} onChange={change} />;
}
