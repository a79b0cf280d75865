import { screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '../helpers/createTestServices';
import { buildEntry, listStoredEntries, storeEntries } from '../helpers/records';
import { answerPicker, pressByTestId, renderApp, typeByTestId } from '../helpers/renderApp';

describe.each([
  { homeZone: 'Europe/Berlin', travelZone: 'America/Los_Angeles', dstStartDate: '2026-03-29' },
  { homeZone: 'America/Los_Angeles', travelZone: 'Pacific/Auckland', dstStartDate: '2026-03-08' },
  { homeZone: 'Pacific/Auckland', travelZone: 'Europe/Berlin', dstStartDate: '2025-09-28' },
])('logged in $homeZone', ({ homeZone, travelZone, dstStartDate }) => {
  let services: TestServices;

  beforeEach(async () => {
    const settings = { cycleEnabled: true };
    services = await createTestServices({ now: '2026-04-08 12:00', timeZone: homeZone, settings });
  });

  test('a night from 23:00 to 07:00 lasts 7 hours when the clocks go forward', async () => {
    await renderApp(services, `/entry/new?type=sleep&date=${dstStartDate}`);

    await pressByTestId('form.save');

    expect(await listStoredEntries(services)).toMatchObject([
      { localDate: dstStartDate, durationMin: 420 },
    ]);
  });

  test(`a period that started at 00:30 gives the same cycle day in ${travelZone}`, async () => {
    await storeEntries(services, [buildEntry('cycle', '2026-03-29 00:30', {}, services.clock)]);
    services.clock.setTimeZone(travelZone);
    services.clock.setNow('2026-04-08 12:00');

    await renderApp(services);

    expect(await screen.findByText('Day 11')).toBeOnTheScreen();
  });

  describe(`a night opened in ${travelZone}`, () => {
    let night: ReturnType<typeof buildEntry<'sleep'>>;

    beforeEach(async () => {
      night = buildEntry('sleep', '2026-04-01 23:00', { durationMin: 480 }, services.clock);
      await storeEntries(services, [night]);
      services.clock.setTimeZone(travelZone);
      await renderApp(services, `/entry/${night.id}`);
    });

    test('shows the date and time at which the user woke', async () => {
      expect(await screen.findByLabelText(/^Woke up: Thu,? 2 Apr, 07:00/)).toBeOnTheScreen();
    });

    test('stays where it is when its note is edited', async () => {
      await typeByTestId('form.note', 'Before the flight');

      await pressByTestId('form.save');

      expect(await listStoredEntries(services)).toEqual([
        { ...night, note: 'Before the flight', updatedAt: services.clock.getNow().instant },
      ]);
    });

    test('grows by 30 minutes when the wake-up time becomes 07:30', async () => {
      await pressByTestId('sleep.end');
      await answerPicker(services, '07:30');

      await pressByTestId('form.save');

      expect(await listStoredEntries(services)).toMatchObject([
        { startAt: night.startAt, localDate: '2026-04-02', durationMin: 510 },
      ]);
    });
  });
});
