import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING, useColors, useStyles, type Colors } from '../../theme';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  /** A unit or a control at the end of the field. */
  trailing?: ReactNode;
  /** Use `surfaceRaised` inside a card or a dialog. */
  fill?: 'surface' | 'surfaceRaised';
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  trailing,
  fill = 'surface',
  style,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = colors[error ? 'danger' : isFocused ? 'accent' : fill];
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.box, { backgroundColor: colors[fill], borderColor }]}>
        <View style={styles.inputColumn}>
          <AppText variant="caption" color="textMuted" aria-hidden style={styles.label}>
            {label}
          </AppText>
          <TextInput
            aria-label={label}
            placeholderTextColor={colors.textMuted}
            cursorColor={colors.accent}
            autoComplete="off"
            {...props}
            onFocus={(event) => {
              setIsFocused(true);
              props.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              props.onBlur?.(event);
            }}
            style={[styles.input, props.multiline && styles.multilineInput]}
          />
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const INPUT_OVERLAP = 24;

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    container: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderWidth: 1.5,
      borderRadius: RADIUS.input,
    },
    inputColumn: { flex: 1 },
    label: { paddingTop: SPACING.sm, paddingHorizontal: 14 },
    // The input extends up over its label, so a tap anywhere in the box focuses it.
    input: {
      marginTop: -INPUT_OVERLAP,
      paddingTop: INPUT_OVERLAP + 2,
      paddingBottom: 10,
      paddingHorizontal: 14,
      fontSize: 17,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    multilineInput: { minHeight: 92, textAlignVertical: 'top' },
    trailing: { paddingRight: SPACING.md },
  });
