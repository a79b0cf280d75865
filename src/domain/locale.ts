import type { Units } from './units/units';

export interface DeviceLocale {
  /** BCP 47 tag, such as `en-GB`. */
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean;
  /** 0 for Sunday through 6 for Saturday. */
  firstWeekdayIndex: number;
  usesUsMeasures: boolean;
  usesFahrenheit: boolean;
}

/** ISO 3166 regions whose glucose meters usually show mmol/L. */
const MILLIMOLE_REGIONS =
  'AU CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MT MY NL NO NZ RU SE SG SI SK UA VN ZA'.split(
    ' ',
  );

export function getDefaultUnits(locale: DeviceLocale): Units {
  return {
    weight: locale.usesUsMeasures ? 'lb' : 'kg',
    temperature: locale.usesFahrenheit ? '°F' : '°C',
    glucose: MILLIMOLE_REGIONS.includes(locale.regionCode ?? '') ? 'mmol/L' : 'mg/dL',
    volume: locale.usesUsMeasures ? 'fl oz' : 'ml',
  };
}
