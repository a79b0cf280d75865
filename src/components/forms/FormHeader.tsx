import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../hooks/useGoBack';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText, FieldError, IconButton, Row } from '../ui';
import { MAX_HEADER_FONT_SCALE } from './HeaderButtons';

interface FormHeaderProps {
  title: string;
  error?: string;
  /** The date and time buttons. They move to a second line where the title leaves no room. */
  children: ReactNode;
}

export function FormHeader({ title, error, children }: FormHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <Row isSpread isWrapping style={styles.row}>
        <Row style={styles.title}>
          <IconButton icon="close" label="Close" onPress={useGoBack()} testID="header.back" />
          <AppText variant="value" role="heading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {title}
          </AppText>
        </Row>
        <Row style={styles.buttons}>{children}</Row>
      </Row>
      <FieldError message={error} />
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
  buttons: { gap: 2 },
});
