import { millisecondsInMinute } from 'date-fns/constants';
import {
  groupIntervals,
  measureUnionMinutes,
  subtractIntervals,
  type Interval,
} from '../dates/intervals';
import type { LocalDate } from '../dates/localDate';
import { getMinuteOfDay } from '../dates/zonedTime';
import { getStartTime, type Entry, type EntryOf } from '../entries/entry';
import { convertToCaffeineMg } from '../entries/substances';
import { isUserEntered } from '../recordSource';
import type { DailySleep } from '../sleep/dailySleep';
import { getSubstanceMetricId, type MetricFamily, type MetricId } from './metric';

const IDEAL_BRISTOL_TYPE = 4;

/** Receives what records say about metrics, before the values of a day are aggregated. */
export interface ObservationSink {
  /** Ignores a null value. */
  addValue: (id: MetricId, date: LocalDate, value: number | null) => void;
  /** Marks each of names, as the user typed it, as present on date. */
  addNames: (family: MetricFamily, date: LocalDate, names: readonly string[]) => void;
}

function getSubstanceAmount(dose: EntryOf<'substance'>): number {
  if (dose.kind === 'caffeine') return convertToCaffeineMg(dose);
  const isWeighed = dose.unit === 'mg' || dose.unit === 'g';
  return isWeighed ? Math.sign(dose.amount) : dose.amount;
}

/** Skips sleep and activity, whose values depend on the entries that they overlap. */
export function observeEntry(entry: Entry, { addValue, addNames }: ObservationSink): void {
  const date = entry.localDate;
  switch (entry.type) {
    case 'meal': {
      const foods = entry.items.length > 0 ? entry.items.map((item) => item.name) : [entry.name];
      addValue('mealCount', date, 1);
      addValue('lastMealTime', date, getMinuteOfDay(getStartTime(entry)));
      addNames('trigger', date, entry.triggerTags);
      addNames('food', date, foods);
      break;
    }
    case 'mood':
      addValue('mood', date, entry.mood);
      addValue('energy', date, entry.energy);
      addValue('stress', date, entry.stress);
      addNames('factor', date, entry.factors);
      break;
    case 'gut':
      addValue('bloating', date, entry.bloating);
      addValue('gutPain', date, entry.pain);
      if (entry.bristol !== null) {
        addValue('bristolDeviation', date, Math.abs(entry.bristol - IDEAL_BRISTOL_TYPE));
      }
      break;
    case 'substance':
      addValue(getSubstanceMetricId(entry), date, getSubstanceAmount(entry));
      if (entry.kind === 'caffeine' && entry.amount > 0) {
        addValue('lastCaffeineTime', date, getMinuteOfDay(getStartTime(entry)));
      }
      break;
    case 'cycle':
      addNames('symptom', date, entry.symptoms);
      break;
    case 'weight':
      addValue('weightKg', date, entry.valueKg);
      break;
  }
}

export function observeSleep(date: LocalDate, sleep: DailySleep, sink: ObservationSink): void {
  sink.addValue('sleepMinutes', date, sleep.sleepMinutes);
  sink.addValue('asleepMinutes', date, sleep.asleepMinutes);
  sink.addValue('sleepQuality', date, sleep.quality);
  if (!sleep.stageMinutes) return;
  const { deep, light, rem, awake } = sleep.stageMinutes;
  sink.addValue('awakeMinutes', date, awake);
  // A source that only tells sleep from waking has not measured zero minutes of deep sleep.
  if (deep + light + rem === 0) return;
  sink.addValue('deepSleepMinutes', date, deep);
  sink.addValue('lightSleepMinutes', date, light);
  sink.addValue('remSleepMinutes', date, rem);
}

/**
 * Counts the time of an imported workout once, whichever other workouts cover it. Typed workouts
 * do not reduce each other, since people log several in one sitting without changing the time.
 */
export function observeWorkouts(
  workouts: readonly EntryOf<'activity'>[],
  sink: ObservationSink,
): void {
  const intervals = workouts.map((workout) => {
    const startMs = Date.parse(workout.startAt);
    return { workout, startMs, endMs: startMs + workout.minutes * millisecondsInMinute };
  });
  for (const group of groupIntervals(intervals, 0)) {
    const imported = group.filter(({ workout }) => !isUserEntered(workout));
    for (const interval of group) {
      const covering: Interval[] = isUserEntered(interval.workout)
        ? imported
        : imported.slice(0, imported.indexOf(interval));
      const minutes = measureUnionMinutes(subtractIntervals(interval, covering));
      sink.addValue('activityMinutes', interval.workout.localDate, Math.round(minutes));
    }
  }
}
