import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAiFailure } from '../../domain/ai/aiError';
import type { ChatMessage } from '../../domain/ai/chatMessage';
import { isUrgentQuestion } from '../../domain/ai/questionTopics';
import { getTint, RADIUS, SPACING, useStyles, type Colors } from '../../theme';
import { AppText, Button, FieldError, Icon, Row } from '../ui';
import { EmergencyNotice } from './EmergencyNotice';

interface QuestionBubbleProps {
  question: ChatMessage;
  isRetryDisabled: boolean;
  onRetry: () => void;
}

export function QuestionBubble({
  question,
  isRetryDisabled,
  onRetry,
}: QuestionBubbleProps): ReactNode {
  const styles = useStyles(createStyles);
  const router = useRouter();
  const { text, status, errorCode, refusal, hasNotes } = question;
  const failure = status === 'failed' ? getAiFailure(errorCode ?? 'cancelled', refusal) : null;
  return (
    <View style={styles.column}>
      <View style={[styles.bubble, failure && styles.failedBubble]} testID="ask.question">
        <AppText selectable>{text}</AppText>
        {hasNotes && (
          <Row gap="xs">
            <Icon name="document-text-outline" size={14} color="accent" />
            <AppText variant="captionStrong" color="accent" style={styles.shrinking}>
              Including your notes
            </AppText>
          </Row>
        )}
      </View>
      {isUrgentQuestion(text) && (
        <View style={styles.emergency}>
          <EmergencyNotice />
        </View>
      )}
      {failure && (
        <View style={styles.failure}>
          <View style={styles.failureText}>
            <FieldError
              message={
                failure.needsSettings ? `${failure.message} ${failure.nextStep}` : failure.message
              }
            />
          </View>
          {failure.needsSettings && (
            <Button
              variant="text"
              label="AI settings"
              onPress={() => router.push('/settings/ai')}
            />
          )}
          <Button
            variant="text"
            label="Retry"
            isDisabled={isRetryDisabled}
            onPress={onRetry}
            testID="ask.retry"
          />
        </View>
      )}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    column: { alignItems: 'flex-end' },
    bubble: {
      maxWidth: '85%',
      gap: SPACING.xs,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
      borderRadius: RADIUS.card,
      borderBottomRightRadius: 6,
      backgroundColor: getTint(colors, 'accent'),
    },
    failedBubble: { backgroundColor: colors.surfaceRaised },
    emergency: { alignSelf: 'stretch', marginTop: SPACING.md },
    shrinking: { flexShrink: 1 },
    failure: {
      maxWidth: '92%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      marginRight: -SPACING.sm,
      marginBottom: -SPACING.sm,
    },
    failureText: { flexShrink: 1, paddingVertical: SPACING.sm, paddingRight: SPACING.sm },
  });
