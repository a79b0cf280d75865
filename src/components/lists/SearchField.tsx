import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, useColors, useIsLargeText } from '../../theme';
import { Icon, IconButton, Row } from '../ui';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'testID'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Row style={[styles.box, { backgroundColor: colors.surface }]}>
      <Icon name="search" color="textMuted" />
      <TextInput
        {...props}
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        maxLength={MAX_SEARCH_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        style={[styles.input, { color: colors.text }]}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          fill="none"
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingLeft: 14, borderRadius: RADIUS.input },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.sm,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
