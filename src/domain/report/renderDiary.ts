import { DIMENSION_LABELS } from '../dimensions';
import { getDisplayTime, type Entry } from '../entries/entry';
import { summarizeEntry } from '../entries/summarizeEntry';
import type { Formatter } from '../format/formatter';
import { joinSummaryParts } from '../text/labels';
import { html, type Html } from './html';
import type { Report } from './report';

/** "Oats (50 g), Milk". Empty if the meal's title already says as much. */
function describeMealItems(entry: Entry): string {
  if (entry.type !== 'meal') return '';
  if (!entry.name && entry.items.every(({ portion }) => !portion)) return '';
  return entry.items
    .map(({ name, portion }) => (portion ? `${name} (${portion})` : name))
    .join(', ');
}

function renderEntry(entry: Entry, formatter: Formatter): Html {
  const { title, detail } = summarizeEntry(entry, formatter);
  return html`<tr class="${entry.type} ${entry.note && 'breakable'}">
    <td class="time">${formatter.formatTime(getDisplayTime(entry))}</td>
    <td class="type">${DIMENSION_LABELS[entry.type].singular}</td>
    <td>
      <strong>${title}</strong>
      <small>${joinSummaryParts([detail, describeMealItems(entry)])}</small>
      ${entry.note && html`<blockquote>${entry.note}</blockquote>`}
    </td>
  </tr>`;
}

function compareByDisplayTime(first: Entry, second: Entry): number {
  return Date.parse(getDisplayTime(first).instant) - Date.parse(getDisplayTime(second).instant);
}

/** Lists every entry by day or, without the diary, only the entries that have a note. */
export function renderDiary(report: Report, formatter: Formatter): Html | null {
  const entries = report.entries.filter(({ note }) => report.hasDiary || note);
  if (entries.length === 0) return null;
  const dates = [...new Set(entries.map(({ localDate }) => localDate))];
  const days = dates.map((date) => {
    const dayEntries = entries.filter(({ localDate }) => localDate === date);
    return html`<table class="day">
      <colgroup>
        <col width="70" />
        <col width="82" />
        <col />
      </colgroup>
      <thead>
        <tr>
          <th colspan="3">${formatter.formatDate(date, 'fullWithYear')}</th>
        </tr>
      </thead>
      <tbody>
        ${dayEntries.sort(compareByDisplayTime).map((entry) => renderEntry(entry, formatter))}
      </tbody>
    </table>`;
  });
  return html`<section class="accent ${report.hasDiary && 'new-page'}">
    <header><h2>${report.hasDiary ? 'Diary' : 'Notes'}</h2></header>
    ${days}
  </section>`;
}
