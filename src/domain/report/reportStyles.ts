import { DIMENSIONS, type Dimension } from '../dimensions';
import { NOT_MEDICAL_NOTE } from '../notices';
import { Html } from './html';

export type ReportColors = Record<
  Dimension | 'accent' | 'text' | 'textMuted' | 'border' | 'background',
  string
>;

/** The class of a dimension sets `--color` for its content. Older WebViews omit the page footer. */
export function buildReportStyles(colors: ReportColors): Html {
  const { text, textMuted, border, background } = colors;
  const colorClasses = [...DIMENSIONS, 'accent' as const].map(
    (name) => `.${name} { --color: ${colors[name]} }`,
  );
  const footerText = `font: 7.5pt Roboto, sans-serif; color: ${textMuted}`;
  return new Html(`
    @page {
      margin: 14mm 15mm 18mm;
      @bottom-left { content: "Tessera · ${NOT_MEDICAL_NOTE}"; ${footerText} }
      @bottom-right { content: counter(page) " of " counter(pages); ${footerText} }
    }
    ${colorClasses.join('\n')}
    * { box-sizing: border-box; margin: 0 }
    body {
      font: 9pt/1.4 Roboto, sans-serif; color: ${text};
      overflow-wrap: break-word; -webkit-print-color-adjust: exact;
    }
    h1 { font-size: 22pt; line-height: 1.15; letter-spacing: -0.4pt }
    h2 { font-size: 13pt; color: var(--color) }
    h3, strong { font-size: inherit; font-weight: 500 }
    small { font-size: 8pt; color: ${textMuted} }
    .label { font-size: 7pt; font-weight: 500; letter-spacing: 0.6pt; text-transform: uppercase; color: var(--color) }

    .masthead { display: flex; align-items: center; margin-bottom: 12pt }
    .masthead svg { width: 36pt; height: 36pt; margin-right: 12pt }
    .masthead p { font-size: 11pt }
    .masthead > small { flex: 1; text-align: right }
    .notice { padding: 7pt 10pt; border-radius: 6pt; background: ${background}; font-size: 8pt }
    .averages { display: grid; grid-template-columns: repeat(4, 1fr); gap: 7pt }
    .averages > div, .pattern { padding: 8pt 10pt; border: 0.75pt solid ${border}; border-radius: 7pt }
    .averages p { font-size: 15pt; font-weight: 700; line-height: 1.25 }
    .averages p small { font-weight: 400 }

    section { margin-top: 17pt }
    section > header {
      display: flex; justify-content: space-between; align-items: baseline; break-after: avoid;
      margin-bottom: 8pt; padding-bottom: 3pt; border-bottom: 1.25pt solid var(--color);
    }
    .unbroken, .pattern, figure, tr { break-inside: avoid }
    .breakable { break-inside: auto }
    .new-page { break-before: page; margin-top: 0 }
    .columns { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 7pt 16pt }
    .pattern h3 { margin: 1pt 0 4pt; font-size: 10pt; line-height: 1.3 }
    .group, figcaption { display: flex; justify-content: space-between; align-items: baseline }
    .group span { min-width: 0; color: ${textMuted} }
    .group strong { padding-left: 8pt; white-space: nowrap }

    figure.full { grid-column: span 2 }
    figcaption { margin-bottom: 3pt }
    figure svg { display: block; width: 100% }
    svg text { font-size: 9px; fill: ${textMuted} }
    .grid { stroke: ${border}; stroke-width: 0.7 }
    .bars, .line, .dots { fill: none; stroke: var(--color) }
    .line { stroke-width: 1.4; stroke-linejoin: round }
    .dots { stroke-width: 3.6; stroke-linecap: round }
    .faint { stroke-width: 1.8; opacity: 0.3 }
    .bar-row { display: grid; grid-template-columns: 44% 1fr 16%; gap: 5pt; align-items: center; font-size: 8.5pt }
    .bar-row > :last-child { text-align: right; color: ${textMuted} }
    .track, .track span { display: block; height: 5pt; border-radius: 3pt; background: ${background} }
    .track span { background: var(--color) }

    table { width: 100%; margin-top: 6pt; border-collapse: collapse; table-layout: fixed }
    th, td { padding: 2pt 0; text-align: left; vertical-align: baseline }
    .figures th { font-size: 7.5pt; font-weight: 400; color: ${textMuted} }
    .figures td { border-top: 0.5pt solid ${border} }
    .figures tr > :first-child { width: 32% }
    .figures tr > :not(:first-child) { text-align: right }
    .day { margin-top: 9pt }
    .day th { padding: 3pt 6pt; border-radius: 4pt; background: ${background}; font-weight: 700 }
    .day td { padding: 1.5pt 6pt }
    .day strong { margin-right: 3pt }
    .day .time { color: ${textMuted}; white-space: nowrap }
    .day .type { color: var(--color); font-weight: 500 }
    blockquote { margin: 2pt 0; padding-left: 7pt; border-left: 1.5pt solid ${border}; white-space: pre-wrap }
  `);
}
