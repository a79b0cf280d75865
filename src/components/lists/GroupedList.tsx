import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SCREEN_MARGIN, SPACING, useStyles, type Colors } from '../../theme';
import { AppText, Divider } from '../ui';

export interface ItemGroup<Item> {
  /** Unique in the list. */
  key: string;
  title: string;
  items: readonly Item[];
}

export type GroupedListRow<Item> =
  | { kind: 'title'; key: string; title: string }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'onEndReached' | 'ListHeaderComponent' | 'ListFooterComponent' | 'testID'
> {
  groups: readonly ItemGroup<Item>[];
  /** Pass a module-level function. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  ref?: Ref<FlashListRef<GroupedListRow<Item>>>;
}

/** By default FlashList holds its first row in place, which would hide a new row above it. */
const UNANCHORED_SCROLLING = { disabled: true };

/** A virtualized list that looks like a `Section` with a `ListGroup` for each group. */
export function GroupedList<Item>({
  groups,
  getItemKey,
  renderItem,
  ...props
}: GroupedListProps<Item>): ReactNode {
  const styles = useStyles(createStyles);
  const rows = useMemo(
    () =>
      groups.flatMap(({ key, title, items }): GroupedListRow<Item>[] => [
        { kind: 'title', key: `title:${key}`, title },
        ...items.map((item, index) => ({
          kind: 'item' as const,
          key: getItemKey(item),
          item,
          isFirst: index === 0,
          isLast: index === items.length - 1,
        })),
      ]),
    [groups, getItemKey],
  );
  return (
    <FlashList
      {...props}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={UNANCHORED_SCROLLING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({ item: row }) =>
        row.kind === 'title' ? (
          <AppText variant="sectionLabel" color="textMuted" role="heading" style={styles.title}>
            {row.title}
          </AppText>
        ) : (
          <View style={[styles.row, row.isFirst && styles.firstRow, row.isLast && styles.lastRow]}>
            {!row.isFirst && <Divider isInset />}
            {renderItem(row.item)}
          </View>
        )
      }
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.lg },
    title: { paddingVertical: SPACING.md },
    row: { backgroundColor: colors.surface, overflow: 'hidden' },
    firstRow: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastRow: {
      marginBottom: SPACING.sm,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  });
