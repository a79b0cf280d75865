import { useScrollToTop } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollView } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import { useBackGesture } from '../../hooks/useBackGesture';
import { useDaySummary } from '../../hooks/useDaySummary';
import { useHealthSync } from '../../hooks/useHealthSync';
import { useSetting } from '../../hooks/useSettings';
import { useToday } from '../../hooks/useToday';
import { SPACING, useColors } from '../../theme';
import { MissedPeriodBanner } from '../cycle/MissedPeriodBanner';
import { HealthStatusBanner } from '../health/HealthStatusBanner';
import { QueryContent, Screen } from '../ui';
import { DayHero } from './DayHero';
import { FLOATING_BUTTONS_CLEARANCE, FloatingButtons } from './FloatingButtons';
import { TileGrid } from './TileGrid';
import { TodayHeader } from './TodayHeader';
import { WeekStrip } from './WeekStrip';

const SKELETON_HEIGHTS = [138, 116, 116, 116, 116];

interface TodayScreenProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

export function TodayScreen({ date, onSelectDate }: TodayScreenProps): ReactNode {
  const today = useToday();
  const query = useDaySummary(date);
  const colors = useColors();
  const { syncNow, isSyncing } = useHealthSync();
  const isHealthConnected = useSetting('grantedTypes').length > 0;
  const [width, setWidth] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  const isToday = date === today;
  const returnToToday = (): void => onSelectDate(today);
  useBackGesture(!isToday, returnToToday);

  return (
    <Screen
      isTab
      testID="today"
      scrollViewRef={scrollViewRef}
      contentContainerStyle={styles.scrollContent}
      refreshControl={
        <RefreshControl
          enabled={isHealthConnected}
          refreshing={isSyncing}
          onRefresh={() => void syncNow()}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surfaceRaised}
        />
      }
      header={<TodayHeader date={date} today={today} onSelectDate={onSelectDate} />}
      overlay={
        <FloatingButtons date={date} onReturnToToday={isToday ? undefined : returnToToday} />
      }
    >
      <WeekStrip
        selectedDate={date}
        today={today}
        loggedDates={query.data?.loggedDates ?? []}
        onSelect={onSelectDate}
      />
      <HealthStatusBanner />
      <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.day}>
        <QueryContent query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {(day) => (
            <>
              <DayHero day={day} isToday={day.date === today} width={width} />
              {isToday && day.cycleHistory && <MissedPeriodBanner history={day.cycleHistory} />}
              <TileGrid day={day} width={width} />
            </>
          )}
        </QueryContent>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingBottom: FLOATING_BUTTONS_CLEARANCE },
  day: { flexGrow: 1, gap: SPACING.md },
});
