import { batches } from '@online-classes/contract';
import { useState } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import { useSearch } from '../../core/queries';
import { Stack, useWide } from '../../ui';
import { type Named, Picker } from '../../ui/form';
import { useMyBatches } from './queries';
import { batchStrings } from './strings';

interface Props {
  /** For sharing a line with chips, in a `FilterBar`. */
  compact?: boolean;
  onChange: (batchId: string | undefined) => void;
}

/** Narrows a list to one batch. Someone with a single batch never sees it. */
export function BatchFilter({ compact, onChange }: Props) {
  const t = useStrings(batchStrings);
  const wide = useWide();
  const { pages, ...search } = useSearch(batches.list, { query: {} });
  const everyBatch = { id: '', name: t.allBatches };
  const [chosen, setChosen] = useState<Named[]>([everyBatch]);
  if ((useMyBatches().data?.length ?? 0) < 2) return null;

  function choose(picked: Named[]) {
    setChosen(picked);
    onChange(picked.find(({ id }) => id)?.id);
  }

  const options = { ...search, pages: { ...pages, data: pages.data && [everyBatch, ...pages.data] } };
  return (
    <Stack style={{ width: wide ? 260 : compact ? 184 : '100%' }}>
      <Picker label={t.batch} hideLabel options={options} chosen={chosen} onChange={choose} />
    </Stack>
  );
}
