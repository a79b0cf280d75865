import fc from 'fast-check';
import { generateLog } from '../../dev/demo/generateLog';
import { storeRecords } from '../../dev/demo/storeRecords';
import { createTestServices, type TestServices } from '../../test/helpers/createTestServices';
import { buildEntry, storeEntries } from '../../test/helpers/records';
import { TEST_FORMATTER, TEST_LOCALE } from '../../test/helpers/testLocale';
import { DIMENSIONS } from '../domain/dimensions';
import type { Entry } from '../domain/entries/entry';
import { createFormatter } from '../domain/format/formatter';
import { getDefaultUnits } from '../domain/locale';
import { NOT_MEDICAL_NOTICE } from '../domain/notices';
import { html } from '../domain/report/html';
import type { ReportOptions } from '../domain/report/report';
import { LIGHT_COLORS } from '../theme/colors';
import { shareReport } from './shareReport';

const EVERYTHING: ReportOptions = {
  range: { startDate: '2026-04-01', endDate: '2026-04-08' },
  dimensions: DIMENSIONS,
  hasPatterns: true,
  hasDiary: true,
  hasNotes: true,
};

async function printReport(services: TestServices, options: Partial<ReportOptions> = {}) {
  await shareReport(services, { ...EVERYTHING, ...options }, TEST_FORMATTER, LIGHT_COLORS);
  // The style sheet names every dimension, so only the body is returned.
  return services.pdfPrinter.lastDocument!.html.split('<body>')[1];
}

async function createLog(entries: Entry[]) {
  const services = await createTestServices({ settings: { cycleEnabled: true } });
  await storeEntries(services, entries);
  return services;
}

describe('content', () => {
  test('averages only the days with data, in a table', async () => {
    const services = await createLog([
      buildEntry('weight', '2026-04-02 07:00', { valueKg: 64 }),
      buildEntry('weight', '2026-04-06 07:00', { valueKg: 65 }),
    ]);

    expect(await printReport(services)).toContain(
      '<td>Weight</td><td>64.5 kg</td><td>64 kg</td><td>65 kg</td><td>2</td>',
    );
  });

  test('breaks a line at a day without data', async () => {
    const days = ['01', '02', '05', '06'];
    const services = await createLog(days.map((day) => buildEntry('mood', `2026-04-${day} 09:00`)));

    const [, path] = /class="line" d="([^"]*)"/.exec(await printReport(services))!;

    expect(path.replace(/[^ML]/g, '')).toBe('MLML');
  });

  test('lists the cycles that overlap the range, with logged lengths only', async () => {
    const starts = ['2026-02-01', '2026-03-05', '2026-04-03'];
    const services = await createLog(starts.map((date) => buildEntry('cycle', `${date} 08:00`)));

    const body = await printReport(services);

    expect(body).toContain('<td>5 Mar 2026</td><td>End not logged</td><td>29 days</td>');
    expect(body).not.toContain('1 Feb 2026');
  });

  test('carries the not-medical notice', async () => {
    const services = await createLog([buildEntry('mood', '2026-04-02 09:00')]);

    expect(await printReport(services)).toContain(NOT_MEDICAL_NOTICE);
  });

  test('uses the paper and units of a phone in the US', async () => {
    const services = await createLog([buildEntry('weight', '2026-04-02 07:00', { valueKg: 64 })]);
    const locale = { ...TEST_LOCALE, regionCode: 'US', usesUsMeasures: true };

    await shareReport(
      services,
      EVERYTHING,
      createFormatter(locale, getDefaultUnits(locale)),
      LIGHT_COLORS,
    );

    expect(services.pdfPrinter.lastDocument).toMatchObject({
      pageSize: { width: 612, height: 792 },
      html: expect.stringContaining('141.1 lb'),
    });
  });

  test('leaves out hidden entries and those outside the range', async () => {
    const services = await createLog([
      buildEntry('activity', '2026-03-31 18:00', { kind: 'fencing' }),
      buildEntry('activity', '2026-04-02 18:00', { kind: 'rowing', isHidden: true }),
      buildEntry('activity', '2026-04-03 18:00', { kind: 'yoga' }),
    ]);

    const body = await printReport(services);

    expect(body).toContain('Yoga');
    expect(body).not.toMatch(/fencing|rowing/i);
  });

  test('shows the diary without notes unless they are chosen', async () => {
    const services = await createLog([buildEntry('meal', '2026-04-02 08:00', { note: 'Private' })]);

    const body = await printReport(services, { hasNotes: false });

    expect(body).toContain('08:00');
    expect(body).not.toContain('Private');
  });
});

describe("users' text", () => {
  test('stays text in every field', async () => {
    const markup = '<b>"x"</b>';
    const services = await createLog([
      buildEntry('meal', '2026-04-02 08:00', {
        name: markup,
        items: [{ name: markup, portion: markup, kcal: null }],
        triggerTags: [markup],
        note: markup,
      }),
      buildEntry('mood', '2026-04-02 09:00', { factors: [markup] }),
      buildEntry('activity', '2026-04-02 10:00', { kind: markup }),
      buildEntry('substance', '2026-04-02 11:00', { kind: 'other', name: markup, unit: 'mg' }),
      buildEntry('cycle', '2026-04-02 12:00', { symptoms: [markup] }),
    ]);

    const body = await printReport(services);

    expect(body).not.toContain('<b>');
    expect(body).toContain('<blockquote>&#60;b&#62;&#34;x&#34;&#60;/b&#62;</blockquote>');
  });

  test('survives escaping unchanged and leaves no markup character', () => {
    fc.assert(
      fc.property(fc.string(), (text) => {
        const { markup } = html`${text}`;
        expect(markup).not.toMatch(/[<>"']/);
        expect(markup.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))).toBe(text);
      }),
    );
  });
});

describe('with 120 days of data', () => {
  const range = { startDate: '2026-01-09', endDate: '2026-04-08' };
  let services: TestServices;

  beforeAll(async () => {
    services = await createTestServices();
    const log = generateLog({ seed: 7, clock: services.clock, dayCount: 120, glucoseDayCount: 3 });
    await storeRecords(services.database, log);
  });
  beforeEach(() => services.settingsStore.update({ cycleEnabled: true }));

  test('shows patterns and cycles, and no missing value as text', async () => {
    const body = await printReport(services, { range });

    expect(body).toMatch(/You sleep .* less after high-caffeine days/);
    expect(body).toContain('Period started');
    expect(body).not.toMatch(/NaN|undefined|null|Infinity/);
  });

  test('shows nothing of an area that is left out, not even in a pattern', async () => {
    const dimensions = DIMENSIONS.filter((dimension) => dimension !== 'substance');

    expect(await printReport(services, { range, dimensions })).not.toMatch(
      /caffeine|coffee|alcohol/i,
    );
  });

  test('shows no cycle data with cycle tracking off, even if the area is chosen', async () => {
    await services.settingsStore.update({ cycleEnabled: false });

    expect(await printReport(services, { range })).not.toMatch(/cycle|period|phase|cramps/i);
  });
});
