import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** Headers never scroll, so their text grows less than the content's at large font scales. */
const MAX_FONT_SCALE = 1.3;

interface TabHeaderProps {
  title: string;
  /** The uppercase line above the title. */
  overline: string;
  actions?: ReactNode;
}

export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <AppText variant="sectionLabel" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {overline}
        </AppText>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {title}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

interface StackHeaderProps {
  title: string;
  /** Shows a close button in place of the back arrow. */
  isModal?: boolean;
  actions?: ReactNode;
}

export function StackHeader({ title, isModal, actions }: StackHeaderProps): ReactNode {
  return (
    <View style={[styles.header, styles.stackHeader]}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={useGoBack()}
        testID="header.back"
      />
      <AppText
        variant="value"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.title, styles.stackTitle]}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

// An IconButton's circle is inset by SPACING.xs, so the padding beside one is that much smaller.
const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_MARGIN,
    paddingRight: SCREEN_MARGIN - SPACING.xs,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  stackHeader: { paddingLeft: SCREEN_MARGIN - SPACING.xs },
  title: { flex: 1 },
  stackTitle: { marginHorizontal: SPACING.sm },
});
