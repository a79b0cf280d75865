// Prints, for each person of a daily CSV, the patterns that Insights would show on the day after
// their last row: npm run -s patterns -- FILE.csv
import { readFileSync } from 'node:fs';
import { parseDailyCsv, type PersonLog } from '../dev/demo/parseDailyCsv';
import type { DailyValues } from '../src/domain/metrics/dailyValues';
import { createMetricId, getMetric, isMetricId, type MetricId } from '../src/domain/metrics/metric';
import { ANALYSIS_DAY_COUNT, selectGradedPair, type Pattern } from '../src/domain/patterns/pattern';
import { findPatterns } from '../src/domain/patterns/scanPatterns';

/** Normalizes the name in a column such as `food.Eggs`, as the app does for an entry. */
function parseMetricId(column: string): MetricId {
  if (!isMetricId(column)) throw new Error(`column "${column}" is not a metric id`);
  const { family } = getMetric(column);
  return family ? createMetricId(family, column.slice(family.length + 1)) : column;
}

function convertToDailyValues({ dates, series }: PersonLog): DailyValues {
  const dailyValues: DailyValues = { dates: dates.slice(-ANALYSIS_DAY_COUNT), series: {} };
  for (const [column, values] of Object.entries(series)) {
    const id = parseMetricId(column);
    if (id in dailyValues.series) throw new Error(`more than one column holds the metric ${id}`);
    dailyValues.series[id] = values.slice(-ANALYSIS_DAY_COUNT);
  }
  return dailyValues;
}

function convertToJson(pattern: Pattern): object {
  const correlation = Number(pattern.correlation.toFixed(2));
  const companions = pattern.companions.length > 0 ? pattern.companions : undefined;
  return { ...selectGradedPair(pattern), correlation, companions };
}

function printPatterns(path: string | undefined): void {
  if (!path) throw new Error('usage: npm run -s patterns -- FILE.csv');
  for (const person of parseDailyCsv(readFileSync(path, 'utf8'))) {
    const patterns = findPatterns({ dailyValues: convertToDailyValues(person), entries: [] });
    const result = { personId: person.personId, patterns: patterns.map(convertToJson) };
    console.log(JSON.stringify(result));
  }
}

try {
  printPatterns(process.argv[2]);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
