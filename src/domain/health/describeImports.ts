import type { LocalDate } from '../dates/localDate';
import { getLocalDate, type ZonedTime } from '../dates/zonedTime';
import { getDisplayTime } from '../entries/entry';
import { formatCount } from '../format/formatCount';
import type { Formatter } from '../format/formatter';
import { joinSummaryParts } from '../text/labels';
import { getSampleTime } from '../vitals/vitalSample';
import { isEntry, type ImportedCopy } from './importedCopy';
import { getSourceAppName } from './sourceApps';

export interface TypeSummary {
  latestCopy: ImportedCopy | null;
  skippedCounts: { implausible: number; unreadable: number };
}

/** "Today, 06:10". */
export function formatDayAndTime(time: ZonedTime, today: LocalDate, formatter: Formatter): string {
  return `${formatter.formatRelativeDate(getLocalDate(time), today)}, ${formatter.formatTime(time)}`;
}

/** A step total and a period belong to a whole day, so they have no time. */
function formatCopyTime(copy: ImportedCopy, today: LocalDate, formatter: Formatter): string {
  const isWholeDay = isEntry(copy) ? copy.type === 'cycle' : copy.metric === 'steps';
  if (isWholeDay) return formatter.formatRelativeDate(copy.localDate, today);
  const time = isEntry(copy) ? getDisplayTime(copy) : getSampleTime(copy);
  return formatDayAndTime(time, today, formatter);
}

/** "Fitbit · Today, 06:10". */
export function describeCopy(copy: ImportedCopy, today: LocalDate, formatter: Formatter): string {
  return joinSummaryParts([
    getSourceAppName(copy.dataOrigin),
    formatCopyTime(copy, today, formatter),
  ]);
}

/** Describes the latest copy, with a second line if records were skipped. */
export function describeTypeSummary(
  { latestCopy, skippedCounts: { implausible, unreadable } }: TypeSummary,
  today: LocalDate,
  formatter: Formatter,
): string {
  const skippedText = joinSummaryParts([
    implausible > 0 && `${formatCount(implausible, 'implausible record', formatter)} skipped`,
    unreadable > 0 && `${formatCount(unreadable, 'unreadable day', formatter)} skipped`,
  ]);
  if (!latestCopy) return skippedText || 'No app has shared this';
  const latestText = describeCopy(latestCopy, today, formatter);
  return skippedText ? `${latestText}\n${skippedText}` : latestText;
}
