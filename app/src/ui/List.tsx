import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../core/i18n/catalogue';
import { commonStrings } from '../core/i18n/common';
import type { Pages } from '../core/queries';
import { Button } from './Button';
import { Card, Divider, Row, Stack } from './Layout';
import { Loaded } from './Loaded';
import { Text } from './Text';
import { space, useColors, useWide } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  caption?: string;
  leading?: ReactNode;
  /** Beside the text on a laptop, and under it on a phone. */
  badge?: ReactNode;
  /** Buttons of the row's own, outside the part that opens it. */
  trailing?: ReactNode;
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({ title, caption, leading, badge, trailing, selected, onPress }: ListRowProps) {
  const colors = useColors();
  const wide = useWide();
  const content = (
    <Row padding="md" style={{ minHeight: 64, paddingLeft: leading ? space.md : space.lg }}>
      {leading}
      <Stack grow gap="none">
        <Text variant="strong">{title}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
        {!wide && badge && <Row style={{ marginTop: space.xs }}>{badge}</Row>}
      </Stack>
      {wide && badge}
      {onPress && !trailing && <ChevronRight size={20} color={colors.outline} />}
    </Row>
  );
  return (
    <Row
      gap="none"
      style={[
        selected && { backgroundColor: colors.tones.brand.wash },
        Boolean(trailing) && { paddingRight: space.md },
      ]}
    >
      <View style={{ flex: 1 }}>
        {onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content}
      </View>
      {trailing}
    </Row>
  );
}

/** Rows on one card, with a line between them. */
export const List = ({ children }: { children: ReactNode }) => (
  <Card role="list" padding="none" gap="none">
    {Children.toArray(children).map((row, index) => (
      <View role="listitem" key={isValidElement(row) ? row.key : index}>
        {index > 0 && <Divider />}
        {row}
      </View>
    ))}
  </Card>
);

interface PagedProps<Item> {
  pages: Pages<Item>;
  /** Null for a part of a screen that shows only when it has items. */
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A list that grows: its states, its items so far, and the way to more. */
export function Paged<Item>({ pages, empty, children }: PagedProps<Item>) {
  const t = useStrings(commonStrings);
  if (empty === null && !pages.data) return null;
  return (
    <Loaded reading={pages}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <Stack>
            {children(items)}
            {pages.hasNextPage && (
              <Button
                kind="quiet"
                label={t.showMore}
                onPress={() => pages.fetchNextPage({ throwOnError: true })}
              />
            )}
          </Stack>
        )
      }
    </Loaded>
  );
}

const PART_SIZE = 20;

/** Draws a long list that is already in hand a part at a time, so that a cheap phone is not held up. */
export function InParts<Item>({ items, children }: { items: Item[]; children: (item: Item) => ReactNode }) {
  const t = useStrings(commonStrings);
  const [shown, setShown] = useState(PART_SIZE);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {shown < items.length && (
        <Button kind="quiet" label={t.showMore} onPress={() => setShown(shown + PART_SIZE)} />
      )}
    </>
  );
}
