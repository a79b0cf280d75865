import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScaleLabels } from '../../../domain/entries/entryLabels';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  useColors,
  useIsLargeText,
  type ForegroundColor,
} from '../../../theme';
import { AppText, IconButton, Row, Touchable } from '../../ui';
import type { FieldProps } from '../FormField';
import { listScaleOptions } from './ChoiceTiles';

const MIN_SCORE = 1;
const MAX_SCORE = 5;

interface ScoreSliderProps extends FieldProps<number | null> {
  label: string;
  scaleLabels: ScaleLabels;
  color: ForegroundColor;
  /** The slider's id; each step gets `<testID>.<score>`. */
  testID: string;
}

/** An optional score from 1 to 5. It is null until touched, and can be cleared again. */
export function ScoreSlider(props: ScoreSliderProps): ReactNode {
  const { label, scaleLabels, value, onChange, color, testID } = props;
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isSet = value !== null;
  const valueText = isSet ? `${value} · ${scaleLabels[value]}` : 'Not set';
  return (
    <View>
      <Row style={[styles.heading, !isLargeText && styles.compactHeading]}>
        <Row isSpread isWrapping style={styles.labels}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant={isSet ? 'bodyStrong' : 'body'} color={isSet ? color : 'textMuted'}>
            {valueText}
          </AppText>
        </Row>
        {isSet && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={`Clear ${label.toLowerCase()}`}
              color="textMuted"
              fill="none"
              onPress={() => onChange(null)}
              testID={`${testID}.clear`}
            />
          </View>
        )}
      </Row>
      <View>
        {/* The native track is thinner than a touch target, so each step is one behind it. */}
        <View role="radiogroup" aria-label={label} style={styles.steps}>
          {listScaleOptions(scaleLabels).map((step) => (
            <Touchable
              key={step.value}
              role="radio"
              label={`${label} ${step.value}, ${step.label}`}
              aria-checked={step.value === value}
              onPress={() => onChange(step.value)}
              testID={`${testID}.${step.value}`}
              style={styles.step}
            >
              <AppText variant="caption" color={step.value === value ? color : 'textMuted'}>
                {step.value}
              </AppText>
            </Touchable>
          ))}
        </View>
        <View style={styles.track}>
          <Slider
            accessibilityLabel={`${label}, ${valueText}`}
            aria-valuemin={MIN_SCORE}
            aria-valuemax={MAX_SCORE}
            aria-valuenow={value ?? MIN_SCORE}
            minimumValue={MIN_SCORE}
            maximumValue={MAX_SCORE}
            step={1}
            value={value ?? MIN_SCORE}
            onValueChange={onChange}
            // A touch that leaves the thumb on the first step changes no value, but sets the score.
            onSlidingComplete={onChange}
            thumbSize={22}
            thumbTintColor={isSet ? colors[color] : colors.textMuted}
            minimumTrackTintColor={colors[color]}
            maximumTrackTintColor={colors.border}
            testID={testID}
            style={styles.slider}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: MIN_TOUCH_TARGET, gap: 0 },
  compactHeading: { marginTop: -SPACING.md, marginBottom: -SPACING.xs },
  labels: { flex: 1 },
  clearButton: { marginRight: -SPACING.md, marginLeft: -SPACING.xs },
  steps: { flexDirection: 'row', marginHorizontal: -SPACING.lg },
  step: {
    flex: 1,
    alignItems: 'center',
    minHeight: 54,
    paddingTop: 30,
    borderRadius: RADIUS.input,
  },
  // The ends of the track are at the centers of the first and last step.
  track: {
    position: 'absolute',
    left: -SPACING.lg,
    right: -SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  slider: { width: '87%', height: 24 },
});
