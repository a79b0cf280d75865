import fc from 'fast-check';
import { FakeClock } from '../../../test/helpers/FakeClock';
import { buildEntry } from '../../../test/helpers/records';
import { TEST_FORMATTER } from '../../../test/helpers/testLocale';
import { formatIsoTime, getLocalDate, isInFuture } from '../dates/zonedTime';
import type { Entry } from '../entries/entry';
import { summarizeEntry } from '../entries/summarizeEntry';
import { createRepeatDraft } from './createRepeatDraft';
import { listSuggestions } from './suggestions';

const TODAY = '2026-04-08';
const clock = new FakeClock();

const USUAL_ENTRIES = ['2026-04-04', '2026-04-05', '2026-04-06'].flatMap((date) => [
  buildEntry('meal', `${date} 07:30`, { name: 'Oats', mealType: 'breakfast' }),
  buildEntry('substance', `${date} 08:00`),
  buildEntry('meal', `${date} 12:30`, { name: 'Soup', mealType: 'lunch' }),
  buildEntry('substance', `${date} 14:00`),
  buildEntry('activity', `${date} 17:00`),
  buildEntry('meal', `${date} 19:00`, { name: 'Rice', mealType: 'dinner' }),
]);

function listDrafts(entries: Entry[], time: string, date = TODAY) {
  const now = clock.parseTime(`${TODAY} ${time}`);
  return listSuggestions(entries, date, now).map((suggestion) => ({
    title: summarizeEntry(suggestion.template, TEST_FORMATTER).title,
    ...createRepeatDraft(suggestion, date, now, clock.getOffsetMinutes),
  }));
}

function listTitles(entries: Entry[], time: string) {
  return listDrafts(entries, time).map(({ title }) => title);
}

function getLoggedTimes(entries: Entry[], time: string, date = TODAY) {
  return Object.fromEntries(
    listDrafts(entries, time, date).map(({ title, start }) => [
      title,
      TEST_FORMATTER.formatTime(start),
    ]),
  );
}

describe('ranking', () => {
  test('puts breakfast before dinner in the morning', () => {
    const titles = listTitles(USUAL_ENTRIES, '07:40');
    expect(titles.slice(0, 2).sort()).toEqual(['Coffee', 'Oats']);
    expect(titles.at(-1)).toBe('Rice');
  });

  test('offers breakfast in the evening ahead of many dinners', () => {
    const dinners = Array.from({ length: 20 }, (_, index) =>
      buildEntry('meal', '2026-04-07 19:00', { name: `Dinner ${index}`, mealType: 'dinner' }),
    );
    const breakfast = buildEntry('meal', '2026-03-20 07:30', { name: 'Oats' });
    expect(listTitles([...dinners, breakfast], '19:00')[1]).toBe('Oats');
  });

  test('demotes every breakfast once one is logged', () => {
    const entries = [...USUAL_ENTRIES, buildEntry('meal', `${TODAY} 07:20`, { name: 'Eggs' })];
    expect(listTitles(entries, '11:30').slice(0, 2)).not.toContain('Oats');
  });

  test('merges names that differ in case and spaces', () => {
    const meals = ['Oats', ' oats'].map((name) => buildEntry('meal', '2026-04-07 07:30', { name }));
    expect(listTitles(meals, '07:30')).toHaveLength(1);
  });

  test('leaves out imported workouts', () => {
    const workout = buildEntry('activity', '2026-04-07 17:00');
    expect(listTitles([{ ...workout, source: 'import' }], '17:00')).toEqual([]);
  });
});

describe('time', () => {
  test('is the usual one for what the user catches up on, and now for what is on time', () => {
    expect(getLoggedTimes(USUAL_ENTRIES, '19:45')).toEqual({
      Oats: '07:30',
      Coffee: '08:00',
      Soup: '12:30',
      Walk: '17:00',
      Rice: '19:45',
    });
  });

  test.each([
    ['the afternoon after the morning coffee', ['08:10'], '14:00'],
    ['the morning after the afternoon coffee', ['14:30'], '08:00'],
    ['now after both usual coffees', ['08:00', '14:00'], '19:45'],
  ])('is %s', (_title, loggedTimes, expectedTime) => {
    const coffees = loggedTimes.map((time) => buildEntry('substance', `${TODAY} ${time}`));
    expect(getLoggedTimes([...USUAL_ENTRIES, ...coffees], '19:45').Coffee).toBe(expectedTime);
  });

  test('is the usual one on a past day', () => {
    expect(getLoggedTimes(USUAL_ENTRIES, '08:00', '2026-04-07').Rice).toBe('19:00');
  });

  test('of an activity logged now is its duration ago', () => {
    expect(getLoggedTimes(USUAL_ENTRIES, '17:40').Walk).toBe('17:10');
  });

  test('of an activity logged now follows the clock past midnight', () => {
    const template = buildEntry('activity', '2026-04-06 17:00');
    const suggestion = { key: 'walk', template, catchUpMinute: null };
    const now = clock.parseTime(`${TODAY} 00:40`);
    const { start } = createRepeatDraft(suggestion, '2026-04-07', now, clock.getOffsetMinutes);
    expect(start).toEqual(clock.parseTime(`${TODAY} 00:10`));
  });

  test('is always on the chosen date and never in the future', () => {
    const dates = fc.constantFrom(TODAY, '2026-04-05', '2026-03-29');
    fc.assert(
      fc.property(dates, fc.nat(1439), (date, minuteOfDay) => {
        const time = formatIsoTime(minuteOfDay);
        for (const { start } of listDrafts(USUAL_ENTRIES, time, date)) {
          expect(getLocalDate(start)).toBe(date);
          expect(isInFuture(start.instant, clock.parseTime(`${TODAY} ${time}`).instant)).toBe(
            false,
          );
        }
      }),
    );
  });
});

test('copies a meal without its id, photo or guidance', () => {
  const fields = { triggerTags: ['gluten'], photoFileName: 'plate.jpg', guidance: 'Go easy.' };
  const [{ details }] = listDrafts([buildEntry('meal', '2026-04-07 07:30', fields)], '07:30');
  expect(details).toEqual({
    type: 'meal',
    name: 'Toast',
    mealType: 'breakfast',
    items: [],
    triggerTags: ['gluten'],
    photoFileName: null,
    guidance: null,
  });
});
