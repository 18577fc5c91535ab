import { batches } from '@online-classes/contract';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '../../core/i18n/catalogue';
import { useSearch } from '../../core/queries';
import { type FieldProps, type Named, Picker, useField } from '../../ui/form';
import { BatchPicker } from '../batches/BatchPicker';
import { examStrings } from './strings';

/** One batch, and any others for someone who teaches more than one. */
export function BatchesField<Values extends FieldValues>({
  disabled,
  ...field
}: Omit<FieldProps<Values, string[]>, 'label'>) {
  const t = useStrings(examStrings);
  const {
    value: [first, ...others],
    change,
    error,
  } = useField<Values, string[]>(field);
  const options = useSearch(batches.list, { query: { limit: 100 } });
  const [picked, setPicked] = useState<Named[]>([]);
  const listed = options.pages.data ?? [];
  const showsOthers = disabled ? others.length > 0 : listed.length > 1 || options.search !== undefined;
  const set = (...ids: string[]) => change([...new Set(ids)]);
  return (
    <>
      <BatchPicker value={first} error={error} disabled={disabled} onChange={(id) => set(id, ...others)} />
      {first !== undefined && showsOthers && (
        <Picker
          multiple
          label={t.alsoFor}
          disabled={disabled}
          options={{ ...options, pages: { ...options.pages, data: listed.filter(({ id }) => id !== first) } }}
          captionOf={({ course }) => course.title}
          chosen={others.map(
            (id) => [...picked, ...listed].find((batch) => batch.id === id) ?? { id, name: '…' },
          )}
          onChange={(chosen) => {
            setPicked(chosen);
            set(first, ...chosen.map(({ id }) => id));
          }}
        />
      )}
    </>
  );
}
