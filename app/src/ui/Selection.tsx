import { xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import { Row, Stack } from './Layout';
import { Tick } from './Tick';

/** Ticking rows in order to act on many at once. Only rows that are still listed count as ticked. */
export function useSelection(items: { id: string }[] = []) {
  const t = useStrings(commonStrings);
  const [ticked, setTicked] = useState<string[]>([]);
  const all = items.map(({ id }) => id);
  const ids = all.filter((id) => ticked.includes(id));
  const allTicked = ids.length === all.length;

  return {
    ids,
    clear: () => setTicked([]),
    tick: (id: string, name: string) => (
      <Tick
        role="checkbox"
        hideLabel
        label={t.select(name)}
        checked={ids.includes(id)}
        onPress={() => setTicked(xor(ids, [id]))}
      />
    ),
    /** Goes above the list, with the buttons that act on what is ticked. */
    bar: (actions: ReactNode) => (
      <Row wrap gap="sm">
        <Stack style={{ width: 200 }}>
          <Tick
            role="checkbox"
            label={ids.length > 0 ? t.selected(ids.length) : t.selectAll}
            checked={allTicked}
            onPress={() => setTicked(allTicked ? [] : all)}
          />
        </Stack>
        {ids.length > 0 && actions}
      </Row>
    ),
  };
}
