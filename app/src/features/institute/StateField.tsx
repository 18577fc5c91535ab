import { STATES } from '@online-classes/contract';
import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '../../core/i18n/catalogue';
import { type FieldProps, Picker, useField } from '../../ui/form';
import { instituteStrings } from './strings';

const ALL = sortBy(
  Object.entries(STATES).map(([id, name]) => ({ id, name })),
  ['name'],
);

const nothingMore = () => Promise.resolve();

export function StateField<Values extends FieldValues>({
  hint,
  ...field
}: Omit<FieldProps<Values, string>, 'label'>) {
  const { value, change, error } = useField<Values, string>(field);
  const [search, setSearch] = useState<string>();
  const data = ALL.filter(({ name }) => name.toLowerCase().includes(search?.toLowerCase() ?? ''));
  const pages = { data, error: null, hasNextPage: false, refetch: nothingMore, fetchNextPage: nothingMore };
  return (
    <Picker
      label={useStrings(instituteStrings).state}
      hint={hint}
      error={error}
      options={{ pages, search, setSearch }}
      chosen={ALL.filter(({ id }) => id === value)}
      onChange={([state]) => change(state?.id ?? '')}
    />
  );
}
