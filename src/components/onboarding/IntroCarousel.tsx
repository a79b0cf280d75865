import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
} from 'react-native-reanimated-carousel';
import { MOTION_DURATION_MS } from '../../theme';
import { IntroCard } from './IntroCard';
import { INTRO_CARDS } from './introCards';

const ANIMATION = { type: 'timing', duration: MOTION_DURATION_MS } as const;
const SWIPE_THRESHOLD = 12;

/** Leaves vertical drags to a card that scrolls. */
function limitToHorizontalSwipes(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

interface IntroCarouselProps {
  cardIndex: number;
  onSwipe: (cardIndex: number) => void;
}

export function IntroCarousel({ cardIndex, onSwipe }: IntroCarouselProps): ReactNode {
  const carouselRef = useRef<CarouselRef>(null);
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  useEffect(() => {
    const carousel = carouselRef.current;
    if (carousel?.getCurrentIndex() !== cardIndex) carousel?.scrollTo({ index: cardIndex });
  }, [cardIndex]);

  return (
    <View
      testID="onboarding.cards"
      // A screen that another one covers can report a width of 0.
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)}
      style={styles.container}
    >
      {layout && (
        <Carousel
          key={layout.width}
          ref={carouselRef}
          data={INTRO_CARDS}
          defaultIndex={cardIndex}
          loop={false}
          animation={ANIMATION}
          itemSize={layout.width}
          onConfigurePanGesture={limitToHorizontalSwipes}
          onSnapToItem={onSwipe}
          renderItem={({ item }) => (
            <IntroCard content={item} width={layout.width} height={layout.height} />
          )}
          style={{ width: layout.width, height: layout.height }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } });
