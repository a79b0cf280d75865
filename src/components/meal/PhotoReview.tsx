import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { AiRequest } from '../../domain/ai/aiRequest';
import { createJpegDataUri, type MealDraft } from '../../domain/meals/mealDraft';
import { useAiBlocker } from '../../hooks/ai/useAiAccess';
import { useAiAction } from '../../hooks/ai/useAiAction';
import { RADIUS, useColors } from '../../theme';
import { AiActionPanel } from '../ai/AiActionPanel';
import { Banner, Button, Row } from '../ui';

interface PhotoReviewProps {
  jpegBase64: string;
  onRetake: () => void;
  onDraft: (draft: MealDraft) => void;
}

/** A captured photo, to be analysed, kept without AI or taken again. */
export function PhotoReview({ jpegBase64, onRetake, onDraft }: PhotoReviewProps): ReactNode {
  const colors = useColors();
  const action = useAiAction();
  const isAiAvailable = useAiBlocker() === null;
  const [hasNoFood, setHasNoFood] = useState(false);

  const analysePhoto = async (request: AiRequest<'analysePhoto'>): Promise<void> => {
    setHasNoFood(false);
    const content = await action.run((sendRequest) => sendRequest(request));
    if (!content) return;
    if (content.items.length === 0) return setHasNoFood(true);
    onDraft({ ...content, source: 'photo', isFromAi: true, photo: { jpegBase64, isKept: false } });
  };
  const keepWithoutAi = (): void => {
    const photo = { jpegBase64, isKept: true };
    onDraft({ name: '', items: [], triggerTags: [], source: 'photo', isFromAi: false, photo });
  };

  return (
    <>
      <Image
        source={{ uri: createJpegDataUri(jpegBase64) }}
        accessibilityLabel="Your photo"
        // Uncropped, because all of it is sent.
        resizeMode="contain"
        testID="photo.image"
        style={[styles.image, { backgroundColor: colors.surface }]}
      />
      <Row isWrapping>
        <Button
          variant="secondary"
          label="Retake"
          onPress={onRetake}
          style={styles.button}
          testID="photo.retake"
        />
        <Button
          variant={isAiAvailable ? 'secondary' : 'primary'}
          label="Keep without AI"
          isDisabled={action.isRunning}
          onPress={keepWithoutAi}
          style={styles.button}
          testID="photo.keep"
        />
      </Row>
      {hasNoFood && (
        <Banner
          icon="restaurant"
          message="Couldn't see any food. Try again closer to the plate, in good light."
        />
      )}
      <AiActionPanel
        action={action}
        request={{ call: 'analysePhoto', input: { jpegBase64 } }}
        label="Analyse"
        onSend={(request) => void analysePhoto(request)}
        testID="photo.analyse"
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { flex: 1, width: '100%', minHeight: 140, borderRadius: RADIUS.card },
  button: { flexGrow: 1 },
});
