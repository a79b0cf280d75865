import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONCLUSIVE_DAY_COUNT } from '../../domain/patterns/coverage';
import { MIN_PAIRED_DAY_COUNT } from '../../domain/patterns/evidence';
import { useColors } from '../../theme';
import { AppText, Card, GradientFill } from '../ui';

const TILES_PER_ROW = 10;

function describeProgress(loggedDayCount: number): { title: string; message: string } {
  if (loggedDayCount === 0) {
    return {
      title: 'Patterns start here',
      message:
        'Log how you eat, sleep and feel, and Tessera looks for links on this phone. Each finished day fills a tile.',
    };
  }
  if (loggedDayCount >= CONCLUSIVE_DAY_COUNT) {
    return {
      title: 'No clear pattern yet',
      message: `Nothing in your ${loggedDayCount} logged days stands out from chance. Subtle links take months to show, and only in what you log.`,
    };
  }
  return {
    title: `${loggedDayCount} of ${CONCLUSIVE_DAY_COUNT} days logged`,
    message:
      loggedDayCount < MIN_PAIRED_DAY_COUNT
        ? `A very clear link can show after ${MIN_PAIRED_DAY_COUNT} days. Most take a month or more, and missed days are fine.`
        : 'Tessera is already checking. Most links take a month or more to stand out from chance.',
  };
}

/** One tile per logged day of the first month. The card's title gives the same count as text. */
function DayMosaic({ filledCount }: { filledCount: number }): ReactNode {
  const colors = useColors();
  const emptyStyle = { backgroundColor: colors.text, opacity: 0.1 };
  return (
    <View aria-hidden style={styles.mosaic}>
      {Array.from({ length: CONCLUSIVE_DAY_COUNT / TILES_PER_ROW }, (_, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: TILES_PER_ROW }, (_, columnIndex) => {
            const index = rowIndex * TILES_PER_ROW + columnIndex;
            return (
              <View key={columnIndex} style={[styles.tile, index > filledCount && emptyStyle]}>
                {index < filledCount && <GradientFill gradient="buttonGradient" />}
                {index === filledCount && (
                  <View style={[styles.outline, { borderColor: colors.accent }]} />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

/** Stands in for the patterns until there is one. */
export function ProgressCard({ loggedDayCount }: { loggedDayCount: number }): ReactNode {
  const { title, message } = describeProgress(loggedDayCount);
  return (
    <Card isHero testID="insights.progress">
      <AppText variant="value" role="heading">
        {title}
      </AppText>
      {loggedDayCount < CONCLUSIVE_DAY_COUNT && <DayMosaic filledCount={loggedDayCount} />}
      <AppText color="textMuted">{message}</AppText>
    </Card>
  );
}

const TILE_GAP = 6;
const TILE_RADIUS = 7;

const styles = StyleSheet.create({
  mosaic: { gap: TILE_GAP },
  row: { flexDirection: 'row', gap: TILE_GAP },
  tile: { flex: 1, aspectRatio: 1, borderRadius: TILE_RADIUS, overflow: 'hidden' },
  // A border on the tile itself would make it wider than its neighbors.
  outline: { position: 'absolute', inset: 0, borderWidth: 2, borderRadius: TILE_RADIUS },
});
