import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { MealFormValues } from '../../domain/forms/mealForm';
import { createJpegDataUri } from '../../domain/meals/mealDraft';
import { Button, ListGroup, ListRow, ToggleRow } from '../ui';

function PhotoImage({ uri, onError }: { uri: string; onError?: () => void }): ReactNode {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Photo of the meal"
      onError={onError}
      style={styles.image}
    />
  );
}

function StoredPhoto({
  fileName,
  onRemove,
}: {
  fileName: string;
  onRemove: () => void;
}): ReactNode {
  const { fileStore } = useServices();
  const [isMissing, setIsMissing] = useState(false);
  return (
    <ListGroup>
      {!isMissing && (
        <PhotoImage uri={fileStore.getUri('photos', fileName)} onError={() => setIsMissing(true)} />
      )}
      <ListRow
        title="Photo"
        subtitle={isMissing ? 'The file is not on this phone' : 'Kept on this phone'}
        action={
          <Button variant="text" label="Remove" onPress={onRemove} testID="meal.removePhoto" />
        }
      />
    </ListGroup>
  );
}

/** The photo just taken, with the choice to keep it, or else the meal's kept photo. */
export function MealPhoto(): ReactNode {
  const newPhotoField = useController<MealFormValues, 'newPhoto'>({ name: 'newPhoto' }).field;
  const fileNameField = useController<MealFormValues, 'details.photoFileName'>({
    name: 'details.photoFileName',
  }).field;
  const newPhoto = newPhotoField.value;
  const fileName = fileNameField.value;

  if (!newPhoto) {
    return (
      fileName && <StoredPhoto fileName={fileName} onRemove={() => fileNameField.onChange(null)} />
    );
  }
  const keptSubtitle = fileName ? 'It replaces the earlier photo' : 'It stays on this phone';
  return (
    <ListGroup>
      <PhotoImage uri={createJpegDataUri(newPhoto.jpegBase64)} />
      <ToggleRow
        title="Keep this photo"
        subtitle={newPhoto.isKept ? keptSubtitle : 'Otherwise it is deleted when you save'}
        isOn={newPhoto.isKept}
        onChange={(isKept) => newPhotoField.onChange({ ...newPhoto, isKept })}
        testID="meal.keepPhoto"
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({ image: { width: '100%', aspectRatio: 16 / 10 } });
