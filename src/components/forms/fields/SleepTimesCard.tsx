import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../context/FormatterContext';
import { getLocalDate, type ZonedTime } from '../../../domain/dates/zonedTime';
import { formatDuration } from '../../../domain/format/formatter';
import { getSleepDurationMin } from '../../../domain/forms/sleepForm';
import type { SleepTimes } from '../../../domain/forms/sleepTimes';
import { useToday } from '../../../hooks/useToday';
import { RADIUS, SPACING, useColors, useIsLargeText, type IconName } from '../../../theme';
import { AppText, Card, FieldError, Icon, Row, Touchable } from '../../ui';

interface SleepTimeTileProps {
  label: string;
  icon: IconName;
  time: ZonedTime;
  onPress: () => void;
  testID: string;
}

function SleepTimeTile({ label, icon, time, onPress, testID }: SleepTimeTileProps): ReactNode {
  const { formatTime, formatRelativeDate } = useFormatter();
  const dateText = formatRelativeDate(getLocalDate(time), useToday());
  return (
    <Touchable
      label={`${label}: ${dateText}, ${formatTime(time)}. Change`}
      onPress={onPress}
      testID={testID}
      style={[styles.button, { backgroundColor: useColors().surfaceRaised }]}
    >
      <Row gap="xs">
        <Icon name={icon} size={16} color="sleep" />
        <AppText variant="captionStrong" color="sleep">
          {label}
        </AppText>
      </Row>
      <AppText variant="value">{formatTime(time)}</AppText>
      <AppText variant="caption" color="textMuted">
        {dateText}
      </AppText>
    </Touchable>
  );
}

interface SleepTimesCardProps {
  times: SleepTimes;
  error?: string;
  onPressBedtime: () => void;
  onPressWakeTime: () => void;
}

export function SleepTimesCard(props: SleepTimesCardProps): ReactNode {
  const { times, error, onPressBedtime, onPressWakeTime } = props;
  const isLargeText = useIsLargeText();
  return (
    <Card>
      <View aria-live="polite" collapsable={false} style={styles.duration}>
        <AppText variant="title" isCentered testID="sleep.duration">
          {formatDuration(getSleepDurationMin(times))}
        </AppText>
        <AppText variant="caption" color="textMuted" isCentered>
          Tap a time to change it
        </AppText>
      </View>
      <View style={[styles.buttons, !isLargeText && styles.row]}>
        <SleepTimeTile
          label="Bedtime"
          icon="moon"
          time={times.start}
          onPress={onPressBedtime}
          testID="sleep.start"
        />
        <SleepTimeTile
          label="Woke up"
          icon="sunny"
          time={times.end}
          onPress={onPressWakeTime}
          testID="sleep.end"
        />
      </View>
      <FieldError message={error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  duration: { paddingVertical: SPACING.xs },
  buttons: { gap: SPACING.sm },
  row: { flexDirection: 'row' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '45%',
    paddingVertical: 14,
    borderRadius: RADIUS.input,
  },
});
