import { getSourceAppName, selectMainOrigin } from './sourceApps';

const PHONE = 'com.android.healthconnect.phone.j0123456789abcdef';

test.each([
  ['android', 'This phone'],
  [PHONE, 'This phone'],
  ['com.ouraring.oura', 'Oura'],
  ['org.example.ring', 'org.example.ring'],
])('names %s "%s"', (dataOrigin, expectedName) => {
  expect(getSourceAppName(dataOrigin)).toBe(expectedName);
});

test("prefers an app to the phone's counter as the origin of a total", () => {
  expect(selectMainOrigin([PHONE, 'com.ouraring.oura', 'android'])).toBe('com.ouraring.oura');
});
