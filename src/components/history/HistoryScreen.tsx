import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { formatCount } from '../../domain/format/formatCount';
import { useBackGesture } from '../../hooks/useBackGesture';
import { useHistory } from '../../hooks/useHistory';
import { useHistoryFilter } from '../../hooks/useHistoryFilter';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { ListPlaceholder, ListQueryContent } from '../lists/ListQueryContent';
import { SearchField } from '../lists/SearchField';
import { Chip, ChipRow, IconButton, Screen, TabHeader } from '../ui';
import { HistoryEmptyState } from './HistoryEmptyState';
import { HistoryFilterChips } from './HistoryFilterChips';
import { HistoryList } from './HistoryList';

export function HistoryScreen(): ReactNode {
  const formatter = useFormatter();
  const { filter, searchInput, ...controls } = useHistoryFilter();
  const { query, recordCount } = useHistory(filter);
  const isSearchOpen = searchInput !== null;
  const endDateLabel =
    filter.endDate && `Up to ${formatter.formatDate(filter.endDate, 'shortWithYear')}`;
  const countLabel = recordCount && formatCount(recordCount, 'entry', formatter);
  useBackGesture(isSearchOpen, () => controls.setSearchInput(null));

  const loadNextPage = (): void => {
    // Joins a running fetch: cancelling it would keep the rows from before an edit.
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <Screen
      isTab
      isScrollable={false}
      testID="history"
      header={
        <TabHeader
          title="History"
          overline={countLabel || (filter.searchText ? 'Search results' : 'Your log')}
          actions={
            <>
              <IconButton
                icon="calendar-outline"
                label="Go to a date"
                onPress={() => void controls.pickEndDate()}
                testID="history.pickDate"
              />
              <IconButton
                icon={isSearchOpen ? 'close' : 'search-outline'}
                label={isSearchOpen ? 'Close search' : 'Search'}
                onPress={() => controls.setSearchInput(isSearchOpen ? null : '')}
                testID="history.toggleSearch"
              />
            </>
          }
        />
      }
    >
      <View style={styles.controls}>
        {isSearchOpen && (
          <SearchField
            autoFocus
            label="Search foods, tags and notes"
            value={searchInput}
            onChangeText={controls.setSearchInput}
            testID="history.search"
          />
        )}
        <HistoryFilterChips dimension={filter.dimension} onChange={controls.setDimension} />
        {endDateLabel && (
          <ChipRow>
            <Chip
              isSelected
              icon="close"
              label={endDateLabel}
              spokenLabel={`${endDateLabel}, return to the latest entries`}
              onPress={controls.clearEndDate}
              testID="history.endDate"
            />
          </ChipRow>
        )}
      </View>
      <ListQueryContent query={query} skeletonHeights={[310, 250]}>
        {(records) =>
          records.length === 0 ? (
            <ListPlaceholder>
              <HistoryEmptyState filter={filter} onClearFilter={controls.clearFilter} />
            </ListPlaceholder>
          ) : (
            <HistoryList
              filter={filter}
              records={records}
              hasMore={query.hasNextPage}
              onEndReached={loadNextPage}
            />
          )
        }
      </ListQueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
