import { screen } from '@testing-library/react-native';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { saveForm } from '../helpers/formRoutes';
import { buildEntry, listStoredEntries, storeEntries } from '../helpers/records';
import { pressByLabel, pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

const NEW_MEAL_URL = '/entry/new?type=meal';
const PIZZA = buildEntry('meal', '2026-04-08 12:30', {
  name: 'Pizza',
  mealType: 'lunch',
  items: [{ name: 'Mozzarella', portion: '100 g', kcal: 280 }],
  triggerTags: ['dairy'],
});

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ settings: AI_ON_SETTINGS });
});

const turnAiOff = () => services.settingsStore.update({ aiConsent: false });

async function saveMeal() {
  return (await saveForm(services)).at(-1);
}

describe('meal form', () => {
  test('fills in the items and tags of a suggested meal, then returns to Today', async () => {
    await storeEntries(services, [PIZZA]);
    await renderApp(services, NEW_MEAL_URL);
    await typeByTestId('meal.name', 'piz');
    await pressByLabel('Use Pizza again');

    expect(await saveMeal()).toMatchObject({
      name: 'Pizza',
      mealType: 'dinner',
      items: PIZZA.items,
      triggerTags: ['dairy'],
    });
    expect(screen).toHavePathname('/');
  });

  test('saves an item whose editor is still open', async () => {
    await renderApp(services, NEW_MEAL_URL);
    await pressByTestId('meal.addItem');
    await typeByTestId('meal.item.name', 'Soup');
    await typeByTestId('meal.item.kcal', '120,5');

    expect(await saveMeal()).toMatchObject({
      name: '',
      items: [{ name: 'Soup', portion: '', kcal: 120.5 }],
    });
  });

  test("shows an item's error beside its field", async () => {
    await renderApp(services, NEW_MEAL_URL);
    await pressByTestId('meal.addItem');
    await typeByTestId('meal.item.name', 'Feast');
    await typeByTestId('meal.item.kcal', '1,200');
    await pressByTestId('meal.item.done');

    expect(await saveMeal()).toBeUndefined();
    expect(screen.getByText(/1,200 could mean 1200 or a decimal/)).toBeOnTheScreen();
  });
});

test('acceptance check 11: an edited, then deleted meal leaves Today, History and Trends', async () => {
  const earlierMeals = ['06', '07'].map((day) => buildEntry('meal', `2026-04-${day} 08:00`));
  await storeEntries(services, [...earlierMeals, PIZZA]);
  await renderApp(services, '/trends?metric=trigger.dairy');
  expect(await screen.findByLabelText('With, 1 day')).toBeOnTheScreen();
  await pressByTestId('tab.history');

  await pressByLabel(/^Meal, Pizza/);
  await typeByTestId('meal.name', 'Calzone');
  await pressByTestId('form.save');
  await pressByTestId('tab.today');
  expect(await screen.findByTestId('today.tile.meal')).toHaveTextContent(/Calzone/);

  await pressByTestId('tab.history');
  await pressByLabel(/^Meal, Calzone/);
  await pressByTestId('form.delete');
  await pressByTestId('dialog.confirm');

  expect(await screen.findAllByTestId('entry.row.meal')).toHaveLength(2);
  expect(screen.queryByText('Calzone')).toBeNull();
  await pressByTestId('tab.today');
  expect(await screen.findByTestId('today.tile.meal')).not.toHaveTextContent(/Calzone/);
  await pressByTestId('tab.trends');
  expect(await screen.findByText('Not enough data yet.')).toBeOnTheScreen();
});

describe('gut guidance', () => {
  beforeEach(() => storeEntries(services, [{ ...PIZZA, note: 'private marker' }]));

  test('shows local hints and no AI button while AI is off', async () => {
    await turnAiOff();

    await renderApp(services, `/entry/${PIZZA.id}`);

    expect(await screen.findByTestId('meal.guidance')).toHaveTextContent(/Dairy.*lactose/);
    expect(screen.queryByTestId('meal.getGuidance')).toBeNull();
  });

  test('is not requested by opening or saving a meal', async () => {
    await renderApp(services, `/entry/${PIZZA.id}`);

    await saveMeal();

    expect(services.aiClient.calls).toEqual([]);
  });

  test('is requested without the note, shown, and kept by a later save', async () => {
    await renderApp(services, `/entry/${PIZZA.id}`);

    await pressByTestId('meal.getGuidance');
    const [{ guidance }] = (await listStoredEntries(services)) as (typeof PIZZA)[];

    expect(JSON.stringify(services.aiClient.calls)).not.toContain('private marker');
    expect(await screen.findByText(String(guidance))).toBeOnTheScreen();
    expect(await saveMeal()).toMatchObject({ guidance });
  });
});
