import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  RADIUS,
  SPACING,
  TYPOGRAPHY,
  useColors,
  useIsLargeText,
  useStyles,
  type Colors,
} from '../../theme';
import { GradientFill, Icon, Touchable } from '../ui';

const PLACEHOLDER = 'Ask about your history';

interface QuestionFieldProps {
  text: string;
  onChangeText: (text: string) => void;
  canSend: boolean;
  onSend: () => void;
  /** Replaces the send button with a stop button. */
  isSending: boolean;
  onStop: () => void;
}

export function QuestionField(props: QuestionFieldProps): ReactNode {
  const { text, onChangeText, canSend, onSend, isSending, onStop } = props;
  const colors = useColors();
  const styles = useStyles(createStyles);
  const isLargeText = useIsLargeText();
  const isActive = canSend || isSending;
  return (
    <View style={styles.field}>
      <TextInput
        multiline
        value={text}
        onChangeText={onChangeText}
        aria-label={PLACEHOLDER}
        placeholder={isLargeText ? 'Your question' : PLACEHOLDER}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        autoComplete="off"
        testID="ask.input"
        style={[styles.input, text === '' && !isLargeText && styles.emptyInput]}
      />
      <Touchable
        label={isSending ? 'Stop' : 'Send'}
        disabled={!isActive}
        onPress={isSending ? onStop : onSend}
        testID={isSending ? 'ask.stop' : 'ask.send'}
        style={styles.button}
      >
        {isActive && <GradientFill gradient="buttonGradient" />}
        <View>
          <Icon
            name={isSending ? 'stop' : 'arrow-up'}
            size={22}
            color={isActive ? 'onButton' : 'textMuted'}
          />
        </View>
      </Touchable>
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      padding: SPACING.xs,
      borderRadius: MIN_TOUCH_TARGET / 2 + SPACING.xs,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    input: {
      ...TYPOGRAPHY.body,
      flex: 1,
      minHeight: MIN_TOUCH_TARGET,
      maxHeight: 132,
      paddingHorizontal: 14,
      paddingVertical: 13,
      color: colors.text,
      outlineWidth: 0,
      outlineStyle: 'solid',
    },
    emptyInput: { height: MIN_TOUCH_TARGET },
    button: {
      width: MIN_TOUCH_TARGET,
      height: MIN_TOUCH_TARGET,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surfaceRaised,
    },
  });
