import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { buildEntry, listStoredEntries } from '../helpers/records';
import { flushPendingWork, pressByTestId } from '../helpers/renderApp';
import { getTile, renderAppWithEntries } from '../helpers/today';

describe('Quick log', () => {
  const usualCoffee = buildEntry('substance', '2026-04-06 08:00');

  test('explains Log again to a new user', async () => {
    await renderAppWithEntries([], {}, '/quick-log');
    expect(screen.getByTestId('quickLog.empty')).toBeOnTheScreen();
  });

  test('offers no cycle entry with tracking off', async () => {
    await renderAppWithEntries([], {}, '/quick-log');
    expect(screen.getAllByTestId(/^quickLog\.type\./)).toHaveLength(7);
  });

  test('closes on the back gesture', async () => {
    await renderAppWithEntries();
    await pressByTestId('today.quickLog');
    act(() => router.back());
    expect(screen.queryByTestId('quickLog')).toBeNull();
  });

  test('has no accessible ancestor that would hide its controls from TalkBack', async () => {
    await renderAppWithEntries([], {}, '/quick-log');
    const groupingAncestors = [];
    for (let node = screen.getByText('Quick log').parent; node; node = node.parent) {
      if (node.props.accessible === true) groupingAncestors.push(node.type);
    }
    expect(groupingAncestors).toEqual([]);
  });

  test('logs a habit once on a double tap, and closes', async () => {
    await renderAppWithEntries([usualCoffee]);
    await pressByTestId('today.quickLog');
    fireEvent.press(screen.getByTestId('quickLog.suggestion'));
    fireEvent.press(screen.getByTestId('quickLog.suggestion'));
    await flushPendingWork();
    expect(screen.queryByTestId('quickLog')).toBeNull();
    expect(getTile('substance')).toHaveAccessibleName(/95 mg, Caffeine, last at 08:00/);
  });

  test('logs at the current time with usual times off', async () => {
    await renderAppWithEntries([usualCoffee], {}, '/quick-log');
    await pressByTestId('quickLog.usualTimes');
    await pressByTestId('quickLog.suggestion');
    expect(screen.getByText('Coffee logged at 18:48')).toBeOnTheScreen();
  });

  test('logs on the day that is shown', async () => {
    const services = await renderAppWithEntries([usualCoffee], {}, '/?date=2026-04-07');
    await pressByTestId('today.quickLog');
    await pressByTestId('quickLog.suggestion');
    expect((await listStoredEntries(services)).at(-1)?.localDate).toBe('2026-04-07');
  });

  test('gives a form the day that is shown', async () => {
    const services = await renderAppWithEntries([], {}, '/?date=2026-04-05');
    await pressByTestId('today.quickLog');
    await pressByTestId('quickLog.type.gut');
    await pressByTestId('gut.bristol.4');
    await pressByTestId('form.save');
    expect(await listStoredEntries(services)).toMatchObject([{ localDate: '2026-04-05' }]);
    expect(getTile('gut')).toHaveTextContent(/Type 4/);
  });

  test('stays open and says so if the write fails', async () => {
    const services = await renderAppWithEntries([usualCoffee], {}, '/quick-log');
    services.sqlFaults.fault.setValue('failWrites');
    await pressByTestId('quickLog.suggestion');
    expect(screen.getByTestId('toast')).toHaveTextContent(/storage is full/);
    expect(screen.getByTestId('quickLog')).toBeOnTheScreen();
  });
});
