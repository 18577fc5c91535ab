import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { space, useWide } from './theme';

/**
 * The chips above a screen's list. On a phone they keep to one line, which scrolls from edge to edge,
 * and `picker` goes first so that it starts in view.
 */
export function FilterBar({ picker, children }: { picker?: ReactNode; children: ReactNode }) {
  const wide = useWide();
  // The keys keep what was picked when a tablet is turned.
  const parts = [<Fragment key="chips">{children}</Fragment>, <Fragment key="picker">{picker}</Fragment>];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -space.lg, marginVertical: -space.xs }}
      contentContainerStyle={[
        // The room above and below is for the focus ring.
        { alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
        wide && { width: '100%', flexWrap: 'wrap', justifyContent: 'space-between' },
      ]}
    >
      {wide ? parts : parts.reverse()}
    </ScrollView>
  );
}
