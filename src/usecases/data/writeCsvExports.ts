import { findLogRange } from '../../db/queries/backup';
import { listEntries } from '../../db/queries/entries';
import { listUserEnteredSamples } from '../../db/queries/userEnteredSamples';
import { addDays, countDaysBetween, type DateRange } from '../../domain/dates/localDate';
import { formatDailyHeader, formatDailyRows } from '../../domain/export/dailyValuesCsv';
import { ENTRIES_CSV_HEADER, formatEntryRows } from '../../domain/export/entriesCsv';
import { listMetricIds } from '../../domain/metrics/dailyValues';
import type { MetricId } from '../../domain/metrics/metric';
import { loadDailyValues } from '../loadDailyValues';
import { reportProgress } from './progress';
import type { ExportServices, WriteExport } from './writeBackup';

const DAYS_PER_PAGE = 90;

/** Splits the dates of the whole log into pages, oldest first. */
async function listPageRanges({ database }: ExportServices): Promise<DateRange[]> {
  const logRange = await database.runTransaction(findLogRange);
  if (!logRange) return [];
  const dayCount = countDaysBetween(logRange.startDate, logRange.endDate) + 1;
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_PAGE) }, (_, pageIndex) => ({
    startDate: addDays(logRange.startDate, pageIndex * DAYS_PER_PAGE),
    endDate: addDays(logRange.startDate, Math.min(dayCount, (pageIndex + 1) * DAYS_PER_PAGE) - 1),
  }));
}

export const writeEntriesCsv: WriteExport = async (services, appendText, control) => {
  const { cycleEnabled } = services.settingsStore.getValue();
  const ranges = await listPageRanges(services);
  await appendText(ENTRIES_CSV_HEADER);
  for (const [pageIndex, range] of ranges.entries()) {
    const { entries, samples } = await services.database.runTransaction(async (transaction) => ({
      entries: await listEntries(transaction, range),
      samples: await listUserEnteredSamples(transaction, range),
    }));
    const shownEntries = entries.filter((entry) => cycleEnabled || entry.type !== 'cycle');
    await appendText(formatEntryRows(shownEntries, samples));
    await reportProgress(control, (pageIndex + 1) / ranges.length);
  }
};

/** Reads the log twice: the header needs every metric that occurs in any page. */
export const writeDailyValuesCsv: WriteExport = async (services, appendText, control) => {
  const ranges = await listPageRanges(services);
  const occurringMetrics: Partial<Record<MetricId, number[]>> = {};
  for (const [pageIndex, range] of ranges.entries()) {
    for (const id of listMetricIds(await loadDailyValues(services, range))) {
      occurringMetrics[id] = [1];
    }
    await reportProgress(control, (pageIndex + 1) / ranges.length / 2);
  }

  const metricIds = listMetricIds({ dates: [], series: occurringMetrics });
  await appendText(formatDailyHeader(metricIds));
  for (const [pageIndex, range] of ranges.entries()) {
    await appendText(formatDailyRows(await loadDailyValues(services, range), metricIds));
    await reportProgress(control, (ranges.length + pageIndex + 1) / ranges.length / 2);
  }
};
