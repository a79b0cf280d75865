import { useState, type ReactNode } from 'react';
import { MAX_AI_TEXT_LENGTH, type AiRequest } from '../../domain/ai/aiRequest';
import type { MealContent } from '../../domain/meals/mealContent';
import { findSpokenMealType, splitTranscript } from '../../domain/meals/splitTranscript';
import { useAiAccess, useAiBlocker } from '../../hooks/ai/useAiAccess';
import { useAiAction } from '../../hooks/ai/useAiAction';
import { useDictation } from '../../hooks/meal/useDictation';
import { useReviewMealDraft } from '../../hooks/meal/useMealDraft';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { AiActionPanel } from '../ai/AiActionPanel';
import { DiscardDialog } from '../forms/DiscardDialog';
import { AppText, Button, Screen, StackHeader, TextField } from '../ui';
import { DictationPanel } from './DictationPanel';

const NO_FOOD_MESSAGE = "Couldn't find a food in that. Try naming what you ate.";
const TOO_LONG_MESSAGE = `Use at most ${MAX_AI_TEXT_LENGTH} characters.`;

export function VoiceMealScreen(): ReactNode {
  const dictation = useDictation();
  const transcript = dictation.text.trim();
  const guard = useDiscardGuard(transcript !== '');
  const reviewDraft = useReviewMealDraft();
  const action = useAiAction();
  const isAiOn = useAiAccess().status === 'on';
  const isAiAvailable = useAiBlocker() === null;
  const [transcriptWithoutFood, setTranscriptWithoutFood] = useState<string | null>(null);
  const isTooLong = transcript.length > MAX_AI_TEXT_LENGTH;
  const isUsable = transcript !== '' && !isTooLong;
  const noFoodError = transcript === transcriptWithoutFood ? NO_FOOD_MESSAGE : null;

  const reviewContent = (content: MealContent, isFromAi: boolean): void => {
    if (content.items.length === 0) return setTranscriptWithoutFood(transcript);
    const mealType = findSpokenMealType(transcript);
    guard.leaveScreen(() => reviewDraft({ ...content, mealType, source: 'voice', isFromAi }));
  };
  const parseWithAi = async (request: AiRequest<'parseMeal'>): Promise<void> => {
    dictation.cancelListening();
    const content = await action.run((sendRequest) => sendRequest(request));
    if (content) reviewContent(content, true);
  };

  const aiPanel = (
    <AiActionPanel
      action={action}
      request={{ call: 'parseMeal', input: { transcript } }}
      label="Parse"
      disabledReason={
        isUsable ? null : isTooLong ? 'Shorten the text first.' : 'Say or type what you ate.'
      }
      onSend={(request) => void parseWithAi(request)}
      testID="voice.parse"
    />
  );
  const localButton = (
    <Button
      variant={isAiAvailable ? 'text' : 'primary'}
      label={isAiOn ? 'Continue without AI' : 'Continue'}
      isDisabled={!isUsable || action.isRunning}
      onPress={() => reviewContent(splitTranscript(transcript), false)}
      testID="voice.continue"
    />
  );

  return (
    <Screen
      header={<StackHeader isModal title="Voice meal" />}
      footer={isAiAvailable ? aiPanel : localButton}
      testID="voice"
    >
      <DictationPanel dictation={dictation} />
      <TextField
        label="What you ate"
        placeholder="e.g. two eggs, toast and juice"
        multiline
        value={dictation.text}
        onChangeText={dictation.editText}
        readOnly={action.isRunning}
        error={isTooLong ? TOO_LONG_MESSAGE : noFoodError}
        testID="voice.transcript"
      />
      {isAiOn && (isAiAvailable ? localButton : aiPanel)}
      {!isAiOn && (
        <AppText variant="caption" color="textMuted" isCentered>
          The text is split into items on this phone. You can check them before saving.
        </AppText>
      )}
      <DiscardDialog guard={guard} />
    </Screen>
  );
}
