import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { useServices } from '../../context/ServicesContext';
import type { LocalDate } from '../../domain/dates/localDate';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_TARGET, SPACING, useColors } from '../../theme';
import { AppText, Touchable } from '../ui';

export const MAX_HEADER_FONT_SCALE = 1.3;

interface HeaderButtonProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  hasError?: boolean;
}

interface PillProps {
  name: string;
  text: string;
  onPress: () => void;
  hasError?: boolean;
  corners?: ViewStyle;
  testID: string;
}

function Pill({ name, text, onPress, hasError, corners, testID }: PillProps): ReactNode {
  const colors = useColors();
  const borderColor = hasError ? colors.danger : colors.surfaceRaised;
  return (
    <Touchable
      label={`${name}: ${text}. Change`}
      onPress={onPress}
      testID={testID}
      style={[styles.touchTarget, corners]}
    >
      <View style={[styles.pill, corners, { backgroundColor: colors.surfaceRaised, borderColor }]}>
        <AppText
          variant="captionStrong"
          color={hasError ? 'danger' : 'text'}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

/** With `isJoined`, it forms one pill with the `TimeButton` that follows it. */
export function DateButton(
  props: HeaderButtonProps<LocalDate> & { isJoined?: boolean },
): ReactNode {
  const { value, onChange, hasError, isJoined } = props;
  const { dateTimePicker } = useServices();
  const text = useFormatter().formatRelativeDate(value, useToday());
  const pickDate = async (): Promise<void> => {
    const localDate = await dateTimePicker.pickDate(value);
    if (localDate !== null) onChange(localDate);
  };
  return (
    <Pill
      name="Date"
      text={text}
      onPress={() => void pickDate()}
      hasError={hasError}
      corners={isJoined ? styles.leftHalf : undefined}
      testID="form.date"
    />
  );
}

/** `value` is in minutes after midnight. */
export function TimeButton({ value, onChange, hasError }: HeaderButtonProps<number>): ReactNode {
  const { dateTimePicker } = useServices();
  const text = useFormatter().formatMinuteOfDay(value);
  const pickTime = async (): Promise<void> => {
    const minuteOfDay = await dateTimePicker.pickTime(value);
    if (minuteOfDay !== null) onChange(minuteOfDay);
  };
  return (
    <Pill
      name="Time"
      text={text}
      onPress={() => void pickTime()}
      hasError={hasError}
      corners={styles.rightHalf}
      testID="form.time"
    />
  );
}

const PILL_HEIGHT = 40;

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: PILL_HEIGHT / 2,
  },
  pill: {
    justifyContent: 'center',
    minHeight: PILL_HEIGHT,
    paddingHorizontal: 10,
    borderWidth: 1.5,
    borderRadius: PILL_HEIGHT / 2,
  },
  leftHalf: { borderTopRightRadius: SPACING.xs, borderBottomRightRadius: SPACING.xs },
  rightHalf: { borderTopLeftRadius: SPACING.xs, borderBottomLeftRadius: SPACING.xs },
});
