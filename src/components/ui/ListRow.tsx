import type { ReactNode } from 'react';
import { StyleSheet, View, type PressableProps } from 'react-native';
import { SPACING, type IconName } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'testID'> {
  title: string;
  subtitle?: string;
  /** An outline icon, as in Settings. */
  icon?: IconName;
  /** Replaces `icon`, for example with a `DimensionIcon`. */
  leading?: ReactNode;
  /** Non-interactive content at the end. A pressable row defaults to a chevron. */
  trailing?: ReactNode;
  /** A separate control beside the row, such as a text button. */
  action?: ReactNode;
  onPress?: () => void;
  isDanger?: boolean;
  isDisabled?: boolean;
  /** Limits the title and the subtitle each to this many lines. */
  maxLineCount?: number;
  /** Replaces the title and subtitle for TalkBack. */
  spokenLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  onPress,
  isDanger,
  isDisabled,
  maxLineCount,
  spokenLabel,
  ...props
}: ListRowProps): ReactNode {
  const hasChevron = onPress && trailing === undefined && !action && !isDanger;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={22} color={isDanger ? 'danger' : 'accent'} />)}
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          color={isDanger ? 'danger' : 'text'}
          numberOfLines={maxLineCount}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {hasChevron ? <Icon name="chevron-forward" size={18} color="textMuted" /> : trailing}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          {...props}
          label={spokenLabel ?? [title, subtitle].filter(Boolean).join(', ')}
          onPress={onPress}
          disabled={isDisabled}
          style={[styles.row, isDisabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View testID={props.testID} style={styles.row}>
          {content}
        </View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 62,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  action: { maxWidth: '50%', paddingRight: SPACING.xs },
  disabled: { opacity: 0.5 },
});
