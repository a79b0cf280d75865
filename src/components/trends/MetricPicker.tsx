import pluralize from 'pluralize';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  filterMetricChoices,
  listMetricChoices,
  type MetricChoice,
} from '../../domain/charts/metricChoices';
import type { DailyValues } from '../../domain/metrics/dailyValues';
import type { MetricId } from '../../domain/metrics/metric';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { GroupedList } from '../lists/GroupedList';
import { ListPlaceholder } from '../lists/ListQueryContent';
import { SearchField } from '../lists/SearchField';
import { DimensionIcon, EmptyState, Icon, ListRow } from '../ui';

interface MetricPickerProps {
  dailyValues: DailyValues;
  selectedId: string | undefined;
  /** A metric that is not offered. */
  excludedId: string | undefined;
  onSelect: (id: MetricId) => void;
}

const getChoiceKey = ({ metric }: MetricChoice): string => metric.id;

export function MetricPicker(props: MetricPickerProps): ReactNode {
  const { dailyValues, selectedId, excludedId, onSelect } = props;
  const [searchText, setSearchText] = useState('');
  const allGroups = useMemo(
    () => listMetricChoices(dailyValues, excludedId),
    [dailyValues, excludedId],
  );
  const groups = useMemo(
    () =>
      filterMetricChoices(allGroups, searchText).map((group) => ({ ...group, key: group.title })),
    [allGroups, searchText],
  );
  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search metrics, foods and tags"
          value={searchText}
          onChangeText={setSearchText}
          testID="metricPicker.search"
        />
      </View>
      {groups.length === 0 ? (
        <ListPlaceholder>
          <EmptyState
            icon="search"
            title="Nothing to chart"
            message="A metric, food or tag appears here if you logged it in the last year."
            testID="metricPicker.empty"
          />
        </ListPlaceholder>
      ) : (
        <GroupedList
          key={searchText}
          groups={groups}
          getItemKey={getChoiceKey}
          renderItem={({ metric, dayCount }) => (
            <ListRow
              title={metric.label}
              subtitle={pluralize('day', dayCount, true)}
              maxLineCount={2}
              role="radio"
              aria-checked={metric.id === selectedId}
              leading={<DimensionIcon dimension={metric.dimension} />}
              trailing={metric.id === selectedId && <Icon name="checkmark" color="accent" />}
              onPress={() => onSelect(metric.id)}
              testID={`metricPicker.${metric.id}`}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
});
