import { screen, waitFor, within } from '@testing-library/react-native';
import { DIMENSIONS } from '../../src/domain/dimensions';
import { NOT_MEDICAL_NOTICE } from '../../src/domain/notices';
import { REMINDER_DAY_COUNT } from '../../src/domain/reminders/reminders';
import { LIGHT_COLORS } from '../../src/theme';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { buildEntry, storeEntries } from '../helpers/records';
import {
  answerPicker,
  changeAppState,
  pressByLabel,
  pressByTestId,
  renderApp,
} from '../helpers/renderApp';

async function openRoute(url: string, settings = {}) {
  const services = await createTestServices({ settings });
  await renderApp(services, url);
  return services;
}

describe('preferences', () => {
  test('changes one unit and keeps the others', async () => {
    await openRoute('/settings');
    await pressByTestId('settings.units');

    await pressByTestId('units.weight.lb');
    await pressByLabel('Back');

    expect(screen.getByText('lb · °C · mg/dL · ml')).toBeOnTheScreen();
  });

  test('applies an appearance override to the screens and to Android', async () => {
    const services = await openRoute('/settings/appearance', { appearance: 'dark' });

    await pressByTestId('appearance.light');

    expect(screen.getByTestId('appearance')).toHaveStyle({
      backgroundColor: LIGHT_COLORS.background,
    });
    expect(services.systemTheme.appliedTheme).toEqual({ appearance: 'light', scheme: 'light' });
  });

  test('hides a tile on Today', async () => {
    await openRoute('/settings/tiles');

    await pressByTestId('tiles.weight');
    await pressByLabel('Back');

    expect(await screen.findByTestId('today.tile.sleep')).toBeOnTheScreen();
    expect(screen.queryByTestId('today.tile.weight')).toBeNull();
  });

  test('keeps the last tile', async () => {
    const hiddenTiles = DIMENSIONS.filter((tile) => tile !== 'mood');
    await openRoute('/settings/tiles', { hiddenTiles });

    expect(screen.getByTestId('tiles.mood')).toBeDisabled();
  });

  test('leaves a switch unchanged and says so if the setting cannot be stored', async () => {
    const services = await openRoute('/settings');
    jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('disk is full'));

    await pressByTestId('settings.cycle');

    expect(screen.getByTestId('settings.cycle')).not.toBeChecked();
    expect(screen.getByText(/Couldn't save that setting/)).toBeOnTheScreen();
  });
});

describe('Suggest and About', () => {
  test('opens a mail draft with a subject and no invented recipient', async () => {
    const { externalApps } = await openRoute('/settings');

    await pressByTestId('settings.suggest');

    expect(externalApps.openedUrls).toEqual([
      expect.stringMatching(/^mailto:\?subject=A%20suggestion%20for%20Tessera&body=/),
    ]);
  });

  test('falls back to the share sheet without a mail app', async () => {
    const { externalApps } = await openRoute('/settings');
    externalApps.canOpenUrls = false;

    await pressByTestId('settings.suggest');

    expect(externalApps.sharedTexts).toMatchObject([{ subject: 'A suggestion for Tessera' }]);
  });

  test('shows the not-medical notice in About', async () => {
    await openRoute('/settings/about');

    expect(within(screen.getByTestId('about')).getByText(NOT_MEDICAL_NOTICE)).toBeOnTheScreen();
  });
});

describe('the daily reminder', () => {
  const AT_EIGHT = { reminderMinuteOfDay: 20 * 60 };
  const TODAY_AT_EIGHT = '2026-04-08T18:00:00.000Z';
  const TOMORROW_AT_EIGHT = '2026-04-09T18:00:00.000Z';

  const listScheduledInstants = ({ reminderScheduler }: TestServices) =>
    reminderScheduler.scheduledInstants.getValue();

  test('schedules today and the following weeks when it is turned on', async () => {
    const services = await openRoute('/settings/reminder');
    expect(listScheduledInstants(services)).toEqual([]);

    await pressByTestId('reminder.toggle');

    await waitFor(() => expect(listScheduledInstants(services)[0]).toBe(TODAY_AT_EIGHT));
    expect(listScheduledInstants(services)).toHaveLength(REMINDER_DAY_COUNT + 1);
  });

  test('moves to the picked time', async () => {
    const services = await openRoute('/settings/reminder', AT_EIGHT);

    await pressByTestId('reminder.time');
    await answerPicker(services, '07:30');

    expect(listScheduledInstants(services)[0]).toBe('2026-04-09T05:30:00.000Z');
  });

  test('cancels everything when it is turned off', async () => {
    const services = await openRoute('/settings/reminder', AT_EIGHT);

    await pressByTestId('reminder.toggle');

    await waitFor(() => expect(listScheduledInstants(services)).toEqual([]));
  });

  test('skips today after a save, and returns after Undo', async () => {
    const services = await openRoute('/', AT_EIGHT);

    await pressByTestId('today.mood.4');
    expect(listScheduledInstants(services)[0]).toBe(TOMORROW_AT_EIGHT);

    await pressByTestId('toast.action');
    expect(listScheduledInstants(services)[0]).toBe(TODAY_AT_EIGHT);
  });

  test('does not schedule again after a save that changes no due time', async () => {
    const services = await createTestServices({ settings: AT_EIGHT });
    await storeEntries(services, [buildEntry('meal', '2026-04-08 08:00')]);
    await renderApp(services);
    const replaceReminders = jest.spyOn(services.reminderScheduler, 'replaceReminders');

    await pressByTestId('today.mood.4');

    expect(replaceReminders).not.toHaveBeenCalled();
  });

  test('follows a new time zone on resume', async () => {
    const services = await openRoute('/settings', AT_EIGHT);

    services.clock.setTimeZone('America/Los_Angeles');
    await changeAppState('active');

    expect(listScheduledInstants(services)[0]).toBe('2026-04-09T03:00:00.000Z');
  });

  test('links to the Android settings after a denial, and notices a later grant', async () => {
    const services = await openRoute('/settings/reminder');
    services.reminderScheduler.isPermitted.setValue(false);

    await pressByTestId('reminder.toggle');
    await pressByTestId('reminder.openSettings');
    expect(services.externalApps.appSettingsOpenCount).toBe(1);

    services.reminderScheduler.isPermitted.setValue(true);
    await changeAppState('active');
    expect(screen.queryByTestId('reminder.denied')).toBeNull();
  });
});

describe('the report', () => {
  async function openReport() {
    const services = await createTestServices();
    await storeEntries(services, [buildEntry('meal', '2026-04-07 12:00', { note: 'At the café' })]);
    await renderApp(services, '/settings/report');
    return services;
  }

  test('shares a PDF of the last 30 days, without notes', async () => {
    const { pdfPrinter, fileSharer } = await openReport();

    await pressByTestId('report.share');

    await waitFor(() => expect(fileSharer.sharedFile.getValue()?.mimeType).toBe('application/pdf'));
    expect(pdfPrinter.lastDocument?.fileName).toBe('tessera-report-2026-03-10-to-2026-04-08.pdf');
    expect(pdfPrinter.lastDocument?.html).not.toContain('At the café');
  });

  test('includes notes when they are chosen', async () => {
    const { pdfPrinter } = await openReport();

    await pressByTestId('report.hasNotes');
    await pressByTestId('report.share');

    await waitFor(() => expect(pdfPrinter.lastDocument?.html).toContain('At the café'));
  });

  test('offers no cycle area with cycle tracking off', async () => {
    await openReport();

    expect(screen.queryByTestId('report.cycle')).toBeNull();
  });

  test('refuses a range over one year', async () => {
    const services = await openReport();

    await pressByTestId('report.startDate');
    await answerPicker(services, '2025-01-01');

    expect(screen.getByText('A report covers one year at most.')).toBeOnTheScreen();
    expect(screen.getByTestId('report.share')).toBeDisabled();
  });

  test('shares nothing if the chosen areas are empty', async () => {
    const { fileSharer } = await openReport();

    await pressByTestId('report.meal');
    await pressByTestId('report.share');

    expect(await screen.findByText(/Nothing is logged in these areas/)).toBeOnTheScreen();
    expect(fileSharer.sharedFile.getValue()).toBeNull();
  });

  test('says when the PDF could not be made', async () => {
    const { pdfPrinter } = await openReport();
    pdfPrinter.shouldFail.setValue(true);

    await pressByTestId('report.share');

    expect(await screen.findByText(/Couldn't make the report/)).toBeOnTheScreen();
  });
});
