import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import type { TestServices } from '../helpers/createTestServices';
import { openForm, saveForm } from '../helpers/formRoutes';
import { listStoredEntries } from '../helpers/records';
import { answerPicker, pressByLabel, pressByTestId, typeByTestId } from '../helpers/renderApp';

let services: TestServices;

describe('saving', () => {
  beforeEach(async () => {
    services = await openForm('/entry/new?type=mood');
    await pressByTestId('mood.score.4');
  });

  test('stores only what the user chose', async () => {
    expect(await saveForm(services)).toMatchObject([
      {
        mood: 4,
        energy: null,
        stress: null,
        factors: [],
        note: null,
        source: 'manual',
        localDate: '2026-04-08',
      },
    ]);
  });

  test('stores a score from the slider, but not one that was cleared', async () => {
    fireEvent(screen.getByTestId('mood.energy'), 'valueChange', 3);
    await pressByTestId('mood.stress.2');
    await pressByTestId('mood.stress.clear');

    expect(await saveForm(services)).toMatchObject([{ energy: 3, stress: null }]);
  });

  test('stores a tag that was typed but not added', async () => {
    await pressByTestId('mood.factor.addOwn');
    await typeByTestId('mood.factor.ownText', ' Moving house ');

    expect(await saveForm(services)).toMatchObject([{ factors: ['Moving house'] }]);
  });

  test('creates one entry for a double tap', async () => {
    fireEvent.press(screen.getByTestId('form.save'));

    expect(await saveForm(services)).toHaveLength(1);
  });

  test('works offline', async () => {
    await act(async () => services.networkStatus.setValue(false));

    expect(await saveForm(services)).toHaveLength(1);
  });

  test('can be undone', async () => {
    await saveForm(services);

    await pressByLabel('Undo');

    expect(await listStoredEntries(services)).toEqual([]);
    expect(screen.getByTestId('toast')).toHaveTextContent(/Undone/);
  });

  test('removes its Undo when the next form opens', async () => {
    await saveForm(services);

    await pressByTestId('today.add.gut');

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('changes the time without asking for the date', async () => {
    await pressByTestId('form.time');
    await answerPicker(services, '09:15');

    expect(await saveForm(services)).toMatchObject([{ startAt: '2026-04-08T07:15:00.000Z' }]);
  });

  test('names the cause of a failed write, and keeps the input for a retry', async () => {
    await typeByTestId('form.note', 'Long day');
    services.sqlFaults.fault.setValue('failWrites');
    await saveForm(services);
    expect(screen.getByTestId('form.error')).toHaveTextContent(/storage is full/);

    services.sqlFaults.fault.setValue('none');

    expect(await saveForm(services)).toMatchObject([{ mood: 4, note: 'Long day' }]);
  });

  test('keeps the input if the user declines to discard it', async () => {
    await pressByLabel('Close');
    await pressByLabel('Keep editing');

    expect(screen.getByTestId('mood.score.4')).toBeChecked();
  });

  test('closes without saving if the user discards the input', async () => {
    await pressByLabel('Close');
    await pressByLabel('Discard');

    expect(screen).toHavePathname('/');
    expect(await listStoredEntries(services)).toEqual([]);
  });
});

test('closes an untouched form without a question', async () => {
  services = await openForm('/entry/new?type=meal');

  await pressByLabel('Close');

  expect(screen).toHavePathname('/');
});

test('acceptance check 3: blocks a meal dated tomorrow', async () => {
  services = await openForm('/entry/new?type=meal');
  await typeByTestId('meal.name', 'Pasta');
  await pressByTestId('form.date');
  await answerPicker(services, '2026-04-09');

  expect(await saveForm(services)).toEqual([]);
  expect(screen.getByText(/time is in the future/)).toBeOnTheScreen();
});

test('removes an error once another field resolves it', async () => {
  services = await openForm('/entry/new?type=gut');
  await saveForm(services);
  expect(screen.getByText('Choose a type, bloating or pain.')).toBeOnTheScreen();

  await pressByTestId('gut.pain.0');

  expect(screen.queryByText('Choose a type, bloating or pain.')).toBeNull();
});

test('scrolls to the field with an error', async () => {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_parent, onSuccess) => onSuccess(0, 500, 0, 0));
  services = await openForm('/entry/new?type=substance');
  await pressByTestId('substance.kind.other');

  await saveForm(services);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 484 }));
  jest.mocked(View.prototype.measureLayout).mockReset();
});
