import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useFormatter } from '../../context/FormatterContext';
import {
  groupRecordsByDate,
  isEntry,
  type HistoryFilter,
  type HistoryRecord,
} from '../../domain/history/history';
import { useToday } from '../../hooks/useToday';
import { EntryRow } from '../entries/EntryRow';
import { VitalSampleRow } from '../entries/VitalSampleRow';
import { GroupedList, type GroupedListRow } from '../lists/GroupedList';
import { Skeleton } from '../ui';

interface HistoryListProps {
  /** A new filter scrolls the list to its top. */
  filter: HistoryFilter;
  records: readonly HistoryRecord[];
  hasMore: boolean;
  onEndReached: () => void;
}

const getRecordKey = (record: HistoryRecord): string =>
  `${isEntry(record) ? 'entry' : 'sample'}:${record.id}`;

const renderRecord = (record: HistoryRecord): ReactNode =>
  isEntry(record) ? <EntryRow entry={record} /> : <VitalSampleRow sample={record} />;

export function HistoryList(props: HistoryListProps): ReactNode {
  const { filter, records, hasMore, onEndReached } = props;
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const listRef = useRef<FlashListRef<GroupedListRow<HistoryRecord>>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filter]);
  const groups = useMemo(
    () =>
      groupRecordsByDate(records).map((day) => ({
        key: day.localDate,
        title: formatRelativeDate(day.localDate, today),
        items: day.records,
      })),
    [records, formatRelativeDate, today],
  );
  return (
    <GroupedList
      ref={listRef}
      groups={groups}
      getItemKey={getRecordKey}
      renderItem={renderRecord}
      onEndReached={onEndReached}
      ListFooterComponent={
        hasMore ? <Skeleton heights={[62]} testID="history.loadingMore" /> : null
      }
      testID="history.list"
    />
  );
}
