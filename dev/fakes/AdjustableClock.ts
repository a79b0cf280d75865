import { createZonedTime, type ZonedTime } from '../../src/domain/dates/zonedTime';
import { deviceClock, type Clock } from '../../src/services/clock';

/** The device clock, running at normal speed but shifted by `shiftMs`. */
export class AdjustableClock implements Clock {
  shiftMs = 0;

  getOffsetMinutes = deviceClock.getOffsetMinutes;

  getNow = (): ZonedTime => createZonedTime(Date.now() + this.shiftMs, this.getOffsetMinutes);
}
