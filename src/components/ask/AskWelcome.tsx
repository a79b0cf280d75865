import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { NOT_MEDICAL_NOTE } from '../../domain/notices';
import { SCREEN_MARGIN, SPACING } from '../../theme';
import { AppText, Card, Icon, Row } from '../ui';

/** Fills the tab until there is a message. Its children are the next step. */
export function AskWelcome({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      testID="ask.welcome"
    >
      <Card isHero style={styles.card}>
        <Row>
          <Icon name="sparkles" color="accent" />
          <AppText variant="heading" role="heading" style={styles.heading}>
            Ask about your log
          </AppText>
        </Row>
        <AppText color="textMuted">
          Answers draw on your whole history. Name a month to look at it day by day.
        </AppText>
      </Card>
      {children}
      <AppText variant="caption" color="textMuted" isCentered>
        {NOT_MEDICAL_NOTE}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  heading: { flex: 1 },
  card: { gap: SPACING.sm },
});
