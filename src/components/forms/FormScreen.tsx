import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useToastStore } from '../../context/ToastContext';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useGoBack } from '../../hooks/useGoBack';
import type { RecordForm } from '../../hooks/useRecordForm';
import type { WriteOptions } from '../../hooks/useUndoableWrite';
import { SPACING } from '../../theme';
import { Banner, Button, Screen } from '../ui';
import { DeleteButton } from './DeleteButton';
import { DiscardDialog } from './DiscardDialog';
import { ScrollToViewContext } from './FormField';

type Write = (options: WriteOptions) => Promise<boolean>;

export interface FormScreenProps<Values extends FieldValues, Draft> {
  form: RecordForm<Values, Draft>;
  header: ReactNode;
  onSave: (draft: Draft, options: WriteOptions) => Promise<boolean>;
  /** Set it for a stored record. */
  onDelete?: Write;
  /** Navigates after a successful write. Defaults to going back. */
  onFinish?: () => void;
  children: ReactNode;
}

/** The frame of every form: saving, deleting, write errors and the question before discarding. */
export function FormScreen<Values extends FieldValues, Draft>(
  props: FormScreenProps<Values, Draft>,
): ReactNode {
  const { form, header, onSave, onDelete, onFinish, children } = props;
  const goBack = useGoBack();
  const guard = useDiscardGuard(form.formState.isDirty);
  const isAnimated = !useReducedMotion();
  const [writeError, setWriteError] = useState<string | null>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  // Stays true after a success, because Save can be pressed again while the screen closes.
  const isWriteStartedRef = useRef(false);

  // The previous entry's toast would cover fields, and a tap meant for one could hit its Undo.
  const toastStore = useToastStore();
  useEffect(() => toastStore.setValue(null), [toastStore]);

  const runWrite = async (write: Write): Promise<void> => {
    if (isWriteStartedRef.current) return;
    isWriteStartedRef.current = true;
    setWriteError(null);
    Keyboard.dismiss();
    if (await write({ onError: setWriteError })) guard.leaveScreen(onFinish ?? goBack);
    else isWriteStartedRef.current = false;
  };

  const submitForm = (): void =>
    void form.handleSubmit((draft) => runWrite((options) => onSave(draft, options)))();

  const scrollToView = (view: View): void => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_x, y) =>
      scrollViewRef.current?.scrollTo({ y: y - SPACING.lg, animated: isAnimated }),
    );
  };

  const footer = (
    <>
      {writeError && (
        <Banner icon="alert-circle" color="danger" message={writeError} testID="form.error" />
      )}
      <Button label="Save" onPress={submitForm} testID="form.save" />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen header={header} footer={footer} scrollViewRef={scrollViewRef} testID="form">
        <View ref={contentRef} collapsable={false} style={styles.content}>
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          {onDelete && <DeleteButton onDelete={() => void runWrite(onDelete)} />}
        </View>
      </Screen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
