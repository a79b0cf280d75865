import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '../helpers/createTestServices';
import { buildEntry, storeEntries } from '../helpers/records';
import { pressByTestId, renderApp } from '../helpers/renderApp';
import { getTile, renderAppWithEntries } from '../helpers/today';

const CYCLE_ON = { settings: { cycleEnabled: true } };

describe('day detail', () => {
  test('shows the stages of the night, and naps apart', async () => {
    const night = buildEntry('sleep', '2026-04-08 00:00', { durationMin: 400 });
    night.stages = [
      { stage: 'deep', startAt: night.startAt, endAt: '2026-04-07T23:40:00.000Z' },
      { stage: 'light', startAt: '2026-04-07T23:40:00.000Z', endAt: night.endAt! },
    ];
    await renderAppWithEntries([
      night,
      buildEntry('sleep', '2026-04-08 14:00', { durationMin: 20 }),
    ]);
    await pressByTestId('today.tile.sleep');
    expect(screen.getByTestId('dayDetail.hypnogram')).toHaveAccessibleName(/00:00 to 06:40/);
    expect(screen.getByTestId('dayDetail.stage.deep')).toHaveTextContent('Deep1 h 40 m25%');
    expect(screen.getByRole('heading', { name: 'Naps' })).toBeOnTheScreen();
  });

  test('totals each substance of the day', async () => {
    const wine = { kind: 'alcohol', name: 'Wine', amount: 2, unit: 'drink' } as const;
    const doses = [
      buildEntry('substance', '2026-04-08 08:00'),
      buildEntry('substance', '2026-04-08 18:00', wine),
    ];
    await renderAppWithEntries(doses, {}, '/metric/substance');
    expect(within(screen.getByTestId('dayDetail.hero')).getByText('2 drinks')).toBeOnTheScreen();
    expect(screen.getAllByTestId('entry.row.substance')).toHaveLength(2);
  });

  test('charts the substance of its headline first', async () => {
    const doses = [
      buildEntry('substance', '2026-04-07 08:00'),
      buildEntry('substance', '2026-04-08 18:00', { kind: 'alcohol', unit: 'drink' }),
    ];
    await renderAppWithEntries(doses, {}, '/metric/substance');
    expect(screen.getByTestId('dayDetail.metric.alcoholDrinks')).toBeChecked();
  });

  test('counts the recent days with bloating', async () => {
    const checks = [2, 0, 1].map((bloating, index) =>
      buildEntry('gut', `2026-04-0${6 + index} 08:00`, { bloating }),
    );
    await renderAppWithEntries(checks, {}, '/metric/gut');
    expect(screen.getByTestId('dayDetail.hero')).toHaveTextContent(/Bloating2 of 3 days/);
  });

  test('steps to an empty day and adds an entry to it', async () => {
    await renderAppWithEntries([buildEntry('mood', '2026-04-08 08:00')], {}, '/metric/mood');
    await pressByTestId('dayDetail.previousDay');
    expect(screen.getByTestId('dayDetail.empty')).toBeOnTheScreen();
    await pressByTestId('dayDetail.add');
    expect(screen).toHavePathnameWithParams('/entry/new?type=mood&date=2026-04-07');
  });

  test('links its trend to Trends', async () => {
    const weights = ['06', '07', '08'].map((day) => buildEntry('weight', `2026-04-${day} 07:00`));
    await renderAppWithEntries(weights);
    await pressByTestId('today.tile.weight');
    await pressByTestId('chart.openTrends');
    expect(screen).toHavePathnameWithParams('/trends?metric=weightKg');
  });

  test('shows no detail for an unknown dimension', async () => {
    await renderAppWithEntries([], {}, '/metric/cycle');
    expect(screen).toHavePathname('/+not-found');
  });
});

describe('cycle', () => {
  const buildStarts = (...dates: string[]) =>
    dates.map((date) => buildEntry('cycle', `${date} 08:00`));

  test.each(['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'])(
    'acceptance check 9: the tile shows day 11, follicular, in %s',
    async (timeZone) => {
      const services = await createTestServices({ ...CYCLE_ON, timeZone });
      const starts = ['2026-03-01 00:30', '2026-03-29 00:30'];
      await storeEntries(
        services,
        starts.map((time) => buildEntry('cycle', time, {}, services.clock)),
      );
      await renderApp(services);
      expect(getTile('cycle')).toHaveAccessibleName('Cycle, Day 11, Follicular (estimated)');
    },
  );

  test('shows the next period as a range, in text and in the calendar', async () => {
    await renderAppWithEntries(buildStarts('2026-03-01', '2026-03-29'), CYCLE_ON);
    await pressByTestId('today.tile.cycle');
    expect(screen.getByText('22 Apr to 30 Apr')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Likely period/)).toHaveLength(9);
  });

  test('logs a period on a day of an earlier month', async () => {
    await renderAppWithEntries([], CYCLE_ON, '/cycle');
    await pressByTestId('cycle.previousMonth');
    await pressByTestId('cycle.day.2026-03-29');
    await pressByTestId('cycle.add');
    await pressByTestId('form.save');
    expect(screen.getByLabelText('Cycle day 11')).toBeOnTheScreen();
  });

  test('asks on Today about a missed period, and leaves that cycle out', async () => {
    await renderAppWithEntries(buildStarts('2026-01-04', '2026-02-01', '2026-03-29'), CYCLE_ON);
    await pressByTestId('cycle.missedPeriod.yes');
    expect(screen.queryByTestId('cycle.missedPeriod')).toBeNull();
    await pressByTestId('today.tile.cycle');
    expect(screen.getByText(/Usually 28 days/)).toBeOnTheScreen();
  });

  test('excludes any cycle from the usual length', async () => {
    await renderAppWithEntries(
      buildStarts('2026-01-24', '2026-02-19', '2026-03-29'),
      CYCLE_ON,
      '/cycle',
    );
    await pressByTestId('cycle.past.2026-02-19');
    expect(screen.getByText(/Usually 26 days/)).toBeOnTheScreen();
  });

  test('shows no cycle data with tracking off', async () => {
    await renderAppWithEntries(buildStarts('2026-03-29'), {}, '/cycle');
    expect(screen.getByTestId('cycle.off')).toBeOnTheScreen();
    expect(screen.queryByTestId('cycle.hero')).toBeNull();
  });
});
