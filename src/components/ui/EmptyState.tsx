import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, type ForegroundColor, type IconName } from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  color?: ForegroundColor;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: ButtonProps;
  testID?: string;
}

/** Fills the space of content that is empty, unavailable, denied or failed. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, color = 'accent', title, message, action, testID } = props;
  return (
    <View style={styles.container} testID={testID}>
      <IconTile icon={icon} color={color} size={64} />
      <AppText variant="heading" role="heading" isCentered style={styles.spaced}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} style={styles.spaced} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  spaced: { marginTop: SPACING.sm },
});
