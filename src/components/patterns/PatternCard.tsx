import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../context/FormatterContext';
import { NOT_MEDICAL_NOTE } from '../../domain/notices';
import { describePattern } from '../../domain/patterns/describePattern';
import { describeOverlaps } from '../../domain/patterns/explainPattern';
import type { Pattern } from '../../domain/patterns/pattern';
import { useOpenPattern } from '../../hooks/useOpenPattern';
import { RADIUS } from '../../theme';
import { AppText, Card, Icon, Row, Touchable } from '../ui';
import { PatternSummary } from './PatternSummary';

interface PatternCardProps {
  pattern: Pattern;
  /** Also names the other links that the pattern stands for. */
  showsOverlaps?: boolean;
}

export function PatternCard({ pattern, showsOverlaps }: PatternCardProps): ReactNode {
  const openPattern = useOpenPattern();
  const { summary } = describePattern(pattern, useFormatter());
  const overlaps = showsOverlaps ? describeOverlaps(pattern) : null;
  return (
    <Touchable
      label={[summary, overlaps, NOT_MEDICAL_NOTE].filter(Boolean).join(' ')}
      accessibilityHint="Shows the days behind this pattern"
      onPress={() => openPattern(pattern)}
      testID={`pattern.card.${pattern.predictor}.${pattern.outcome}`}
      style={styles.touchTarget}
    >
      <Card>
        <PatternSummary pattern={pattern} />
        {overlaps && <AppText variant="caption">{overlaps}</AppText>}
        <Row isSpread>
          <AppText variant="caption" color="textMuted" style={styles.note}>
            {NOT_MEDICAL_NOTE}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { borderRadius: RADIUS.card },
  note: { flexShrink: 1, fontSize: 11, lineHeight: 15 },
});
