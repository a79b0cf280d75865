import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING, useIsLargeText } from '../../theme';
import { AppText } from '../ui';
import type { IntroCardContent } from './introCards';

interface IntroCardProps {
  content: IntroCardContent;
  width: number;
  height: number;
}

const MAX_ILLUSTRATION_SIZE = 312;
const MIN_ILLUSTRATION_SIZE = 72;
const TEXT_HEIGHT = 230;
const CHOICES_HEIGHT = 200;
/** The title's longest word must fit 320 dp. */
const MAX_TITLE_FONT_SCALE = 1.4;

/** The illustration takes the height that the text leaves; beyond its minimum, the card scrolls. */
export function IntroCard({ content, width, height }: IntroCardProps): ReactNode {
  const { title, message, Illustration, choices } = content;
  const reservedHeight =
    (TEXT_HEIGHT + (choices ? CHOICES_HEIGHT : 0)) * (useIsLargeText() ? 2 : 1);
  const illustrationSize = Math.max(
    MIN_ILLUSTRATION_SIZE,
    Math.min(MAX_ILLUSTRATION_SIZE, width * 0.76, height - reservedHeight),
  );
  return (
    <ScrollView style={{ width, height }} contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.illustration}>
        <Illustration size={illustrationSize} />
      </View>
      <View style={[styles.text, !choices && styles.growing]}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
          {title}
        </AppText>
        <AppText color="textMuted" style={styles.message}>
          {message}
        </AppText>
      </View>
      {choices && <View style={styles.choices}>{choices}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.md },
  illustration: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: SPACING.lg,
  },
  growing: { flexGrow: 2 },
  text: { gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  message: { fontSize: 16, lineHeight: 24 },
  choices: { flexGrow: 1, marginTop: SPACING.lg },
});
