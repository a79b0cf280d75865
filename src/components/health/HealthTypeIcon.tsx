import type { ReactNode } from 'react';
import type { Dimension } from '../../domain/dimensions';
import type { HealthType } from '../../domain/health/healthTypes';
import { DIMENSION_ICONS, type IconName } from '../../theme';
import { IconTile } from '../ui';

/** A type without an icon of its own uses that of its dimension. */
const APPEARANCES: Record<HealthType, { dimension: Dimension; icon?: IconName }> = {
  sleep: { dimension: 'sleep' },
  steps: { dimension: 'activity', icon: 'footsteps' },
  exercise: { dimension: 'activity' },
  weight: { dimension: 'weight' },
  period: { dimension: 'cycle' },
  hrv: { dimension: 'vitals' },
  rhr: { dimension: 'vitals', icon: 'heart' },
  spo2: { dimension: 'vitals', icon: 'speedometer' },
  bodyTemp: { dimension: 'vitals', icon: 'thermometer' },
  hydration: { dimension: 'vitals', icon: 'water' },
  glucose: { dimension: 'vitals', icon: 'analytics' },
};

export function HealthTypeIcon({ type, size }: { type: HealthType; size?: number }): ReactNode {
  const { dimension, icon = DIMENSION_ICONS[dimension] } = APPEARANCES[type];
  return <IconTile icon={icon} color={dimension} size={size} />;
}
