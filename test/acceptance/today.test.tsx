import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, RefreshControl } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DIMENSIONS } from '../../src/domain/dimensions';
import { buildEntry, listStoredEntries } from '../helpers/records';
import {
  answerPicker,
  changeAppState,
  flushPendingWork,
  pressByLabel,
  pressByTestId,
} from '../helpers/renderApp';
import { getTile, renderAppWithEntries } from '../helpers/today';

const EMPTY_DAY_MESSAGE = 'Nothing logged yet — tap a tile or the mic.';
const CYCLE_ON = { settings: { cycleEnabled: true } };
const INITIAL_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: INITIAL_WINDOW })));

describe('Today', () => {
  test('acceptance check 1: a fresh install shows empty tiles and makes no request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const services = await renderAppWithEntries([], CYCLE_ON);
    expect(screen.getByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
    for (const dimension of DIMENSIONS) {
      expect(getTile(dimension)).toHaveAccessibleName(/nothing logged/);
    }
    expect(fetchSpy).not.toHaveBeenCalled();
    expect(services.aiClient.calls).toEqual([]);
  });

  test('acceptance check 2: a mood entry shows on its tile and in History', async () => {
    await renderAppWithEntries();
    await pressByTestId('today.add.mood');
    await pressByTestId('mood.score.4');
    fireEvent(screen.getByTestId('mood.energy'), 'valueChange', 3);
    fireEvent(screen.getByTestId('mood.stress'), 'valueChange', 2);
    await pressByTestId('mood.factor.work');
    await pressByTestId('form.save');
    expect(getTile('mood')).toHaveAccessibleName('Mood, 4 Good, Energy 3 · Stress 2');

    await pressByTestId('tab.history');
    expect(await screen.findByTestId('entry.row.mood')).toHaveTextContent(
      /Good.*Energy 3 · Stress 2 · Work/,
    );
  });

  test('leaves out hidden tiles, and Cycle with tracking off', async () => {
    await renderAppWithEntries([], { settings: { hiddenTiles: ['gut', 'mood'] } });
    expect(screen.getAllByTestId(/^today\.tile\./).map(({ props }) => props.testID)).toEqual(
      ['sleep', 'meal', 'activity', 'substance', 'weight', 'vitals'].map(
        (id) => `today.tile.${id}`,
      ),
    );
    expect(screen.queryByTestId('today.mood.3')).toBeNull();
  });

  test('opens the form from an empty tile', async () => {
    await renderAppWithEntries();
    await pressByTestId('today.tile.gut');
    expect(screen).toHavePathnameWithParams('/entry/new?type=gut&date=2026-04-08');
  });

  test('opens one form on a double tap', async () => {
    await renderAppWithEntries();
    const addButton = screen.getByTestId('today.add.gut');
    fireEvent.press(addButton);
    fireEvent.press(addButton);
    await flushPendingWork();
    expect(screen.getAllByTestId('form.save', { includeHiddenElements: true })).toHaveLength(1);
  });

  test('starts a period from the empty Cycle tile', async () => {
    await renderAppWithEntries([], CYCLE_ON);
    await pressByTestId('today.tile.cycle');
    await pressByTestId('form.save');
    expect(getTile('cycle')).toHaveTextContent(/Day 1/);
  });

  test.each([
    [1, '40%'],
    [2, '100%'],
  ])('at font scale %s gives tiles a base width of %s', async (fontScale, expectedWidth) => {
    Dimensions.set({ window: { ...INITIAL_WINDOW, fontScale } });
    await renderAppWithEntries();
    expect(screen.getByTestId('today.cell.sleep')).toHaveStyle({ width: expectedWidth });
  });

  test('syncs Health Connect on a pull', async () => {
    const services = await renderAppWithEntries([], { settings: { grantedTypes: ['sleep'] } });
    services.healthHub.grantedTypes.setValue(['sleep']);
    services.clock.setNow('2026-04-08 19:00');
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushPendingWork();
    expect(services.settingsStore.getValue().lastSyncAt).toBe(services.clock.getNow().instant);
  });

  test('recovers from a failed read', async () => {
    const services = await renderAppWithEntries();
    services.sqlFaults.fault.setValue('failReads');
    await pressByTestId('today.day.2026-04-07');
    expect(screen.getByTestId('query.error')).toBeOnTheScreen();
    services.sqlFaults.fault.setValue('none');
    await pressByLabel('Try again');
    expect(screen.getByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
  });
});

describe('date switcher', () => {
  test('shows a date from the calendar, and returns to today', async () => {
    const services = await renderAppWithEntries([buildEntry('weight', '2025-12-24 08:00')]);
    await pressByTestId('today.calendar');
    await answerPicker(services, '2025-12-24');
    expect(getTile('weight')).toHaveTextContent(/64.2 kg/);
    await pressByTestId('today.returnToToday');
    expect(screen.getByTestId('today.day.2026-04-08')).toBeChecked();
  });

  test('returns to today on the back gesture', async () => {
    const services = await renderAppWithEntries([], {}, '/?date=2026-04-05');
    act(() => services.backGesture.performGesture());
    await flushPendingWork();
    expect(screen.getByTestId('today.day.2026-04-08')).toBeChecked();
  });

  test('moves a week back on a swipe', async () => {
    await renderAppWithEntries();
    act(() => fireGestureHandler(getByGestureTestId('today.weekSwipe'), [{ translationX: 120 }]));
    await flushPendingWork();
    expect(screen.getByTestId('today.day.2026-04-01')).toBeChecked();
  });

  test.each(['2026-04-09', '2026-02-30', 'soon'])('shows today for the date %s', async (date) => {
    await renderAppWithEntries([], {}, `/?date=${date}`);
    expect(screen.getByTestId('today.day.2026-04-08')).toBeChecked();
  });

  test('rolls over at midnight', async () => {
    const services = await renderAppWithEntries([buildEntry('mood', '2026-04-08 09:00')]);
    services.clock.setNow('2026-04-09 00:00');
    await flushPendingWork(10_000);
    expect(await screen.findByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByTestId('today.day.2026-04-09')).toBeChecked();
  });

  test('leaves a past day when the app resumes on a new day', async () => {
    const services = await renderAppWithEntries([], {}, '/?date=2026-04-05');
    services.clock.setNow('2026-04-09 07:00');
    await changeAppState('active');
    expect(screen.getByTestId('today.day.2026-04-09')).toBeChecked();
  });
});

describe('one-tap mood', () => {
  test('stores the score only', async () => {
    const services = await renderAppWithEntries();
    await pressByTestId('today.mood.4');
    expect(screen.getByText('Good at 18:48')).toBeOnTheScreen();
    expect(await listStoredEntries(services)).toMatchObject([
      { mood: 4, energy: null, stress: null },
    ]);
  });

  test('is corrected by a second tap, even before the first is saved', async () => {
    const services = await renderAppWithEntries();
    fireEvent.press(screen.getByTestId('today.mood.2'));
    await pressByTestId('today.mood.5');
    expect(await listStoredEntries(services)).toMatchObject([{ mood: 5 }]);
  });

  test('adds a check-in after three minutes', async () => {
    const services = await renderAppWithEntries();
    await pressByTestId('today.mood.2');
    services.clock.setNow('2026-04-08 18:51');
    await pressByTestId('today.mood.5');
    expect(await listStoredEntries(services)).toMatchObject([{ mood: 2 }, { mood: 5 }]);
  });

  test('keeps a mood that was just added for the morning', async () => {
    const morningMood = buildEntry('mood', '2026-04-08 08:00');
    const services = await renderAppWithEntries([
      { ...morningMood, createdAt: '2026-04-08T16:47:30.000Z' },
    ]);
    await pressByTestId('today.mood.5');
    expect(await listStoredEntries(services)).toMatchObject([{ mood: 3 }, { mood: 5 }]);
  });

  test('goes to the day that is shown', async () => {
    const services = await renderAppWithEntries();
    await pressByTestId('today.day.2026-04-06');
    await pressByTestId('today.mood.1');
    expect(await listStoredEntries(services)).toMatchObject([{ localDate: '2026-04-06' }]);
  });

  test('can be undone', async () => {
    await renderAppWithEntries();
    await pressByTestId('today.mood.4');
    await pressByLabel('Undo');
    expect(screen.getByText(EMPTY_DAY_MESSAGE)).toBeOnTheScreen();
  });
});
