import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createRandom } from '../../dev/demo/random';
import { getRangeEndingOn, listDates } from '../../src/domain/dates/localDate';
import { NOT_MEDICAL_NOTE, NOT_MEDICAL_NOTICE } from '../../src/domain/notices';
import { syncHealthData } from '../../src/usecases/health/syncHealthData';
import { createTestServices } from '../helpers/createTestServices';
import { buildHubRecord, createConnectedServices } from '../helpers/hubRecords';
import { buildEntry, storeEntries } from '../helpers/records';
import { flushPendingWork, pressByLabel, pressByTestId, renderApp } from '../helpers/renderApp';

const CAFFEINE_CARD = 'pattern.card.caffeineMg.sleepMinutes';
const listPastDates = (dayCount: number) => listDates(getRangeEndingOn('2026-04-07', dayCount));

/** On 7 days of 14, three coffees instead of one cost 50 minutes of that night's sleep. */
function buildCaffeineLog() {
  const cupCounts = [1, 3, 3, 1, 3, 1, 1, 3, 1, 3, 3, 1, 1, 3];
  return listPastDates(15)
    .slice(0, -1)
    .flatMap((date, index) => [
      buildEntry('substance', `${date} 09:00`, { amount: cupCounts[index] }),
      buildEntry('sleep', `${date} 23:00`, { durationMin: cupCounts[index] > 1 ? 410 : 460 }),
    ]);
}

/** Dairy on exactly three days, each followed by severe bloating: the least that makes a pattern. */
function buildDairyLog() {
  const dairyIndexes = [8, 22, 37];
  return listPastDates(45).flatMap((date, index) => [
    buildEntry('meal', `${date} 12:00`, {
      id: `meal-${index}`,
      name: index % 3 === 0 ? 'Rice' : 'Soup',
      triggerTags: dairyIndexes.includes(index) ? ['dairy'] : [],
    }),
    buildEntry('gut', `${date} 20:00`, { bloating: dairyIndexes.includes(index - 1) ? 3 : 0 }),
  ]);
}

async function renderLog(entries, url = '/insights') {
  const services = await createTestServices();
  await storeEntries(services, entries);
  return { services, app: await renderApp(services, url) };
}

async function navigateTo(url: string) {
  act(() => router.navigate(url));
  await flushPendingWork();
}

describe('Insights', () => {
  test('shows a pattern with its numbers, grade and note while AI is off', async () => {
    await renderLog(buildCaffeineLog());
    const card = within(await screen.findByTestId(CAFFEINE_CARD));
    for (const text of [
      'You sleep 50 min less after high-caffeine days',
      'Strong evidence',
      'Over 95 mg · 7 days',
      '6 h 50 m',
      '95 mg or less · 7 days',
      '7 h 40 m',
      NOT_MEDICAL_NOTE,
    ]) {
      expect(card.getByText(text)).toBeOnTheScreen();
    }
  });

  test('tells an empty log what to log first, and opens that form', async () => {
    const { app } = await renderLog([]);
    expect(await screen.findByText('Patterns start here')).toBeOnTheScreen();
    expect(screen.getByText(NOT_MEDICAL_NOTICE)).toBeOnTheScreen();
    await pressByTestId('insights.tip.sleep');
    expect(app.getPathnameWithParams()).toBe('/entry/new?type=sleep');
  });

  test('shows progress and the weekly change before the first pattern', async () => {
    const moods = listPastDates(14).map((date, index) =>
      buildEntry('mood', `${date} 12:00`, { mood: index < 7 ? 3 : 4 }),
    );
    await renderLog(moods);
    expect(await screen.findByText('14 of 30 days logged')).toBeOnTheScreen();
    expect(screen.getByLabelText('Mood, daily average 4 of 5. Up 1')).toBeOnTheScreen();
  });

  test('recovers from a failed read', async () => {
    const { services } = await renderLog(buildCaffeineLog(), '/');
    services.sqlFaults.fault.setValue('failReads');
    await pressByTestId('tab.insights');
    const [error] = await screen.findAllByTestId('query.error');
    services.sqlFaults.fault.setValue('none');
    fireEvent.press(within(error).getByLabelText('Try again'));
    expect(await screen.findByTestId(CAFFEINE_CARD)).toBeOnTheScreen();
  });

  test('includes records that a sync imports during the first scan', async () => {
    const services = await createConnectedServices({ types: ['hrv'] });
    await storeEntries(services, buildCaffeineLog().slice(-8));
    await renderApp(services);
    services.healthHub.upsertRecords([buildHubRecord('hrv', '2026-03-20 07:00')]);
    // Each step of the scan now fills a time slice, so the scan waits for a timer after each.
    let nowMs = 0;
    const nowSpy = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 100));
    fireEvent.press(screen.getByTestId('tab.insights'));
    await flushPendingWork(1);
    nowSpy.mockRestore();

    await act(() => syncHealthData(services));

    expect(await screen.findByText('6 of 30 days logged')).toBeOnTheScreen();
  });

  test('drops a pattern when an entry behind it is edited', async () => {
    await renderLog(buildDairyLog());
    await screen.findByTestId('pattern.card.trigger.dairy.bloating');
    await navigateTo('/entry/meal-22');
    await pressByLabel('Dairy');
    await pressByTestId('form.save');
    expect(await screen.findByText('No clear pattern yet')).toBeOnTheScreen();
  });

  test('drops a pattern when an entry behind it is deleted', async () => {
    await renderLog(buildDairyLog());
    await pressByTestId('pattern.card.trigger.dairy.bloating');
    await navigateTo('/entry/meal-22');
    await pressByTestId('form.delete');
    await pressByTestId('dialog.confirm');
    expect(await screen.findByText('This pattern no longer shows')).toBeOnTheScreen();
  });
});

describe('pattern detail', () => {
  test('plots the days and explains the method', async () => {
    await renderLog(buildCaffeineLog());
    await pressByTestId(CAFFEINE_CARD);
    expect(screen.getByLabelText(/^Plot of 14 days\. You sleep/)).toBeOnTheScreen();
    expect(screen.getByText(/paired caffeine with sleep that night/)).toBeOnTheScreen();
  });

  test('opens one of its days in Today', async () => {
    const { app } = await renderLog(buildCaffeineLog());
    await pressByTestId(CAFFEINE_CARD);
    await pressByTestId('pattern.group.low');
    await pressByTestId('pattern.day.2026-04-05');
    expect(app.getPathnameWithParams()).toBe('/?date=2026-04-05');
  });

  test('opens both metrics in Trends, which says that they are linked', async () => {
    const { app } = await renderLog(buildCaffeineLog());
    await pressByTestId(CAFFEINE_CARD);
    await pressByTestId('pattern.openTrends');
    expect(app.getPathnameWithParams()).toBe('/trends?metric=sleepMinutes&secondMetric=caffeineMg');
    expect(await screen.findByTestId('trends.linkSummary')).toHaveTextContent(/LinkedYou sleep/);
  });

  test('opens for a food whose name has URL characters', async () => {
    const name = 'Mac & cheese / 50% #1?';
    const random = createRandom(1);
    const entries = listPastDates(45).flatMap((date) => {
      const isEaten = random.sampleBoolean(0.3);
      return [
        buildEntry('meal', `${date} 08:00`),
        ...(isEaten ? [buildEntry('meal', `${date} 12:00`, { name })] : []),
        buildEntry('gut', `${date} 20:00`, { bloating: isEaten ? 2 : 0 }),
      ];
    });
    await renderLog(entries);
    await pressByLabel(/on days with mac & cheese \/ 50% #1\?/);
    expect(await screen.findByTestId('pattern.plot')).toBeOnTheScreen();
  });
});

describe('What affects my…', () => {
  test('lists what is linked, what is not, and what needs more days', async () => {
    const oyster = buildEntry('meal', '2026-04-01 19:00', { name: 'Oysters' });
    const mildDays = ['2026-03-10', '2026-03-26'].map((date) =>
      buildEntry('gut', `${date} 21:00`, { bloating: 1 }),
    );
    await renderLog([...buildDairyLog(), oyster, ...mildDays]);
    await pressByTestId('insights.topic.gut');
    expect(screen.getByTestId('pattern.card.trigger.dairy.bloating')).toBeOnTheScreen();
    expect(screen.getByTestId('affects.unlinked.meal')).toHaveTextContent(/Rice/);
    expect(screen.getByText(/This does not mean safe/)).toBeOnTheScreen();
    expect(screen.getByTestId('affects.pending.food.oyster')).toHaveTextContent(
      /1 of 5 days with oyster/,
    );
  });

  test('asks for a topic that was never logged', async () => {
    await renderLog(buildDairyLog(), '/pattern/affects?topic=gut');
    await pressByTestId('affects.topic.energy');
    expect(screen.getByText('Log your energy')).toBeOnTheScreen();
  });
});
