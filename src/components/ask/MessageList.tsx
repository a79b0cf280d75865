import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import { NOT_MEDICAL_NOTE } from '../../domain/notices';
import { useAiBlocker } from '../../hooks/ai/useAiAccess';
import type { Chat } from '../../hooks/ai/useChat';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText, Button } from '../ui';
import { AnswerBubble, PendingAnswerBubble } from './AnswerBubble';
import { QuestionBubble } from './QuestionBubble';

interface MessageListProps {
  messages: readonly ChatMessage[];
  chat: Chat;
}

/** Scrolls to the latest question, not to the end, so that a long answer is read from its start. */
export function MessageList({ messages, chat }: MessageListProps): ReactNode {
  const { action, showEarlierMessages, retryQuestion } = chat;
  const isRetryDisabled = useAiBlocker() !== null || action.isRunning;
  const animated = !useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const latestQuestionYRef = useRef(0);
  /** The latest message at the time when the user asked for earlier ones. */
  const pausedAtRef = useRef<ChatMessage | undefined>(undefined);

  const latestMessage = messages.at(-1);
  const latestIndex = Math.max(0, messages.map((message) => message.role).lastIndexOf('user'));
  const scrollToLatestQuestion = (): void => {
    if (pausedAtRef.current?.updatedAt === latestMessage?.updatedAt) return;
    scrollViewRef.current?.scrollTo({ y: latestQuestionYRef.current - SPACING.sm, animated });
  };
  const renderMessage = (message: ChatMessage): ReactNode =>
    message.role === 'assistant' ? (
      <AnswerBubble key={message.id} answer={message} />
    ) : (
      <QuestionBubble
        key={message.id}
        question={message}
        isRetryDisabled={isRetryDisabled}
        onRetry={() => retryQuestion(message)}
      />
    );

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToLatestQuestion}
      onContentSizeChange={scrollToLatestQuestion}
      contentContainerStyle={styles.content}
      testID="ask.messages"
    >
      {showEarlierMessages && (
        <Button
          variant="text"
          label="Show earlier messages"
          onPress={() => {
            pausedAtRef.current = latestMessage;
            showEarlierMessages();
          }}
          testID="ask.showEarlier"
        />
      )}
      {messages.slice(0, latestIndex).map(renderMessage)}
      <View
        key={messages[latestIndex]?.id}
        aria-live="polite"
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          latestQuestionYRef.current = nativeEvent.layout.y;
          scrollToLatestQuestion();
        }}
        style={styles.latestExchange}
      >
        {messages.slice(latestIndex).map(renderMessage)}
        {latestMessage?.status === 'sending' && action.isRunning && <PendingAnswerBubble />}
      </View>
      {latestMessage?.role === 'assistant' && (
        <AppText variant="caption" color="textMuted" isCentered>
          {NOT_MEDICAL_NOTE}
        </AppText>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.md },
  latestExchange: { gap: SPACING.md },
});
