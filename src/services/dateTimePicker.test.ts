import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { FakeClock } from '../../test/helpers/FakeClock';
import { TEST_LOCALE } from '../../test/helpers/testLocale';
import { createDeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openPicker = jest.mocked(DateTimePickerAndroid.open);
const clock = new FakeClock('2026-04-08 18:48', 'Pacific/Auckland');
const picker = createDeviceDateTimePicker(TEST_LOCALE, clock);

test("pickDate returns the chosen date in the clock's zone", async () => {
  const chosenDate = new Date('2026-03-29T12:00:00+13:00');
  openPicker.mockImplementation((props) => props.onValueChange({}, chosenDate));

  expect(await picker.pickDate('2026-04-08')).toBe('2026-03-29');
});

test('pickTime returns the initial time if the user confirms it', async () => {
  openPicker.mockImplementation((props) => props.onValueChange({}, props.value));

  expect(await picker.pickTime(150)).toBe(150);
});

test('pickTime shows the initial time in UTC, whatever the zone', async () => {
  openPicker.mockImplementation((props) => props.onDismiss());

  await picker.pickTime(150);

  expect(openPicker).toHaveBeenLastCalledWith(
    expect.objectContaining({ timeZoneName: 'UTC', value: new Date('1970-01-01T02:30:00Z') }),
  );
});

test('a dismissed picker returns null', async () => {
  openPicker.mockImplementation((props) => props.onDismiss());

  expect(await picker.pickTime(150)).toBeNull();
});
