import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { ScrollView, type HostInstance, type ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The keyboard resizes the viewport on every frame; this long without a change, it has stopped. */
const SETTLE_DELAY_MS = 100;
/** Leaves room for the field's error message. */
const FIELD_MARGIN = 40;

interface FocusTrackingScrollViewProps extends Omit<
  ScrollViewProps,
  'onFocus' | 'onBlur' | 'onLayout' | 'onScroll'
> {
  ref?: Ref<ScrollView>;
}

/**
 * Scrolls the focused field into view after a resize. Android does so itself only if the field was
 * visible before each step of the keyboard's animation, and it leaves no margin.
 */
export function FocusTrackingScrollView(props: FocusTrackingScrollViewProps): ReactNode {
  const { ref, ...scrollViewProps } = props;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<HostInstance | null>(null);
  const scrollOffsetRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  const revealFocusedField = (): void => {
    const scrollView = scrollViewRef.current;
    scrollView?.getNativeScrollRef()?.measureInWindow((_x, viewportY, _width, viewportHeight) =>
      focusedFieldRef.current?.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        const hiddenHeight = fieldY + fieldHeight + FIELD_MARGIN - (viewportY + viewportHeight);
        // The top of a field that is taller than the viewport stays visible.
        const distance = Math.min(hiddenHeight, fieldY - viewportY);
        if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance, animated });
      }),
    );
  };

  const scheduleReveal = (): void => {
    clearTimeout(timerRef.current);
    if (focusedFieldRef.current) timerRef.current = setTimeout(revealFocusedField, SETTLE_DELAY_MS);
  };

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollViewRef}
      onFocus={({ target }) => (focusedFieldRef.current = target)}
      onBlur={() => (focusedFieldRef.current = null)}
      onLayout={scheduleReveal}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
    />
  );
}
