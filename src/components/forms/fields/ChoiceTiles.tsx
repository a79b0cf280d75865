import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { ScaleLabels } from '../../../domain/entries/entryLabels';
import {
  getTint,
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  useColors,
  type ForegroundColor,
} from '../../../theme';
import { AppText, Touchable } from '../../ui';

export interface ChoiceOption<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for TalkBack. */
  spokenLabel?: string;
}

interface ChoiceTilesProps<Value> {
  /** Names the group for TalkBack. */
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Set it for an optional choice: a press on the selected tile calls it. */
  onClear?: () => void;
  color: ForegroundColor;
  /** The width that the longest label needs at the normal font scale. */
  minTileWidth?: number;
  renderPicture?: (value: Value, color: ForegroundColor) => ReactNode;
  /** Each tile gets `<testID>.<value>`. */
  testID: string;
}

export function listScaleOptions(labels: ScaleLabels): ChoiceOption<number>[] {
  return Object.entries(labels).map(([value, label]) => ({ value: Number(value), label }));
}

/** Returns the column count that spreads the tiles evenly over the fewest rows. */
function getColumnCount(tileCount: number, width: number | null, tileWidth: number): number {
  if (width === null) return tileCount;
  const rowCount = Math.ceil(tileCount / Math.max(1, Math.floor(width / tileWidth)));
  return Math.ceil(tileCount / rowCount);
}

/** A single choice shown as tiles that fill each row. */
export function ChoiceTiles<Value extends string | number>(
  props: ChoiceTilesProps<Value>,
): ReactNode {
  const { label, options, value, onChange, onClear, color, renderPicture, testID } = props;
  const colors = useColors();
  const [width, setWidth] = useState<number | null>(null);
  const tileWidth = (props.minTileWidth ?? 80) * Math.max(1, useWindowDimensions().fontScale);
  const columnCount = getColumnCount(options.length, width, tileWidth);
  // Rounded down, so that the widths of a row never add up to more than 100%.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.group}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const backgroundColor = isSelected ? getTint(colors, color) : colors.surfaceRaised;
        const borderColor = isSelected ? colors[color] : backgroundColor;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.spokenLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => (isSelected ? onClear?.() : onChange(option.value))}
            testID={`${testID}.${option.value}`}
            style={[styles.touchTarget, { width: `${widthPercent}%` }]}
          >
            <View style={[styles.tile, { backgroundColor, borderColor }]}>
              {renderPicture?.(option.value, isSelected ? color : 'textMuted')}
              <AppText
                variant={renderPicture ? 'captionStrong' : 'bodyStrong'}
                color={isSelected ? color : 'text'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const TILE_INSET = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_INSET },
  touchTarget: { flexGrow: 1, padding: TILE_INSET, borderRadius: RADIUS.input + TILE_INSET },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
});
