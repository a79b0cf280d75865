import { screen } from '@testing-library/react-native';
import { SAMPLE_JPEG_BASE64 } from '../../dev/fakes/FakeCamera';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { buildEntry, listStoredEntries, storeEntries } from '../helpers/records';
import {
  changeAppState,
  pressByLabel,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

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
  await pressByTestId('form.save');
  return (await listStoredEntries(services)).at(-1);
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

describe('voice', () => {
  test('acceptance check 6: parses "two eggs and toast" into two items of a voice meal', async () => {
    await renderApp(services, '/meal/voice');
    expect(await screen.findByDisplayValue('two eggs and toast')).toBeOnTheScreen();

    await pressByTestId('voice.parse');

    expect(await screen.findAllByTestId('meal.item')).toHaveLength(2);
    expect(screen.getByText('AI draft · check before saving')).toBeOnTheScreen();
    expect(await saveMeal()).toMatchObject({
      source: 'voice',
      items: [{ name: 'Eggs' }, { name: 'Toast' }],
    });
  });

  test('splits the text on the phone while AI is off, for the day that was shown', async () => {
    await turnAiOff();
    await renderApp(services, '/meal/voice?date=2026-04-06');

    await pressByTestId('voice.continue');

    expect(await saveMeal()).toMatchObject({
      name: 'Eggs and toast',
      triggerTags: ['gluten'],
      source: 'voice',
      localDate: '2026-04-06',
    });
    expect(services.aiClient.calls).toEqual([]);
  });

  test('disables Parse offline and still offers the local split', async () => {
    services.networkStatus.setValue(false);

    await renderApp(services, '/meal/voice');

    expect(await screen.findByText(/Needs internet\./)).toBeOnTheScreen();
    expect(screen.getByTestId('voice.parse')).toBeDisabled();
    expect(screen.getByTestId('voice.continue')).toBeEnabled();
  });

  test('adds a draft to what the form already holds', async () => {
    await renderApp(services, NEW_MEAL_URL);
    await typeByTestId('meal.name', 'Brunch');
    await pressByTestId('meal.addItem');
    await typeByTestId('meal.item.name', 'Juice');
    await pressByTestId('meal.trigger.spicy');
    await pressByTestId('meal.voice');

    await pressByTestId('voice.continue');

    expect(await saveMeal()).toMatchObject({
      name: 'Brunch',
      items: [{ name: 'Juice' }, { name: 'Eggs' }, { name: 'Toast' }],
      triggerTags: ['spicy', 'gluten'],
    });
  });

  test('asks before discarding a draft', async () => {
    await renderApp(services, '/meal/voice');
    await pressByTestId('voice.continue');

    await pressByLabel('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('keeps the transcript after a failed request', async () => {
    services.aiClient.mode.setValue('busy');
    await renderApp(services, '/meal/voice');

    await pressByTestId('voice.parse');

    expect(await screen.findByText(/AI is busy/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('two eggs and toast')).toBeOnTheScreen();
  });

  test('appends a second utterance', async () => {
    await renderApp(services, '/meal/voice');
    services.speechRecognizer.phrase.setValue('an apple');

    await pressByLabel('Start listening');

    expect(await screen.findByDisplayValue('two eggs and toast, an apple')).toBeOnTheScreen();
  });

  test.each([
    ['denied', 'Microphone access is off'],
    ['unsupported', "Voice isn't available on this phone"],
    ['languageMissing', "Your language isn't installed yet"],
  ] as const)('explains the outcome %s and accepts typed text', async (mode, title) => {
    services.speechRecognizer.mode.setValue(mode);
    await renderApp(services, '/meal/voice');
    expect(await screen.findByText(title)).toBeOnTheScreen();

    await typeByTestId('voice.transcript', 'soup');
    await pressByTestId('voice.continue');

    expect(await saveMeal()).toMatchObject({ name: 'Soup' });
  });

  test('offers the microphone after the language is downloaded', async () => {
    services.speechRecognizer.mode.setValue('languageMissing');
    await renderApp(services, '/meal/voice');

    await pressByTestId('voice.download');

    expect(screen.getByLabelText('Start listening')).toBeOnTheScreen();
  });

  test('stops listening in the background', async () => {
    services.speechRecognizer.mode.setValue('listening');
    await renderApp(services, '/meal/voice');
    await screen.findByText('Listening…');

    await changeAppState('background');

    expect(services.speechRecognizer.isListening).toBe(false);
  });
});

describe('photo', () => {
  async function takePhoto() {
    await renderApp(services, NEW_MEAL_URL);
    await pressByTestId('meal.photo');
    await pressByTestId('photo.capture');
  }

  test('acceptance check 7: explains a denied camera and links to the settings', async () => {
    services.camera.mode.setValue('denied');
    await renderApp(services, NEW_MEAL_URL);

    await pressByTestId('meal.photo');
    await pressByLabel('Open settings');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(services.externalApps.appSettingsOpenCount).toBe(1);
  });

  test('shows the camera after it is allowed in the settings', async () => {
    services.camera.mode.setValue('denied');
    await renderApp(services, '/meal/photo');

    services.camera.mode.setValue('sample');
    await changeAppState('active');

    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });

  test('stores no photo by default', async () => {
    await takePhoto();
    await pressByTestId('photo.analyse');

    expect(await saveMeal()).toMatchObject({ source: 'photo', photoFileName: null });
    expect(services.fileStore.listPaths()).toEqual([]);
  });

  test('stores the photo if the user keeps it', async () => {
    await takePhoto();
    await pressByTestId('photo.analyse');
    await pressByTestId('meal.keepPhoto');

    const meal = (await saveMeal()) as typeof PIZZA;

    expect(await services.fileStore.readBase64('photos', String(meal.photoFileName))).toBe(
      SAMPLE_JPEG_BASE64,
    );
  });

  test('sends nothing before Analyse is pressed', async () => {
    await takePhoto();

    expect(screen.getByTestId('photo.image')).toBeOnTheScreen();
    expect(services.aiClient.calls).toEqual([]);
  });

  test('keeps the photo after a failed request', async () => {
    services.aiClient.mode.setValue('imagesUnsupported');
    await takePhoto();

    await pressByTestId('photo.analyse');

    expect(screen.getByTestId('ai.failure')).toBeOnTheScreen();
    expect(screen.getByTestId('photo.image')).toBeOnTheScreen();
  });

  test('allows another attempt after a failed capture', async () => {
    services.camera.mode.setValue('captureFails');

    await takePhoto();

    expect(screen.getByText("Couldn't take the photo. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Take photo')).toBeEnabled();
  });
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
