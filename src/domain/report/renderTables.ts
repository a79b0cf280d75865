import { html, type Html } from './html';

interface BarRow {
  label: string;
  /** The bar's length, from 0 to 1. */
  fraction: number;
  valueText: string;
}

/** Renders nothing without rows. */
export function renderTable(headings: string[], rows: (string | number)[][]): Html | null {
  if (rows.length === 0) return null;
  const bodyRows = rows.map(
    (cells) =>
      html`<tr>
        ${cells.map((cell) => html`<td>${cell}</td>`)}
      </tr>`,
  );
  return html`<table class="figures">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}

function renderBarRows(rows: BarRow[]): Html[] {
  return rows.map(
    ({ label, fraction, valueText }) =>
      html`<div class="bar-row">
        <span>${label}</span>
        <span class="track"><span style="width: ${(fraction * 100).toFixed(1)}%"></span></span>
        <span>${valueText}</span>
      </div>`,
  );
}

/** Renders nothing without rows. */
export function renderBarList(title: string, caption: string, rows: BarRow[]): Html | null {
  if (rows.length === 0) return null;
  return html`<figure>
    <figcaption>
      <h3>${title}</h3>
      <small>${caption}</small>
    </figcaption>
    ${renderBarRows(rows)}
  </figure>`;
}
