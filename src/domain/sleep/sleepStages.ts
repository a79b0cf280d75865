import { millisecondsInMinute } from 'date-fns/constants';
import { sum } from 'simple-statistics';
import { measureUnionMinutes, subtractIntervals, type Interval } from '../dates/intervals';
import type { EntryOf } from '../entries/entry';
import { SLEEP_STAGES, type SleepStage } from '../entries/entryDetails';

export interface SessionInterval extends Interval {
  session: EntryOf<'sleep'>;
}

export interface StageInterval extends Interval {
  stage: SleepStage;
}

export type StageMinutes = Record<SleepStage, number>;

/** Returns the sessions with stages of the one source whose sessions cover the most time. */
function selectStageSessions(sessions: readonly SessionInterval[]): SessionInterval[] {
  const stagedSessions = sessions.filter(({ session }) => session.stages.length > 0);
  const dataOrigins = new Set(stagedSessions.map(({ session }) => session.dataOrigin));
  const sessionsBySource = [...dataOrigins].map((dataOrigin) =>
    stagedSessions.filter(({ session }) => session.dataOrigin === dataOrigin),
  );
  sessionsBySource.sort((a, b) => measureUnionMinutes(b) - measureUnionMinutes(a));
  return sessionsBySource[0] ?? [];
}

/**
 * Returns the stages of one night, in order and without overlap. Some watches write a longer copy
 * of the night at each sync and keep the earlier ones, so the longer session wins an overlap.
 */
export function resolveStages(sessions: readonly SessionInterval[]): StageInterval[] {
  const longestFirst = selectStageSessions(sessions).sort(
    (a, b) => b.endMs - b.startMs - (a.endMs - a.startMs),
  );
  const stages: StageInterval[] = [];
  longestFirst.forEach((sessionInterval, index) => {
    const uncoveredParts = subtractIntervals(sessionInterval, longestFirst.slice(0, index));
    for (const part of uncoveredParts) {
      for (const { stage, startAt, endAt } of sessionInterval.session.stages) {
        const startMs = Math.max(Date.parse(startAt), part.startMs);
        const endMs = Math.min(Date.parse(endAt), part.endMs);
        if (startMs < endMs) stages.push({ stage, startMs, endMs });
      }
    }
  });
  return stages.sort((a, b) => a.startMs - b.startMs);
}

export function sumStageMinutes(stages: readonly StageInterval[]): StageMinutes {
  const totals: StageMinutes = { deep: 0, light: 0, rem: 0, asleep: 0, awake: 0 };
  for (const { stage, startMs, endMs } of stages) totals[stage] += endMs - startMs;
  for (const stage of SLEEP_STAGES) {
    totals[stage] = Math.round(totals[stage] / millisecondsInMinute);
  }
  return totals;
}

/** Returns a stage's rounded share of the time that has stages, which can be less than the night. */
export function getStagePercent(stageMinutes: StageMinutes, stage: SleepStage): number {
  return Math.round((100 * stageMinutes[stage]) / Math.max(1, sum(Object.values(stageMinutes))));
}
