import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText, Button, IconButton, Row } from '../ui';

/** The link at the end of the header, by step. */
const LINKS = [
  { label: 'Restore a backup', path: '/settings/import', testID: 'onboarding.restore' },
  null,
  { label: 'Privacy', path: '/settings/privacy', testID: 'onboarding.privacy' },
];

interface IntroHeaderProps {
  stepIndex: number;
  stepCount: number;
  onBack: () => void;
}

export function IntroHeader({ stepIndex, stepCount, onBack }: IntroHeaderProps): ReactNode {
  const router = useRouter();
  const link = LINKS[stepIndex];
  return (
    <Row gap="xs" style={styles.header}>
      {stepIndex > 0 && (
        <IconButton
          icon="arrow-back"
          label="Previous step"
          onPress={onBack}
          testID="onboarding.back"
        />
      )}
      <AppText
        variant="sectionLabel"
        color="textMuted"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        style={styles.step}
      >
        Step {stepIndex + 1} of {stepCount}
      </AppText>
      {link && (
        <Button
          variant="text"
          label={link.label}
          onPress={() => router.navigate(link.path)}
          testID={link.testID}
          style={styles.link}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: SPACING.xs,
    paddingLeft: SCREEN_MARGIN - SPACING.xs,
    paddingRight: SPACING.xs,
  },
  step: { flexGrow: 1, flexShrink: 0, marginLeft: SPACING.xs },
  link: { flexShrink: 1 },
});
