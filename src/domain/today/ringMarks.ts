import { minutesInDay } from 'date-fns/constants';
import { getMinuteOfDay } from '../dates/zonedTime';
import type { Dimension } from '../dimensions';
import { getStartTime } from '../entries/entry';
import { getSampleTime } from '../vitals/vitalSample';
import type { DaySummary } from './daySummary';

/** A mark on the 24-hour ring: an arc, or a dot if `spanMinutes` is 0. */
export interface RingMark {
  type: Dimension;
  startMinute: number;
  /** Below a full day, so that an arc's two ends differ. */
  spanMinutes: number;
}

/** Returns one mark per night, nap, other entry and typed sample, with the arcs first. */
export function listRingMarks({ sleep, entries, typedSamples }: DaySummary): RingMark[] {
  const sleepMarks = (sleep?.periods ?? []).map(({ start, end }): RingMark => {
    const startMinute = getMinuteOfDay(start);
    const spanMinutes = (getMinuteOfDay(end) - startMinute + minutesInDay) % minutesInDay;
    return { type: 'sleep', startMinute, spanMinutes };
  });
  const otherMarks = entries
    .filter(({ type }) => type !== 'sleep')
    .map((entry) => ({
      type: entry.type,
      startMinute: getMinuteOfDay(getStartTime(entry)),
      spanMinutes: entry.type === 'activity' ? Math.min(entry.minutes, minutesInDay - 1) : 0,
    }));
  const sampleMarks = typedSamples.map((sample): RingMark => ({
    type: 'vitals',
    startMinute: getMinuteOfDay(getSampleTime(sample)),
    spanMinutes: 0,
  }));
  return [...sleepMarks, ...otherMarks, ...sampleMarks].sort(
    (a, b) => b.spanMinutes - a.spanMinutes,
  );
}
