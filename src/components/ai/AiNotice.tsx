import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, type IconName } from '../../theme';
import { AppText, Icon, Touchable } from '../ui';

interface AiNoticeProps {
  text: string;
  icon?: IconName;
  /** Makes the whole line one touch target. */
  link?: { label: string; onPress: () => void; testID: string };
}

/** The line under an AI button: where data goes, or why nothing can be sent. */
export function AiNotice({ text, icon, link }: AiNoticeProps): ReactNode {
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color="textMuted" />}
      <AppText
        variant="caption"
        color="textMuted"
        isCentered
        aria-live="polite"
        style={styles.text}
      >
        {text}
      </AppText>
      {link && (
        <AppText variant="captionStrong" color="accent">
          {link.label}
        </AppText>
      )}
    </>
  );
  if (!link) return <View style={styles.line}>{content}</View>;
  return (
    <Touchable
      label={`${text} ${link.label}`}
      onPress={link.onPress}
      testID={link.testID}
      style={styles.line}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs + 1,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.input,
  },
  text: { flexShrink: 1 },
});
