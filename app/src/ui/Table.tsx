import type { ReactNode } from 'react';
import { Card, Row, Stack } from './Layout';
import { List, ListRow, type ListRowProps } from './List';
import { Text } from './Text';
import { space, TOUCH_TARGET, useColors, useWide } from './theme';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  /** Its share of the width. The default is 1. */
  weight?: number;
  end?: boolean;
}

interface Props<Item> {
  label: string;
  items: Item[];
  columns: Column<Item>[];
  /** The same item on a phone. Its `onPress` also makes the table's first cell a link. */
  row: (item: Item) => ListRowProps;
  /** The box that selects a row, which must stand outside that link. */
  tick?: (item: Item) => ReactNode;
}

/** A table on a laptop, and a list on a phone. */
export function Table<Item extends { id: string }>({ label, items, columns, row, tick }: Props<Item>) {
  const { line } = useColors();
  if (!useWide())
    return (
      <List>
        {items.map((item) =>
          tick ? (
            <Row key={item.id} gap="none" style={{ paddingLeft: space.sm }}>
              {tick(item)}
              <Stack grow>
                <ListRow {...row(item)} />
              </Stack>
            </Row>
          ) : (
            <ListRow key={item.id} {...row(item)} />
          ),
        )}
      </List>
    );

  const placed = ({ weight = 1, end }: Column<Item>) =>
    ({ justify: end ? 'end' : 'start', style: { flex: weight } }) as const;

  function cellOf(item: Item, column: Column<Item>, first: boolean) {
    const value = column.cell(item);
    const onPress = first && row(item).onPress;
    const content =
      typeof value === 'string' ? (
        <Text variant={first ? 'strong' : 'body'} tone={onPress ? 'brand' : undefined}>
          {value}
        </Text>
      ) : (
        value
      );
    if (!onPress) return content;
    return (
      <Touchable onPress={onPress} style={{ flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET }}>
        {content}
      </Touchable>
    );
  }

  return (
    <Card role="table" aria-label={label} padding="none" gap="none">
      <Row role="row" padding="md" style={{ paddingHorizontal: space.xl }}>
        {columns.map((column) => (
          <Row key={column.title} role="columnheader" {...placed(column)}>
            <Text variant="label" muted>
              {column.title}
            </Text>
          </Row>
        ))}
      </Row>
      {items.map((item) => (
        <Row
          key={item.id}
          role="row"
          padding="xs"
          style={{ minHeight: 57, paddingHorizontal: space.xl, borderTopWidth: 1, borderColor: line }}
        >
          {columns.map((column, index) => (
            <Row key={column.title} role="cell" gap="sm" {...placed(column)}>
              {index === 0 && tick?.(item)}
              {cellOf(item, column, index === 0)}
            </Row>
          ))}
        </Row>
      ))}
    </Card>
  );
}
