import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import type { ScrollView } from 'react-native';
import { FocusTrackingScrollView } from './FocusTrackingScrollView';

const createMeasurable = (y: number, height: number) => ({
  measureInWindow: (callback) => callback(0, y, 412, height),
});

/** The viewport spans y 100 to 500 and is scrolled by 200. Returns the `scrollTo` mock. */
function resizeWithFocusedField(fieldY: number, fieldHeight: number) {
  jest.useFakeTimers();
  const ref = createRef<ScrollView>();
  render(<FocusTrackingScrollView ref={ref} testID="scrollView" />);
  const scrollTo = jest.fn();
  Object.assign(ref.current, { scrollTo, getNativeScrollRef: () => createMeasurable(100, 400) });
  const scrollView = screen.getByTestId('scrollView');

  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: 200 } } });
  fireEvent(scrollView, 'focus', { target: createMeasurable(fieldY, fieldHeight) });
  fireEvent(scrollView, 'layout');
  jest.runOnlyPendingTimers();
  return scrollTo;
}

test('scrolls a covered field into view, with a margin below it', () => {
  expect(resizeWithFocusedField(600, 60)).toHaveBeenCalledWith({ y: 400, animated: false });
});

test('keeps the top of a field that is taller than the viewport visible', () => {
  expect(resizeWithFocusedField(300, 900)).toHaveBeenCalledWith({ y: 400, animated: false });
});

test('does not scroll if the field is visible', () => {
  expect(resizeWithFocusedField(300, 60)).not.toHaveBeenCalled();
});
