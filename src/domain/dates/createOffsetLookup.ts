import { minutesInHour } from 'date-fns/constants';
import type { GetOffsetMinutes } from './zonedTime';

/** A zero offset can be formatted as a bare "GMT", which does not match. */
const OFFSET_PATTERN = /GMT([+-])(\d\d):(\d\d)/;

/** timeZone is an IANA name, such as `Europe/Berlin`. */
export function createOffsetLookup(timeZone: string): GetOffsetMinutes {
  const offsetFormat = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (epochMs) => {
    const [, sign, hours = 0, minutes = 0] =
      OFFSET_PATTERN.exec(offsetFormat.format(epochMs)) ?? [];
    const offsetMinutes = Number(hours) * minutesInHour + Number(minutes);
    return sign === '-' ? -offsetMinutes : offsetMinutes;
  };
}
