import { createOffsetLookup } from '../domain/dates/createOffsetLookup';
import { createZonedTime, type GetOffsetMinutes } from '../domain/dates/zonedTime';
import { deviceClock, type Clock } from './clock';

/**
 * On Hermes, `Date` keeps the zone of the launch until the process ends. Once `getNow` sees that
 * readTimeZone returns another zone, offsets come from `Intl`, which is correct but much slower.
 */
export function createZoneTrackingClock(readTimeZone: () => string | null): Clock {
  let timeZone = readTimeZone();
  let lookUpOffset = deviceClock.getOffsetMinutes;
  const getOffsetMinutes: GetOffsetMinutes = (epochMs) => lookUpOffset(epochMs);
  return {
    getOffsetMinutes,
    getNow: () => {
      const currentTimeZone = readTimeZone();
      if (currentTimeZone && currentTimeZone !== timeZone) {
        lookUpOffset = createOffsetLookup(currentTimeZone);
        timeZone = currentTimeZone;
      }
      return createZonedTime(Date.now(), getOffsetMinutes);
    },
  };
}
