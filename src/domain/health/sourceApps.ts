const NAMES_BY_PACKAGE = new Map([
  ['android', 'This phone'],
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

/** Returns the name by which people know the app, or else its package name. */
export function getSourceAppName(dataOrigin: string | null): string {
  return dataOrigin ? (NAMES_BY_PACKAGE.get(dataOrigin) ?? dataOrigin) : 'Health Connect';
}
