import { createOffsetLookup } from '../../src/domain/dates/createOffsetLookup';
import {
  createZonedTime,
  resolveWallClockTime,
  type GetOffsetMinutes,
  type ZonedTime,
} from '../../src/domain/dates/zonedTime';
import type { Clock } from '../../src/services/clock';

export const TEST_TIME_ZONES = ['Europe/Berlin', 'America/Los_Angeles', 'Pacific/Auckland'];

/** A stopped clock in any IANA zone. Times are written as wall-clock `YYYY-MM-DD HH:mm`. */
export class FakeClock implements Clock {
  private epochMs = 0;
  private lookUpOffset!: GetOffsetMinutes;

  constructor(now = '2026-04-08 18:48', timeZone = 'Europe/Berlin') {
    this.setTimeZone(timeZone);
    this.setNow(now);
  }

  getNow = (): ZonedTime => createZonedTime(this.epochMs, this.getOffsetMinutes);

  getOffsetMinutes: GetOffsetMinutes = (epochMs) => this.lookUpOffset(epochMs);

  parseTime(wallClockTime: string): ZonedTime {
    const minuteOfDay = Number(wallClockTime.slice(11, 13)) * 60 + Number(wallClockTime.slice(14));
    return resolveWallClockTime(wallClockTime.slice(0, 10), minuteOfDay, this.getOffsetMinutes);
  }

  setNow(wallClockTime: string): void {
    this.epochMs = Date.parse(this.parseTime(wallClockTime).instant);
  }

  advanceBy(durationMs: number): void {
    this.epochMs += durationMs;
  }

  /** Changes the zone and keeps the instant, as travel does. */
  setTimeZone(timeZone: string): void {
    this.lookUpOffset = createOffsetLookup(timeZone);
  }
}
