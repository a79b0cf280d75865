const NAMES_BY_PACKAGE = new Map([
  ['com.dexcom.g6', 'Dexcom G6'],
  ['com.dexcom.g7', 'Dexcom G7'],
  ['com.cronometer.android.gold', 'Cronometer'],
  ['com.eveningoutpost.dexdrip', 'xDrip+'],
  ['com.fitbit.FitbitMobile', 'Fitbit'],
  ['com.garmin.android.apps.connectmobile', 'Garmin Connect'],
  ['com.google.android.apps.fitness', 'Google Fit'],
  ['com.hevy', 'Hevy'],
  ['com.huami.watch.hmwatchmanager', 'Zepp'],
  ['com.myfitnesspal.android', 'MyFitnessPal'],
  ['com.onepeloton.callisto', 'Peloton'],
  ['com.ouraring.oura', 'Oura'],
  ['com.sec.android.app.shealth', 'Samsung Health'],
  ['com.strava', 'Strava'],
  ['com.ultrahuman.android', 'Ultrahuman'],
  ['com.urbandroid.sleep', 'Sleep as Android'],
  ['com.whoop.android', 'WHOOP'],
  ['com.withings.wiscale2', 'Withings'],
  ['com.xiaomi.hm.health', 'Zepp Life'],
  ['com.xiaomi.wearable', 'Mi Fitness'],
  ['fi.polar.polarflow', 'Polar Flow'],
  ['nodomain.freeyourgadget.gadgetbridge', 'Gadgetbridge'],
  ['org.iggymedia.periodtracker', 'Flo'],
  ['tk.glucodata', 'Juggluco'],
]);

/** Android attributes its own step counter to `android`, or to a package with a per-device suffix. */
function isPhoneOrigin(dataOrigin: string): boolean {
  return dataOrigin === 'android' || dataOrigin.startsWith('com.android.healthconnect.phone');
}

/** Returns the name by which people know the app, or else its package name. */
export function getSourceAppName(dataOrigin: string | null): string {
  if (!dataOrigin) return 'Health Connect';
  return isPhoneOrigin(dataOrigin)
    ? 'This phone'
    : (NAMES_BY_PACKAGE.get(dataOrigin) ?? dataOrigin);
}

/** Returns the origin to name for an aggregate: any app before the phone's own counter. */
export function selectMainOrigin(dataOrigins: readonly string[]): string | null {
  const sortedOrigins = [...dataOrigins].sort();
  return sortedOrigins.find((origin) => !isPhoneOrigin(origin)) ?? sortedOrigins[0] ?? null;
}
