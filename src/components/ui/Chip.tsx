import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  getTint,
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  useColors,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A selected `checkbox` shows a check mark. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  color?: ForegroundColor;
  icon?: IconName;
  /** Replaces `label` for TalkBack. */
  spokenLabel?: string;
  testID?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  color = 'accent',
  icon,
  spokenLabel,
  testID,
}: ChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? color : 'text';
  const shownIcon = role === 'checkbox' && isSelected ? 'checkmark' : icon;
  const pillColors = isSelected
    ? { backgroundColor: getTint(colors, color), borderColor: colors[color] }
    : { backgroundColor: colors.surfaceRaised, borderColor: colors.surfaceRaised };
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      testID={testID}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, pillColors]}>
        {shownIcon && <Icon name={shownIcon} size={16} color={contentColor} />}
        <AppText variant="bodyStrong" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps chips onto several lines, or scrolls them from screen edge to screen edge. */
export function ChipRow(props: PropsWithChildren<{ isScrollable?: boolean }>): ReactNode {
  if (!props.isScrollable)
    return <View style={[styles.row, styles.wrapped]}>{props.children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.row, styles.scrollContent]}
    >
      {props.children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { paddingHorizontal: SCREEN_MARGIN },
});
