import { useState, type ReactNode } from 'react';
import { formatTag } from '../../../domain/entries/entryLabels';
import {
  commitPendingText,
  getPendingTextError,
  toggleTag,
  type TagInput,
} from '../../../domain/forms/tagInput';
import type { ForegroundColor } from '../../../theme';
import { Button, Chip, ChipRow, FieldError, TextField } from '../../ui';
import type { FieldProps } from '../FormField';

interface TagPickerProps extends FieldProps<TagInput> {
  /** The label of the text field, such as "Your own symptom". */
  ownTagLabel: string;
  color: ForegroundColor;
  isSingleChoice?: boolean;
  /** Each chip gets `<testID>.<tag>`, and the text field `<testID>.ownText`. */
  testID: string;
}

export function TagPicker(props: TagPickerProps): ReactNode {
  const { value, onChange, error, ownTagLabel, color, isSingleChoice, testID } = props;
  const [isTyping, setIsTyping] = useState(false);
  const pendingTextError = getPendingTextError(value);
  // A single choice is either one chip or the typed text, so each replaces the other.
  const baseValue = isSingleChoice ? { ...value, selectedTags: [], pendingText: '' } : value;

  const addOwnTag = (): void => {
    if (pendingTextError) return;
    onChange(commitPendingText(value));
    setIsTyping(false);
  };

  return (
    <>
      <ChipRow>
        {value.options.map((tag) => (
          <Chip
            key={tag}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            label={formatTag(tag)}
            isSelected={value.selectedTags.includes(tag)}
            color={color}
            onPress={() => onChange(toggleTag(baseValue, tag))}
            testID={`${testID}.${tag}`}
          />
        ))}
        {!isTyping && (
          <Chip
            icon="add"
            label="Your own"
            spokenLabel={ownTagLabel}
            onPress={() => setIsTyping(true)}
            testID={`${testID}.addOwn`}
          />
        )}
      </ChipRow>
      {isTyping && (
        <TextField
          label={ownTagLabel}
          value={value.pendingText}
          onChangeText={(pendingText) => onChange({ ...baseValue, pendingText })}
          onSubmitEditing={addOwnTag}
          returnKeyType="done"
          autoFocus
          trailing={
            <Button variant="text" label="Add" onPress={addOwnTag} testID={`${testID}.submitOwn`} />
          }
          testID={`${testID}.ownText`}
        />
      )}
      <FieldError message={pendingTextError ?? error} />
    </>
  );
}
