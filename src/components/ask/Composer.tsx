import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isUrgentQuestion } from '../../domain/ai/questionTopics';
import { useAiBlocker } from '../../hooks/ai/useAiAccess';
import type { Chat } from '../../hooks/ai/useChat';
import type { ChatDraftState } from '../../hooks/ai/useChatDraft';
import { useChatRequest } from '../../hooks/ai/useChatRequest';
import { SCREEN_MARGIN, SPACING, useIsLargeText } from '../../theme';
import { AiFailureBanner } from '../ai/AiFailureBanner';
import { AiSendingNotice } from '../ai/AiSendingNotice';
import { SentData } from '../ai/SentData';
import { Chip, ChipRow, FieldError, QueryContent } from '../ui';
import { EmergencyNotice } from './EmergencyNotice';
import { QuestionField } from './QuestionField';
import type { SuggestedQuestion } from './suggestedQuestions';

interface ComposerProps {
  chat: Chat;
  draftState: ChatDraftState;
  suggestions: readonly SuggestedQuestion[];
}

export function Composer({ chat, draftState, suggestions }: ComposerProps): ReactNode {
  const { action, sendQuestion } = chat;
  const { text, setText, draft, toggleNotes, error, clearDraft } = draftState;
  const isBlocked = useAiBlocker() !== null;
  // Large text leaves too little room for the conversation.
  const isLargeText = useIsLargeText();
  const hasSuggestions = suggestions.length > 0 && text === '' && !action.isRunning && !isLargeText;

  return (
    <View style={styles.composer}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.notices}>
        {action.failure && <AiFailureBanner failure={action.failure} />}
        {/* A question that cannot be sent never gets the notice in the conversation. */}
        {(isBlocked || error !== null) && isUrgentQuestion(text) && <EmergencyNotice />}
      </ScrollView>
      {hasSuggestions && (
        <ChipRow isScrollable>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.text}
              label={suggestion.text}
              onPress={() => setText(suggestion.text)}
              testID="ask.suggestion"
            />
          ))}
        </ChipRow>
      )}
      {toggleNotes && (
        <ChipRow>
          <Chip
            label={draft.hasNotes ? 'Including your notes' : 'Include your notes'}
            spokenLabel={draft.hasNotes ? 'Including your notes. Remove' : undefined}
            icon={draft.hasNotes ? 'close-circle' : 'add'}
            isSelected={draft.hasNotes}
            onPress={toggleNotes}
            testID="ask.notes"
          />
        </ChipRow>
      )}
      <FieldError message={error} />
      <View>
        <QuestionField
          text={text}
          onChangeText={setText}
          canSend={!isBlocked && draft.question !== '' && error === null}
          onSend={() => sendQuestion(draft, clearDraft)}
          isSending={action.isRunning}
          onStop={action.cancel}
        />
        <AiSendingNotice
          subject={draft.hasNotes ? 'a summary and notes' : 'a summary'}
          isRunning={action.isRunning}
          disabledReason={error && 'Nothing is sent.'}
        >
          <DraftSentData draft={chat.pendingDraft ?? draft} />
        </AiSendingNotice>
      </View>
    </View>
  );
}

function DraftSentData({ draft }: Pick<ChatDraftState, 'draft'>): ReactNode {
  const query = useChatRequest(draft);
  // While a stale request is rebuilt, the cached one is not what would be sent.
  const freshQuery = { ...query, data: query.isFetching ? undefined : query.data };
  return (
    <QueryContent query={freshQuery} skeletonHeights={[220]}>
      {({ request }) => <SentData request={request} />}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  // With large text and the keyboard open, the notices scroll and the field stays visible.
  notices: { flexGrow: 0 },
  composer: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SCREEN_MARGIN },
});
