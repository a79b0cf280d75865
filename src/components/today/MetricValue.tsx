import type { ReactNode } from 'react';
import type { MetricText } from '../../domain/metrics/formatMetric';
import type { TextVariant } from '../../theme';
import { MetricValueText } from '../charts/MetricValueText';

const MISSING_TEXT = { amount: '–', unit: '' };

/** A value with its unit, or a dash if `text` is null. */
export function MetricValue(props: { text: MetricText | null; variant?: TextVariant }): ReactNode {
  const { text, variant = 'value' } = props;
  const color = text ? 'text' : 'textMuted';
  return <MetricValueText text={text ?? MISSING_TEXT} variant={variant} color={color} />;
}
