import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createTestServices } from '../helpers/createTestServices';
import { buildEntry, buildVitalSample, storeEntries, storeVitalSamples } from '../helpers/records';
import { pressByLabel, pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

const PLOT_WIDTH = 300;
const PLOT_HEIGHT = 170;
const WEEK = '/trends?days=7';

const buildMood = (day, mood) => buildEntry('mood', `2026-04-0${day} 12:00`, { mood });
const MOODS = [buildMood(2, 5), buildMood(3, 1), buildMood(5, 2), buildMood(8, 4)];
const COFFEES = [2, 3, 5].map((day) => buildEntry('substance', `2026-04-0${day} 08:00`));
const MEALS = [2, 3, 5].map((day) =>
  buildEntry('meal', `2026-04-0${day} 08:00`, { name: day === 3 ? 'Toast' : '70% dark / mint?' }),
);

async function openTrends(entries, url = WEEK, settings = {}) {
  const services = await createTestServices({ settings });
  await storeEntries(services, entries);
  await renderApp(services, url);
  return services;
}

async function layOutPlot() {
  const nativeEvent = { layout: { width: PLOT_WIDTH, height: PLOT_HEIGHT } };
  fireEvent(await screen.findByTestId('chart.plot'), 'layout', { nativeEvent });
}

const performAction = (actionName) =>
  fireEvent(screen.getByTestId('chart.plot'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

test('shows the latest value and the average, lowest and highest without the gaps', async () => {
  await openTrends(MOODS);
  expect(await screen.findByTestId('chart.value')).toHaveTextContent('4 of 5');
  expect(screen.getByTestId('trends.average')).toHaveTextContent('3 of 5');
  expect(screen.getByTestId('trends.lowest')).toHaveTextContent('1 of 5');
  expect(screen.getByTestId('trends.highest')).toHaveTextContent('5 of 5');
});

test('says that a vital is the average of its day', async () => {
  const services = await createTestServices();
  const readings = ['06 07:00', '07 07:00', '08 07:00', '08 09:00'].map((time, index) =>
    buildVitalSample('hrv', `2026-04-${time}`, 40 + 10 * index),
  );
  await storeVitalSamples(services, readings);
  await renderApp(services, WEEK);
  expect(await screen.findByTestId('chart')).toHaveTextContent(/65 ms.*each day.s average/);
});

test('shows "Not enough data yet." with two days', async () => {
  await openTrends(MOODS.slice(0, 2));
  expect(await screen.findByTestId('chart.empty')).toHaveTextContent(/Not enough data yet\./);
});

test('offers to log something in an empty log', async () => {
  await openTrends([]);
  await pressByLabel('Log something');
  expect(screen).toHavePathname('/quick-log');
});

test('includes older days in a longer range', async () => {
  await openTrends([...MOODS, buildEntry('mood', '2025-04-09 12:00', { mood: 1 })]);
  await pressByTestId('trends.range.365');
  expect(screen.getByTestId('trends.average')).toHaveTextContent('2.6 of 5');
});

test('keeps the charted metric when the range changes', async () => {
  const nights = [1, 2, 3].map((day) => buildEntry('sleep', `2026-03-0${day} 23:00`));
  await openTrends([...MOODS, ...nights]);
  await pressByTestId('trends.range.90');
  expect(screen.getByTestId('trends.metric')).toHaveTextContent(/Mood/);
});

// This also fails if a chart-kit release changes the margin that the axes and cursor rely on.
test('draws the line from corner to corner of the plot and breaks it at a gap', async () => {
  await openTrends(MOODS);
  await layOutPlot();
  const paths = screen.UNSAFE_root.findAll((node) => typeof node.props.d === 'string');
  expect(paths.map((path) => path.props.d)).toContain('M 10 16 L 60 186 M 160 143.5 M 310 58.5');
});

test('selects the day under a dragging finger', async () => {
  await openTrends(MOODS);
  await layOutPlot();
  await act(async () => {});
  act(() => fireGestureHandler(getByGestureTestId('chart.scrub'), [{ x: 0 }, { x: 0 }, { x: 55 }]));
  expect(screen.getByTestId('chart.summary')).toHaveTextContent(/Fri 3 Apr1 of 5/);
});

describe('TalkBack', () => {
  test('reads a summary of the chart', async () => {
    await openTrends(MOODS);
    expect(await screen.findByTestId('chart.summary')).toHaveAccessibleName(
      'Chart of 7 days. Mood: 4 days with data, average 3 of 5, from 1 of 5 to 5 of 5.',
    );
  });

  test('steps through the days with data and stops at the last', async () => {
    await openTrends(MOODS);
    const plot = await screen.findByTestId('chart.plot');
    performAction('increment');
    performAction('decrement');
    expect(plot).toHaveAccessibilityValue({ text: 'Sunday 5 April, Mood 2 of 5' });
  });
});

test('adds a second metric and removes it again', async () => {
  await openTrends([...MOODS, ...COFFEES]);
  await pressByTestId('trends.secondMetric');
  await pressByTestId('metricPicker.caffeineMg');
  expect(await screen.findByTestId('chart.secondValue')).toHaveTextContent('0 mg');
  await pressByTestId('trends.secondMetric');
  await pressByTestId('metricPicker.remove');
  expect(screen.queryByTestId('chart.secondValue')).toBeNull();
  expect(screen.getByTestId('trends.range.7')).toBeChecked();
});

test('charts a metric of "Everything else" on a press', async () => {
  await openTrends([...MOODS, ...COFFEES]);
  await pressByTestId('trends.row.caffeineMg');
  expect(screen.getByTestId('trends.highest')).toHaveTextContent('95 mg');
});

test('swaps the metrics when the second is chosen as the first', async () => {
  await openTrends([...MOODS, ...COFFEES], `${WEEK}&metric=mood&secondMetric=caffeineMg`);
  await pressByTestId('trends.metric');
  await pressByTestId('metricPicker.caffeineMg');
  expect(await screen.findByTestId('chart.secondValue')).toHaveTextContent('4 of 5');
});

test('lets a later link replace the chosen metrics', async () => {
  await openTrends([...MOODS, ...COFFEES]);
  await pressByTestId('trends.secondMetric');
  await pressByTestId('metricPicker.caffeineMg');
  await pressByTestId('tab.today');
  await pressByTestId('today.tile.mood');
  await pressByTestId('chart.openTrends');
  expect(await screen.findByTestId('trends.secondMetric')).toHaveTextContent(/Compare/);
});

test('charts a food whose name has URL punctuation', async () => {
  await openTrends([...MOODS, ...MEALS]);
  await pressByTestId('trends.browse');
  await typeByTestId('metricPicker.search', 'DARK');
  expect(screen.queryByTestId('metricPicker.mood')).toBeNull();
  await pressByTestId('metricPicker.food.70% dark / mint?');
  expect(await screen.findByTestId('trends.with')).toHaveTextContent('2 days');
});

test.each(['phase.menstrual', 'constructor'])(
  'ignores a link to %s with cycle tracking off',
  async (id) => {
    await openTrends([...MOODS, buildEntry('cycle', '2026-04-02 08:00')], `${WEEK}&metric=${id}`);
    expect(await screen.findByTestId('trends.metric')).toHaveTextContent(/Mood/);
  },
);

test('shows a read error and recovers on a retry', async () => {
  const services = await openTrends(MOODS);
  services.sqlFaults.fault.setValue('failReads');
  await pressByTestId('trends.range.90');
  await screen.findByTestId('query.error');
  services.sqlFaults.fault.setValue('none');
  await pressByLabel('Try again');
  expect(await screen.findByTestId('chart')).toBeOnTheScreen();
});
