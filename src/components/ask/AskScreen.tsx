import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isUrgentQuestion } from '../../domain/ai/questionTopics';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useChat } from '../../hooks/ai/useChat';
import { useChatDraft } from '../../hooks/ai/useChatDraft';
import { useSetting } from '../../hooks/useSettings';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AiConsentToggle } from '../ai/AiConsentToggle';
import { Dialog, IconButton, ListGroup, QueryContent, Screen, TabHeader } from '../ui';
import { AskWelcome } from './AskWelcome';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SuggestionList } from './SuggestionList';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

export function AskScreen(): ReactNode {
  const chat = useChat();
  const draftState = useChatDraft();
  const isAiOn = useAiAccess().status === 'on';
  const cycleEnabled = useSetting('cycleEnabled');
  const [isClearDialogVisible, setIsClearDialogVisible] = useState(false);

  const messages = chat.messagesQuery.data;
  const hasMessages = Boolean(messages?.length);
  const suggestions = SUGGESTED_QUESTIONS.filter(
    ({ text, dimension }) =>
      (cycleEnabled || dimension !== 'cycle') &&
      !messages?.some((message) => message.text === text),
  );
  const latestQuestion = messages?.filter((message) => message.role === 'user').at(-1);
  const hasSuggestionChips = latestQuestion && !isUrgentQuestion(latestQuestion.text);

  const clearButton = hasMessages && (
    <IconButton
      icon="trash-outline"
      label="Clear conversation"
      onPress={() => setIsClearDialogVisible(true)}
      testID="ask.clear"
    />
  );
  const consentToggle = (
    <ListGroup>
      <AiConsentToggle />
    </ListGroup>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      testID="ask"
      header={<TabHeader title="Ask" overline="Your history" actions={clearButton} />}
    >
      <View style={[styles.conversation, !messages && styles.inset]}>
        <QueryContent query={chat.messagesQuery} skeletonHeights={[48, 160]}>
          {(loadedMessages) =>
            hasMessages ? (
              <MessageList messages={loadedMessages} chat={chat} />
            ) : (
              <AskWelcome>
                {!isAiOn && consentToggle}
                <SuggestionList
                  suggestions={suggestions}
                  onSelect={isAiOn ? draftState.setText : null}
                />
              </AskWelcome>
            )
          }
        </QueryContent>
      </View>
      {isAiOn && (
        <Composer
          chat={chat}
          draftState={draftState}
          suggestions={hasSuggestionChips ? suggestions : []}
        />
      )}
      {!isAiOn && hasMessages && (
        <ScrollView style={styles.consent} contentContainerStyle={styles.inset}>
          {consentToggle}
        </ScrollView>
      )}
      <Dialog
        isVisible={isClearDialogVisible}
        title="Clear this conversation?"
        message="All questions and answers are removed from this phone. Your log stays as it is."
        onDismiss={() => setIsClearDialogVisible(false)}
        actions={[
          {
            label: 'Clear conversation',
            variant: 'danger',
            testID: 'ask.confirmClear',
            onPress: () => {
              setIsClearDialogVisible(false);
              chat.clearMessages();
            },
          },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  consent: { flexGrow: 0, maxHeight: '50%' },
  inset: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
