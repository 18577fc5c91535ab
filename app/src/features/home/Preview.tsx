import type { ReactNode } from 'react';
import { useStrings } from '../../core/i18n/catalogue';
import type { Reading } from '../../core/queries';
import { Button, EmptyLine, List, Loaded, Section } from '../../ui';
import { homeStrings } from './strings';

export const ROWS_SHOWN = 3;

interface SectionProps {
  title: string;
  onSeeAll?: () => void;
}

export function HomeSection({ title, onSeeAll, children }: SectionProps & { children: ReactNode }) {
  const t = useStrings(homeStrings);
  const seeAll = onSeeAll && (
    <Button kind="quiet" label={t.seeAll} spokenLabel={t.seeAllOf(title)} onPress={onSeeAll} />
  );
  return (
    <Section title={title} action={seeAll}>
      {children}
    </Section>
  );
}

interface Props<Item> extends SectionProps {
  reading: Reading<Item[]>;
  /** Without it, the section shows only when it has items. */
  empty?: string;
  rows?: number;
  children: (item: Item) => ReactNode;
}

/** The first few rows of a list. */
export function Preview<Item>({ reading, empty, rows = ROWS_SHOWN, children, ...section }: Props<Item>) {
  if (!empty && !reading.data?.length) return null;
  return (
    <HomeSection {...section}>
      <Loaded reading={reading}>
        {(items) =>
          empty && items.length === 0 ? (
            <EmptyLine text={empty} />
          ) : (
            <List>{items.slice(0, rows).map(children)}</List>
          )
        }
      </Loaded>
    </HomeSection>
  );
}
