import { buildVitalSample } from '../../../test/helpers/records';
import { formatIsoTime } from '../dates/zonedTime';
import { listGlucoseSegments } from './dayVitals';

function buildHourOfSamples(hour: number, fields = {}) {
  return Array.from({ length: 12 }, (_, index) =>
    buildVitalSample('glucose', `2026-04-08 ${formatIsoTime(hour * 60 + index * 5)}`, 95, fields),
  );
}

test.each([
  ['continues over consecutive readings', buildHourOfSamples(9), [24]],
  ['breaks while the sensor is off', buildHourOfSamples(11), [12, 12]],
  ['breaks where the clock goes back', buildHourOfSamples(9, { offsetMinutes: 60 }), [12, 12]],
])('the glucose curve %s', (_, laterSamples, expectedLengths) => {
  const segments = listGlucoseSegments([...buildHourOfSamples(8), ...laterSamples]);

  expect(segments.map((segment) => segment.length)).toEqual(expectedLengths);
});
