import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { MIN_TOUCH_TARGET, RADIUS, SCREEN_MARGIN, SPACING, useColors } from '../../theme';
import { AppText, FieldError, Icon, IconButton, Row, Touchable } from '../ui';

const MAX_FONT_SCALE = 1.3;

export interface TimeControl {
  label: string;
  icon: 'time-outline' | 'calendar-outline';
  onPress: () => void;
  error?: string;
}

/** A form's title and time. The time moves to a second line where both do not fit. */
export function FormHeader({ title, time }: { title: string; time: TimeControl }): ReactNode {
  const colors = useColors();
  const color = time.error ? 'danger' : 'text';
  const borderColor = time.error ? colors.danger : colors.surfaceRaised;
  return (
    <View style={styles.header}>
      <Row isSpread isWrapping style={styles.row}>
        <Row style={styles.title}>
          <IconButton icon="close" label="Close" onPress={useGoBack()} testID="header.back" />
          <AppText variant="value" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </AppText>
        </Row>
        <Touchable
          label={`${time.label}. Change`}
          onPress={time.onPress}
          testID="form.time"
          style={styles.touchTarget}
        >
          <View style={[styles.pill, { backgroundColor: colors.surfaceRaised, borderColor }]}>
            <Icon name={time.icon} size={16} color={color} />
            <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {time.label}
            </AppText>
          </View>
        </Touchable>
      </Row>
      <FieldError message={time.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.xs,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  row: { rowGap: 0 },
  title: { marginLeft: -SPACING.xs },
  touchTarget: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'center', borderRadius: RADIUS.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 40,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
