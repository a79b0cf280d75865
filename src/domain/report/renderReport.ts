import pluralize from 'pluralize';
import { DIMENSIONS } from '../dimensions';
import type { Formatter } from '../format/formatter';
import { buildLogoMarkup, LOGO_GRADIENTS, LOGO_SIZE } from '../logo';
import { getSeries, summarizeSeries } from '../metrics/dailyValues';
import { getAverageText } from '../metrics/formatMetric';
import { getMetric, type MetricId } from '../metrics/metric';
import { NOT_MEDICAL_NOTICE } from '../notices';
import { html, Html } from './html';
import { renderDiary } from './renderDiary';
import { renderDimension } from './renderDimension';
import { renderPatterns } from './renderPatterns';
import { countRecordedDays, type Report } from './report';
import { buildReportStyles, type ReportColors } from './reportStyles';

/** The first page shows the first eight of these that have data. */
const HEADLINE_METRIC_IDS: MetricId[] = [
  'sleepMinutes',
  'mood',
  'bloating',
  'activityMinutes',
  'caffeineMg',
  'alcoholDrinks',
  'weightKg',
  'rhr',
  'steps',
  'energy',
  'stress',
  'mealCount',
];
const MAX_HEADLINE_COUNT = 8;

function renderMasthead(report: Report, { formatDate }: Formatter): Html {
  const [startText, endText, createdText] = [
    report.range.startDate,
    report.range.endDate,
    report.createdOn,
  ].map((date) => formatDate(date, 'shortWithYear'));
  const dayCountText = pluralize('day', report.dailyValues.dates.length, true);
  return html`<header class="masthead">
      <svg viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
        ${new Html(buildLogoMarkup(LOGO_GRADIENTS.light))}
      </svg>
      <div>
        <h1>Health report</h1>
        <p>${startText} to ${endText}</p>
      </div>
      <small
        >Made with Tessera on ${createdText}<br />Records on ${countRecordedDays(report)} of
        ${dayCountText}</small
      >
    </header>
    <p class="notice">
      ${NOT_MEDICAL_NOTICE} The values are self-reported or come from consumer devices. Days without
      data are gaps in the charts and are left out of averages.
    </p>`;
}

function renderAverages({ dailyValues }: Report, formatter: Formatter): Html | null {
  const tiles = HEADLINE_METRIC_IDS.flatMap((id) => {
    const statistics = summarizeSeries(getSeries(dailyValues, id));
    if (!statistics) return [];
    const { label, dimension } = getMetric(id);
    const { amount, unit } = getAverageText(id, statistics.mean, formatter);
    return html`<div class="${dimension}">
      <span class="label">${label}</span>
      <p>${amount} <small>${unit}</small></p>
      <small>From ${pluralize('day', statistics.dayCount, true)}</small>
    </div>`;
  });
  if (tiles.length === 0) return null;
  return html`<section class="unbroken accent">
    <header><h2>Daily averages</h2></header>
    <div class="averages">${tiles.slice(0, MAX_HEADLINE_COUNT)}</div>
  </section>`;
}

/** Returns a self-contained document. Its security policy forbids scripts and every request. */
export function renderReport(report: Report, formatter: Formatter, colors: ReportColors): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>Health report</title>
        <style>
          ${buildReportStyles(colors)}
        </style>
      </head>
      <body>
        ${renderMasthead(report, formatter)} ${renderAverages(report, formatter)}
        ${renderPatterns(report, formatter)}
        ${DIMENSIONS.map((dimension) => renderDimension(report, dimension, formatter))}
        ${renderDiary(report, formatter)}
      </body>
    </html>`.markup;
}
