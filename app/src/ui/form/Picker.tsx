import { xorBy } from 'es-toolkit';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useStrings } from '../../core/i18n/catalogue';
import { commonStrings } from '../../core/i18n/common';
import type { Searchable } from '../../core/queries';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Stack } from '../Layout';
import { Paged } from '../List';
import { Text } from '../Text';
import { Tick } from '../Tick';
import { Field, type FieldProps, useField } from './Field';
import { SearchInput } from '../Input';
import { PickerButton } from '../PickerButton';
import { useArrowKeys } from '../useArrowKeys';

export interface Named {
  id: string;
  name: string;
}

interface Props<Item extends Named> {
  label: string;
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  disabled?: boolean;
  multiple?: boolean;
  options: Searchable<Item>;
  /** What to do when there is nothing to choose. */
  whenEmpty?: string;
  captionOf?: (item: Item) => string | undefined;
  chosen: Named[];
  onChange: (chosen: Named[]) => void;
}

export function Picker<Item extends Named>({
  label,
  hideLabel,
  hint,
  error,
  disabled,
  multiple,
  options,
  whenEmpty,
  captionOf,
  chosen,
  onChange,
}: Props<Item>) {
  const t = useStrings(commonStrings);
  const [open, setOpen] = useState(false);
  const arrowKeys = useArrowKeys();

  function close() {
    setOpen(false);
    options.setSearch(undefined);
  }

  function pick({ id, name }: Item) {
    onChange(multiple ? xorBy(chosen, [{ id, name }], (item) => item.id) : [{ id, name }]);
    if (!multiple) close();
  }

  return (
    <Field label={hideLabel ? undefined : label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={chosen.map(({ name }) => name).join(', ')}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={label} onClose={close} actions={multiple && <Button label={t.done} onPress={close} />}>
          <SearchInput label={t.search} onSearch={options.setSearch} />
          <Paged
            pages={options.pages}
            empty={<Text muted>{options.search ? t.noMatches : (whenEmpty ?? t.nothingToChoose)}</Text>}
          >
            {(items) => (
              <Stack role={multiple ? 'group' : 'radiogroup'} aria-label={label} gap="none">
                {items.map((item, index) => (
                  <Tick
                    key={item.id}
                    role={multiple ? 'checkbox' : 'radio'}
                    {...arrowKeys(index)}
                    label={item.name}
                    hint={captionOf?.(item)}
                    checked={chosen.some(({ id }) => id === item.id)}
                    onPress={() => pick(item)}
                  />
                ))}
              </Stack>
            )}
          </Paged>
        </Dialog>
      )}
    </Field>
  );
}

/** A list of ids in a form. `initial` gives the names of those that it starts with. */
export function MultiPickerField<Values extends FieldValues, Item extends Named>({
  form,
  name,
  initial,
  ...picker
}: FieldProps<Values, string[]> & Pick<Props<Item>, 'options' | 'captionOf'> & { initial: Named[] }) {
  const { change, error } = useField<Values, string[]>({ form, name });
  const [chosen, setChosen] = useState(initial);
  function choose(next: Named[]) {
    setChosen(next);
    change(next.map(({ id }) => id));
  }
  return <Picker multiple chosen={chosen} error={error} onChange={choose} {...picker} />;
}
