import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getTint,
  RADIUS,
  SPACING,
  useColors,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface BannerProps {
  icon: IconName;
  color?: ForegroundColor;
  title?: string;
  message: string;
  actions?: readonly ButtonProps[];
  onDismiss?: () => void;
  testID?: string;
}

/** An inline notice with its next steps. */
export function Banner(props: BannerProps): ReactNode {
  const { icon, color = 'accent', title, message, actions, onDismiss, testID } = props;
  const backgroundColor = getTint(useColors(), color);
  return (
    <View
      aria-live="polite"
      collapsable={false}
      testID={testID}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.content}>
        {title && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant={title ? 'caption' : 'body'}>{message}</AppText>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} variant="text" {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton icon="close" label="Dismiss" fill="none" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.button },
  content: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -SPACING.md,
    marginBottom: -SPACING.md,
  },
  dismiss: { margin: -SPACING.md, marginLeft: -SPACING.sm },
});
