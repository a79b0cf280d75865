import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { SAMPLE_JPEG_BASE64 } from '../../dev/fakes/FakeCamera';
import type { EntryOf } from '../../src/domain/entries/entry';
import { AI_ON_SETTINGS } from '../helpers/aiSettings';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { saveForm } from '../helpers/formRoutes';
import { buildEntry, storeEntries } from '../helpers/records';
import {
  changeAppState,
  pressByLabel,
  pressByTestId,
  renderApp,
  typeByTestId,
} from '../helpers/renderApp';

const NEW_MEAL_URL = '/entry/new?type=meal';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ settings: AI_ON_SETTINGS });
});

const turnAiOff = () => services.settingsStore.update({ aiConsent: false });

async function saveMeal() {
  return (await saveForm(services)).at(-1);
}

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

  test('uses the meal type that was spoken', async () => {
    services.speechRecognizer.phrase.setValue('I had oats for breakfast');
    await renderApp(services, '/meal/voice');

    await pressByTestId('voice.continue');

    expect(await saveMeal()).toMatchObject({ name: 'Oats', mealType: 'breakfast' });
  });

  test('does not add a draft whose form failed to open to another meal', async () => {
    await storeEntries(services, [buildEntry('meal', '2026-04-08 08:00')]);
    await renderApp(services, '/history');
    await act(async () => router.push('/meal/voice'));
    await screen.findByDisplayValue('two eggs and toast');
    services.sqlFaults.fault.setValue('failReads');
    await pressByTestId('voice.continue');
    services.sqlFaults.fault.setValue('none');
    await pressByLabel('Close');

    await pressByTestId('entry.row.meal');

    expect(await saveMeal()).toMatchObject({ name: 'Toast', items: [] });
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

    const meal = (await saveMeal()) as EntryOf<'meal'>;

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
