import { act, screen } from '@testing-library/react-native';
import { HISTORY_PAGE_SIZE } from '../../src/usecases/loadHistory';
import { createTestServices } from '../helpers/createTestServices';
import { buildEntry, buildVitalSample, storeEntries, storeVitalSamples } from '../helpers/records';
import {
  answerPicker,
  flushPendingWork,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

const SEARCH_WAIT_MS = 400;
const WATER = buildVitalSample('hydration', '2026-04-08 10:00', 250);
const ENTRIES = [
  buildEntry('meal', '2026-04-08 12:30', { name: 'Lentil soup' }),
  buildEntry('mood', '2026-04-07 20:00', { mood: 4 }),
  buildEntry('cycle', '2026-04-01 08:00'),
];

async function openHistory(settings = {}) {
  const services = await createTestServices({ settings });
  await storeEntries(services, ENTRIES);
  await storeVitalSamples(services, [WATER]);
  await renderApp(services, '/history');
  await screen.findByText('Lentil soup');
  return services;
}

const listRowTypes = () =>
  screen.queryAllByTestId(/^entry\.row\./).map((row) => row.props.testID.split('.').at(-1));

async function searchFor(text) {
  await pressByTestId('history.toggleSearch');
  await typeByTestId('history.search', text);
  await flushPendingWork(SEARCH_WAIT_MS);
  await flushPendingWork();
}

test('lists entries and typed water by day, newest first, and counts them', async () => {
  await openHistory({ cycleEnabled: true });
  expect(screen.getByTestId('history.list')).toHaveTextContent(
    /^Today.*Lentil soup.*Water.*Yesterday.*Good.*Wed 1 Apr.*Period started/,
  );
  expect(screen.getByText('4 entries')).toBeOnTheScreen();
});

test('has no cycle entry or filter with cycle tracking off', async () => {
  await openHistory();
  expect(listRowTypes()).not.toContain('cycle');
  expect(screen.queryByTestId('history.filter.cycle')).toBeNull();
});

test('drops its cycle entries as soon as cycle tracking is turned off', async () => {
  const services = await openHistory({ cycleEnabled: true });
  services.sqlFaults.fault.setValue('stallReads');
  await act(() => services.settingsStore.update({ cycleEnabled: false }));
  expect(listRowTypes()).not.toContain('cycle');
});

test('filters by type', async () => {
  await openHistory();
  await pressByTestId('history.filter.mood');
  expect(listRowTypes()).toEqual(['mood']);
});

test('searches by text', async () => {
  await openHistory();
  await searchFor('LENTIL');
  expect(listRowTypes()).toEqual(['meal']);
});

test('closes the search on the back gesture', async () => {
  const services = await openHistory();
  await searchFor('lentil');
  act(() => services.backGesture.performGesture());
  await flushPendingWork();
  expect(screen.queryByTestId('history.search')).toBeNull();
  expect(listRowTypes()).toHaveLength(3);
});

test('leads from a search without matches back to everything', async () => {
  await openHistory();
  await searchFor('zebra');
  await pressByTestId('history.clear');
  expect(listRowTypes()).toHaveLength(3);
});

test('goes to a date', async () => {
  const services = await openHistory();
  await pressByTestId('history.pickDate');
  await answerPicker(services, '2026-04-07');
  expect(listRowTypes()).toEqual(['mood']);
});

test('opens the form of a typed water sample', async () => {
  await openHistory();
  await pressByTestId('entry.row.vitals');
  expect(screen).toHavePathnameWithParams(`/entry/vital?id=${WATER.id}`);
});

test('counts a long log only after its first page has loaded', async () => {
  const services = await createTestServices();
  const entryCount = HISTORY_PAGE_SIZE + 5;
  await storeEntries(
    services,
    Array.from({ length: entryCount }, () => buildEntry('weight', '2026-04-08 07:00')),
  );
  const executeSql = jest.spyOn(services.sqlFaults, 'executeSql');
  await renderApp(services, '/history');
  await screen.findByText(`${entryCount} entries`);
  const findStatementIndex = (pattern) =>
    executeSql.mock.calls.findIndex(([sql]) => pattern.test(sql));
  expect(findStatementIndex(/count\(\*\)/)).toBeGreaterThan(findStatementIndex(/from "weights"/));
});
