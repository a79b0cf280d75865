import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  getTint,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  useColors,
  useStyles,
  type Colors,
  type IconName,
} from '../../theme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onButton',
  secondary: 'text',
  danger: 'danger',
  text: 'accent',
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
  testID,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      testID={testID}
      style={[
        styles.button,
        styles[isDisabled && variant !== 'text' ? 'secondary' : variant],
        style,
      ]}
    >
      {variant === 'primary' && !isDisabled && <GradientFill gradient="buttonGradient" />}
      <View style={styles.content}>
        {isLoading && <ActivityIndicator color={colors[color]} aria-hidden />}
        {!isLoading && icon && <Icon name={icon} color={color} />}
        <AppText
          variant={variant === 'text' ? 'bodyStrong' : 'button'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      minHeight: 56,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADIUS.button,
    },
    primary: { backgroundColor: colors.buttonGradient[0] },
    secondary: { backgroundColor: colors.surfaceRaised },
    danger: { backgroundColor: getTint(colors, 'danger') },
    text: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.md },
    content: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
    },
    label: { flexShrink: 1 },
  });
