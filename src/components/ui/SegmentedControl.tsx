import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, useStyles, type Colors } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for TalkBack. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Each option gets `<testID>.<value>`. */
  testID?: string;
}

/** More options than this are sized by their labels, so that they fit a narrow screen. */
const MAX_EQUAL_OPTION_COUNT = 2;

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  testID,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            testID={testID && `${testID}.${option.value}`}
            style={[
              styles.touchTarget,
              options.length <= MAX_EQUAL_OPTION_COUNT && styles.equalWidth,
            ]}
          >
            {/* On Android, a flattened view loses its radius when it gains a background. */}
            <View
              collapsable={false}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <AppText isCentered variant="bodyStrong" color={isSelected ? 'text' : 'textMuted'}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: RADIUS.input,
      backgroundColor: colors.surface,
    },
    touchTarget: {
      flexGrow: 1,
      minHeight: MIN_TOUCH_TARGET,
      padding: SPACING.xs,
      borderRadius: RADIUS.input,
    },
    equalWidth: { flexBasis: 0 },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: RADIUS.input - SPACING.xs,
    },
    selectedSegment: { backgroundColor: colors.surfaceRaised },
  });
