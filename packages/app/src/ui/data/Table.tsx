import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';

import { Fragment } from 'react';
import { View } from 'react-native';

import { Touchable } from '../controls/Touchable';
import { Text } from '../Text';
import { makeStyles, space, TOUCH_TARGET, useIsWide } from '../theme';
import { ListRow } from './Rows';
import { TextOrNode } from './TextOrNode';

export interface Column<Item> {
  title: string;
  render: (item: Item) => ReactNode;
  /** Figures go to the right. */
  align?: 'left' | 'right';
  /** Its share of the width, 1 by default. */
  flex?: number;
}

interface TableProps<Item> {
  /** Names the table for screen readers. */
  label: string;
  columns: readonly Column<Item>[];
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  onPressItem?: (item: Item) => void;
  /** A row for narrow screens. Without it the first column is the row's title and the others wrap below it. */
  renderNarrow?: (item: Item) => ReactNode;
  /** For a few short columns, which fit on a phone as they are. */
  alwaysTable?: boolean;
}

function cellStyle<Item>({ flex = 1, align }: Column<Item>): ViewStyle {
  return { flex, flexDirection: 'row', justifyContent: align === 'right' ? 'flex-end' : 'flex-start' };
}

function NarrowRow<Item>({
  item,
  columns,
  onPressItem,
}: { item: Item } & Pick<TableProps<Item>, 'columns' | 'onPressItem'>): ReactElement {
  const styles = useStyles();
  const [first, ...others] = columns;
  return (
    <ListRow
      onPress={onPressItem && (() => onPressItem(item))}
      title={<TextOrNode bold>{first?.render(item)}</TextOrNode>}
      subtitle={
        <View style={styles.facts}>
          {others.map((column) => (
            <View key={column.title} style={styles.fact}>
              <Text variant="micro">{column.title}</Text>
              <TextOrNode variant="label">{column.render(item)}</TextOrNode>
            </View>
          ))}
        </View>
      }
    />
  );
}

/** Columns on a wide screen and rows on a phone. It draws every item, so page long data with `PagedView`. */
export function Table<Item>({
  label,
  columns,
  items,
  keyOf,
  onPressItem,
  renderNarrow,
  alwaysTable,
}: TableProps<Item>): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();

  if (!isWide && !alwaysTable) {
    return (
      <View role="group" aria-label={label}>
        {items.map((item, index) => (
          <Fragment key={keyOf(item, index)}>
            {renderNarrow ? renderNarrow(item) : <NarrowRow item={item} columns={columns} onPressItem={onPressItem} />}
          </Fragment>
        ))}
      </View>
    );
  }

  const rowStyle = [styles.row, isWide && styles.wideRow];
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[rowStyle, styles.head]}>
        {columns.map((column) => (
          <View key={column.title} role="columnheader" style={cellStyle(column)}>
            <Text variant="micro" bold align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {items.map((item, index) => {
        const cells = columns.map((column) => (
          <View key={column.title} role="cell" style={cellStyle(column)}>
            <TextOrNode variant={isWide ? 'body' : 'caption'} tone="strong" align={column.align}>
              {column.render(item)}
            </TextOrNode>
          </View>
        ));
        return onPressItem ? (
          <Touchable key={keyOf(item, index)} role="row" onPress={() => onPressItem(item)} style={rowStyle}>
            {cells}
          </Touchable>
        ) : (
          <View key={keyOf(item, index)} role="row" style={rowStyle}>
            {cells}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  wideRow: { gap: space.lg },
  head: { minHeight: 34, backgroundColor: colors.surface },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.xs, paddingTop: space.xs },
  fact: { minWidth: 80, maxWidth: '100%' },
}));
