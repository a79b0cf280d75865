import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { TEST_LOCALE } from '../../test/helpers/testLocale';
import { createDeviceDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openPicker = jest.mocked(DateTimePickerAndroid.open);
const picker = createDeviceDateTimePicker(TEST_LOCALE);

test('pickDate returns the calendar date that the user chose', async () => {
  openPicker.mockImplementation((props) => props.onValueChange({}, new Date(2026, 2, 29, 23, 30)));

  expect(await picker.pickDate('2026-04-08')).toBe('2026-03-29');
});

test('pickTime returns the initial time if the user confirms it', async () => {
  openPicker.mockImplementation((props) => props.onValueChange({}, props.value));

  expect(await picker.pickTime(150)).toBe(150);
});

test('a dismissed picker returns null', async () => {
  openPicker.mockImplementation((props) => props.onDismiss());

  expect(await picker.pickTime(150)).toBeNull();
});
