import { createZonedTime, type GetOffsetMinutes, type ZonedTime } from '../domain/dates/zonedTime';

export interface Clock {
  getNow: () => ZonedTime;
  /** The offset of the device's current zone at any instant. */
  getOffsetMinutes: GetOffsetMinutes;
}

// Subtraction from 0 avoids the negative zero that unary minus gives for UTC.
const getOffsetMinutes: GetOffsetMinutes = (epochMs) => 0 - new Date(epochMs).getTimezoneOffset();

export const deviceClock: Clock = {
  getNow: () => createZonedTime(Date.now(), getOffsetMinutes),
  getOffsetMinutes,
};
