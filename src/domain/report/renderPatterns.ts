import type { Formatter } from '../format/formatter';
import { describePattern } from '../patterns/describePattern';
import type { Pattern } from '../patterns/pattern';
import { html, type Html } from './html';
import type { Report } from './report';

function renderPattern(pattern: Pattern, formatter: Formatter): Html {
  const { headline, evidenceLabel, high, low } = describePattern(pattern, formatter);
  const groups = [high, low].map(
    ({ label, dayCountText, meanText }) =>
      html`<div class="group">
        <span>${label} · ${dayCountText}</span><strong>${meanText}</strong>
      </div>`,
  );
  return html`<div class="pattern">
    <span class="label">${evidenceLabel}</span>
    <h3>${headline}</h3>
    ${groups}
  </div>`;
}

export function renderPatterns(
  { patterns, patternRange }: Report,
  formatter: Formatter,
): Html | null {
  if (!patternRange) return null;
  return html`<section class="accent">
    <header>
      <h2>Patterns</h2>
      <small>From ${formatter.formatDateRange(patternRange)}. Links, not proof of a cause.</small>
    </header>
    ${patterns.length === 0 && html`<p>No clear pattern was found in the included areas.</p>`}
    <div class="columns">${patterns.map((pattern) => renderPattern(pattern, formatter))}</div>
  </section>`;
}
