import { createZoneTrackingClock } from './zoneTrackingClock';

const WINTER_MS = Date.parse('2026-01-15T12:00:00Z');
const SUMMER_MS = Date.parse('2026-07-15T12:00:00Z');

function createClockAfterTravel(destination: string) {
  const readTimeZone = jest.fn().mockReturnValueOnce('Europe/Berlin').mockReturnValue(destination);
  return createZoneTrackingClock(readTimeZone);
}

beforeEach(() => {
  jest.useFakeTimers({ now: WINTER_MS });
});

test.each([
  ['America/St_Johns', -210],
  ['Asia/Kathmandu', 345],
  ['Europe/London', 0],
])('getNow has the offset of %s after the zone changes to it', (timeZone, expectedOffset) => {
  expect(createClockAfterTravel(timeZone).getNow().offsetMinutes).toBe(expectedOffset);
});

test("getOffsetMinutes follows the new zone's daylight saving time", () => {
  const clock = createClockAfterTravel('America/Los_Angeles');
  const { getOffsetMinutes } = clock;

  clock.getNow();

  expect([WINTER_MS, SUMMER_MS].map(getOffsetMinutes)).toEqual([-480, -420]);
});
