import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MetricText } from '../../domain/metrics/formatMetric';
import { FONT_FAMILIES, type ForegroundColor, type TextVariant } from '../../theme';
import { AppText } from '../ui';

interface MetricValueTextProps {
  text: MetricText | null;
  variant: TextVariant;
  color?: ForegroundColor;
  testID?: string;
}

/** A value with its unit in smaller, muted type, or a dash if `text` is null. */
export function MetricValueText({ text, ...props }: MetricValueTextProps): ReactNode {
  if (!text)
    return (
      <AppText {...props} color="textMuted">
        –
      </AppText>
    );
  return (
    <AppText {...props}>
      {text.amount}
      {text.unit !== '' && (
        <AppText variant={props.variant} color="textMuted" style={styles.unit}>
          {` ${text.unit}`}
        </AppText>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  unit: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, fontWeight: 'normal', letterSpacing: 0 },
});
