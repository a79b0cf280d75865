import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { Button, Dialog } from '../ui';

/** Asks for confirmation, then calls onDelete. */
export function DeleteButton({ onDelete }: { onDelete: () => void }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const confirmDelete = (): void => {
    setIsConfirming(false);
    onDelete();
  };
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label="Delete entry"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
        testID="form.delete"
      />
      <Dialog
        isVisible={isConfirming}
        title="Delete this entry?"
        message="It will be removed from your log, your trends and your patterns."
        onDismiss={() => setIsConfirming(false)}
        actions={[
          { label: 'Delete', variant: 'danger', onPress: confirmDelete, testID: 'dialog.confirm' },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.sm } });
