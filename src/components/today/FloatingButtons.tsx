import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalDate } from '../../domain/dates/localDate';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
  useStyles,
  type Colors,
} from '../../theme';
import { AppText, GradientFill, Icon, Touchable } from '../ui';

const MAIN_BUTTON_SIZE = 60;
const MAX_FONT_SCALE = 1.2;

/** The bottom padding with which scrolled content clears the buttons. */
export const FLOATING_BUTTONS_CLEARANCE = MAIN_BUTTON_SIZE + 2 * SCREEN_MARGIN;

interface FloatingButtonsProps {
  date: LocalDate;
  /** Adds a button that returns to today. */
  onReturnToToday?: () => void;
}

export function FloatingButtons({ date, onReturnToToday }: FloatingButtonsProps): ReactNode {
  const router = useRouter();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.bar}>
      {onReturnToToday && (
        <Touchable
          label="Back to today"
          onPress={onReturnToToday}
          testID="today.returnToToday"
          style={[styles.button, styles.returnButton]}
        >
          <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            Back to today
          </AppText>
        </Touchable>
      )}
      <Touchable
        label="Log a meal by voice"
        onPress={() => router.navigate({ pathname: '/meal/voice', params: { date } })}
        testID="today.voice"
        style={styles.button}
      >
        <Icon name="mic" size={22} color="accent" />
      </Touchable>
      <Touchable
        label="Quick log"
        onPress={() => router.navigate({ pathname: '/quick-log', params: { date } })}
        testID="today.quickLog"
        style={[styles.button, styles.mainButton]}
      >
        <GradientFill gradient="buttonGradient" />
        <View>
          <Icon name="add" size={30} color="onButton" />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      right: SCREEN_MARGIN,
      bottom: SCREEN_MARGIN,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      pointerEvents: 'box-none',
    },
    button: {
      minWidth: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceRaised,
      boxShadow: '0 4px 14px rgba(0, 0, 0, 0.25)',
    },
    returnButton: { paddingHorizontal: SPACING.lg },
    mainButton: {
      width: MAIN_BUTTON_SIZE,
      height: MAIN_BUTTON_SIZE,
      borderWidth: 0,
      borderRadius: RADIUS.card,
    },
  });
