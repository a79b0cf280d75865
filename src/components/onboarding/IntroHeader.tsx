import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText, Button, Row, type ButtonProps } from '../ui';

interface IntroHeaderProps {
  stepIndex: number;
  stepCount: number;
  action: ButtonProps;
}

export function IntroHeader({ stepIndex, stepCount, action }: IntroHeaderProps): ReactNode {
  return (
    <Row isSpread style={styles.header}>
      <AppText variant="sectionLabel" color="textMuted" aria-live="polite" style={styles.part}>
        Step {stepIndex + 1} of {stepCount}
      </AppText>
      <Button variant="text" {...action} style={styles.part} />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: SCREEN_MARGIN, paddingRight: SPACING.xs, paddingTop: SPACING.sm },
  part: { flexShrink: 1 },
});
