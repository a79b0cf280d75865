import { createContext, useContext, useImperativeHandle, useRef, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';

/** Scrolls the form to one of its views. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

export interface FieldProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Draft> {
  control: Control<Values, unknown, Draft>;
  name: Name;
  children: (field: FieldProps<FieldPathValue<Values, Name>>) => ReactNode;
}

/** Binds a control to one value. A rejected save scrolls to the first field with an error. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Draft>({
  control,
  name,
  children,
}: FormFieldProps<Values, Name, Draft>): ReactNode {
  const {
    field: { ref: registerHandle, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const scrollToView = useContext(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  // react-hook-form calls `focus` on the handle of the first invalid field.
  useImperativeHandle(registerHandle, () => ({
    focus: () => viewRef.current && scrollToView?.(viewRef.current),
  }));

  const changeValue = (newValue: FieldPathValue<Values, Name>): void => {
    onChange(newValue);
    // Marks the field as touched, after which `useSuggestedValue` leaves it alone.
    onBlur();
  };

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {children({ value, onChange: changeValue, error: error?.message })}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
