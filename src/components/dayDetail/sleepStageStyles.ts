import type { SleepStage } from '../../domain/entries/entryDetails';
import type { StageInterval } from '../../domain/sleep/sleepStages';
import type { ForegroundColor } from '../../theme';

export const STAGE_STYLES: Record<SleepStage, { label: string; color: ForegroundColor }> = {
  awake: { label: 'Awake', color: 'textMuted' },
  rem: { label: 'REM', color: 'accent' },
  light: { label: 'Light', color: 'weight' },
  asleep: { label: 'Asleep', color: 'sleep' },
  deep: { label: 'Deep', color: 'sleep' },
};

const STAGES_BY_DEPTH: readonly SleepStage[] = ['awake', 'rem', 'light', 'asleep', 'deep'];

/** Returns the stages that occur in intervals, from awake to deep. */
export function listShownStages(intervals: readonly StageInterval[]): SleepStage[] {
  return STAGES_BY_DEPTH.filter((stage) => intervals.some((interval) => interval.stage === stage));
}
