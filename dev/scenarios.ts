import AsyncStorage from '@react-native-async-storage/async-storage';
import { getInitialURL, parse as parseUrl } from 'expo-linking';
import { resolveWallClockTime } from '../src/domain/dates/zonedTime';
import { listEnabledTypes } from '../src/domain/health/healthTypes';
import { deleteAllData } from '../src/usecases/data/deleteAllData';
import { startApp } from '../src/usecases/startApp';
import type { DevServices } from './createDevServices';
import { convertPersonLog } from './demo/convertPersonLog';
import { generateLog } from './demo/generateLog';
import type { PersonLog } from './demo/parseDailyCsv';
import { storeRecords } from './demo/storeRecords';

/** The number of generated days in each scenario. */
export const SCENARIO_DAY_COUNTS = { empty: 0, week: 9, demo: 120, year: 365 };
export type Scenario = keyof typeof SCENARIO_DAY_COUNTS;

export const DEMO_SEED = 7;
export const GLUCOSE_DAY_COUNT = 14;
const EVENING_MINUTE = 21 * 60;
const URL_SCENARIO_KEY = 'tessera.dev.urlScenario';
const CLOCK_SHIFT_KEY = 'tessera.dev.clockShiftMs';

export async function shiftClock(services: DevServices, shiftMs: number): Promise<void> {
  services.clock.shiftMs = shiftMs;
  await AsyncStorage.setItem(CLOCK_SHIFT_KEY, String(shiftMs));
}

/** Replaces everything stored with an onboarded log. */
export async function loadScenario(services: DevServices, scenario: Scenario): Promise<void> {
  await deleteAllData(services);
  const days = generateLog({
    seed: DEMO_SEED,
    clock: services.clock,
    dayCount: SCENARIO_DAY_COUNTS[scenario],
    glucoseDayCount: GLUCOSE_DAY_COUNT,
  });
  await storeRecords(services.database, days);
  await services.settingsStore.update({ onboarded: true, cycleEnabled: true });
}

/** Replaces everything stored with one person's log, and moves the clock to its last evening. */
export async function loadPerson(services: DevServices, log: PersonLog): Promise<void> {
  const { getOffsetMinutes } = services.clock;
  await deleteAllData(services);
  await storeRecords(services.database, convertPersonLog(log, getOffsetMinutes));
  const lastEvening = resolveWallClockTime(
    log.dates.at(-1) ?? '',
    EVENING_MINUTE,
    getOffsetMinutes,
  );
  await shiftClock(services, Date.parse(lastEvening.instant) - Date.now());
  await services.settingsStore.update({ onboarded: true });
}

/** Loads the URL's `scenario` unless it was the last one loaded, so a reload keeps the data. */
async function loadUrlScenario(services: DevServices): Promise<void> {
  const url = await getInitialURL();
  const scenario = url && parseUrl(url).queryParams?.scenario;
  if (typeof scenario !== 'string' || !(scenario in SCENARIO_DAY_COUNTS)) return;
  if (scenario === (await AsyncStorage.getItem(URL_SCENARIO_KEY))) return;
  await startApp(services);
  await loadScenario(services, scenario as Scenario);
  await AsyncStorage.setItem(URL_SCENARIO_KEY, scenario);
}

export async function restoreDevState(services: DevServices): Promise<void> {
  services.clock.shiftMs = Number(await AsyncStorage.getItem(CLOCK_SHIFT_KEY));
  await loadUrlScenario(services);
  // The fake hub is in memory, so without this a reload would look like revoked access.
  await services.settingsStore.load();
  const settings = services.settingsStore.getValue();
  if (!settings.isHealthAccessDenied) services.healthHub.grantTypes(listEnabledTypes(settings));
}
