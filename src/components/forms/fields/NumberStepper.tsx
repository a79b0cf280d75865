import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useFormatter } from '../../../context/FormatterContext';
import { formatNumberInput, stepNumberInput } from '../../../domain/forms/numberInput';
import { FONT_FAMILIES, MIN_TOUCH_TARGET, useColors, type ForegroundColor } from '../../../theme';
import { AppText, FieldError, IconButton, Row } from '../../ui';
import type { FieldProps } from '../FormField';

interface NumberStepperProps extends FieldProps<string> {
  label: string;
  unitLabel: string;
  step: number;
  /** The value that either button puts into an empty field. */
  startValue: number;
  color: ForegroundColor;
  isInteger?: boolean;
  /** The field's id; the buttons get `<testID>.decrease` and `<testID>.increase`. */
  testID: string;
}

/** A large number that can be typed, between buttons that step it. */
export function NumberStepper(props: NumberStepperProps): ReactNode {
  const { label, unitLabel, value, onChange, error, step, startValue, color, testID } = props;
  const colors = useColors();
  const formatter = useFormatter();
  const renderStepButton = (direction: 'decrease' | 'increase'): ReactNode => {
    const signedStep = direction === 'increase' ? step : -step;
    return (
      <IconButton
        icon={direction === 'increase' ? 'add' : 'remove'}
        label={`${label}: ${direction} by ${formatter.formatNumber(step, 1)}`}
        fill="surfaceRaised"
        size={MIN_TOUCH_TARGET}
        onPress={() =>
          onChange(formatNumberInput(stepNumberInput(value, signedStep, startValue), formatter))
        }
        testID={`${testID}.${direction}`}
      />
    );
  };
  return (
    <>
      <View>
        <AppText variant="caption" color="textMuted" isCentered aria-hidden>
          {label}
        </AppText>
        <Row>
          {renderStepButton('decrease')}
          <TextInput
            aria-label={`${label} in ${unitLabel}`}
            value={value}
            onChangeText={onChange}
            inputMode={props.isInteger ? 'numeric' : 'decimal'}
            placeholder="–"
            placeholderTextColor={colors.textMuted}
            cursorColor={colors[color]}
            autoFocus={value === ''}
            selectTextOnFocus
            autoComplete="off"
            maxFontSizeMultiplier={1.2}
            testID={testID}
            style={[styles.input, { color: error ? colors.danger : colors.text }]}
          />
          {renderStepButton('increase')}
        </Row>
        <AppText variant="bodyStrong" color={color} isCentered aria-hidden>
          {unitLabel}
        </AppText>
      </View>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 64,
    padding: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 44,
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
