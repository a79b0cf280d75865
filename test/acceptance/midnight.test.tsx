import { fireEvent, screen } from '@testing-library/react-native';
import { buildLogSummary } from '../../src/domain/ai/logSummary';
import { getDefaultUnits } from '../../src/domain/locale';
import { loadFullLog } from '../../src/usecases/ai/loadAiLog';
import { createTestServices } from '../helpers/createTestServices';
import { TEST_TIME_ZONES } from '../helpers/FakeClock';
import { buildEntry, storeEntries } from '../helpers/records';
import { pressByTestId, renderApp } from '../helpers/renderApp';

describe.each(TEST_TIME_ZONES)('moods at 23:30 and 00:30 in %s', (timeZone) => {
  async function createLog() {
    const services = await createTestServices({ timeZone, now: '2026-04-08 00:45' });
    await storeEntries(services, [
      buildEntry('mood', '2026-04-06 12:00', { mood: 3 }, services.clock),
      buildEntry('mood', '2026-04-07 23:30', { mood: 1 }, services.clock),
      buildEntry('mood', '2026-04-08 00:30', { mood: 5 }, services.clock),
    ]);
    return services;
  }

  test('are on two days of Today', async () => {
    await renderApp(await createLog());
    expect(await screen.findByTestId('today.tile.mood')).toHaveTextContent(/5 Great/);
    await pressByTestId('today.day.2026-04-07');
    expect(screen.getByTestId('today.tile.mood')).toHaveTextContent(/1 Awful/);
  });

  test('are on two days of History', async () => {
    await renderApp(await createLog(), '/history');
    expect(await screen.findByTestId('history.list')).toHaveTextContent(
      /^Today.?Great00:30Yesterday.?Awful23:30Mon 6 Apr/,
    );
  });

  test('are on two days of Trends', async () => {
    await renderApp(await createLog(), '/trends');
    const plot = await screen.findByTestId('chart.plot');
    expect(plot).toHaveAccessibilityValue({ text: 'Wednesday 8 April, Mood 5 of 5' });
    fireEvent(plot, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
    expect(plot).toHaveAccessibilityValue({ text: 'Tuesday 7 April, Mood 1 of 5' });
  });

  test("are on two days of the AI's aggregates", async () => {
    const services = await createLog();
    const units = getDefaultUnits(services.locale);
    const log = await loadFullLog(services, { today: '2026-04-08', units });
    expect(buildLogSummary(log, ['mood']).dailyTables[0].rows).toEqual([
      '2026-04-06 Mon,3',
      '2026-04-07 Tue,1',
      '2026-04-08 Wed,5',
    ]);
  });
});
