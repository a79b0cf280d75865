import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAiAccess, useAiBlocker } from '../../hooks/ai/useAiAccess';
import { useChat } from '../../hooks/ai/useChat';
import { useChatDraft } from '../../hooks/ai/useChatDraft';
import { useSetting } from '../../hooks/useSettings';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AiConsentToggle } from '../ai/AiConsentToggle';
import {
  Dialog,
  DimensionIcon,
  Icon,
  IconButton,
  ListGroup,
  ListRow,
  QueryContent,
  Screen,
  TabHeader,
} from '../ui';
import { AskWelcome } from './AskWelcome';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { SUGGESTED_QUESTIONS } from './suggestedQuestions';

export function AskScreen(): ReactNode {
  const chat = useChat();
  const draftState = useChatDraft();
  const isAiOn = useAiAccess().status === 'on';
  const isBlocked = useAiBlocker() !== null;
  const cycleEnabled = useSetting('cycleEnabled');
  const [isClearDialogVisible, setIsClearDialogVisible] = useState(false);

  const messages = chat.messagesQuery.data;
  const hasMessages = Boolean(messages?.length);
  const suggestions = SUGGESTED_QUESTIONS.filter(
    ({ text, dimension }) =>
      (cycleEnabled || dimension !== 'cycle') &&
      !messages?.some((message) => message.text === text),
  );
  // Offline, a suggestion waits in the field until it can be sent.
  const selectSuggestion = (question: string): void =>
    isBlocked ? draftState.setText(question) : chat.sendQuestion({ question, hasNotes: false });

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
  const suggestionList = (
    <ListGroup>
      {suggestions.map(({ text, dimension }) => (
        <ListRow
          key={text}
          title={text}
          leading={<DimensionIcon dimension={dimension} />}
          trailing={<Icon name="arrow-up" size={18} color="textMuted" />}
          onPress={() => selectSuggestion(text)}
          testID="ask.suggestion"
        />
      ))}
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
              <AskWelcome>{isAiOn ? suggestionList : consentToggle}</AskWelcome>
            )
          }
        </QueryContent>
      </View>
      {isAiOn && (
        <Composer
          chat={chat}
          draftState={draftState}
          suggestions={hasMessages ? suggestions : []}
          onSelectSuggestion={selectSuggestion}
        />
      )}
      {!isAiOn && hasMessages && <View style={styles.inset}>{consentToggle}</View>}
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
  inset: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
});
