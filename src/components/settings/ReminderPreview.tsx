import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { REMINDER_CONTENT } from '../../domain/reminders/reminders';
import { RADIUS, SPACING, useColors } from '../../theme';
import { Logo } from '../root/Logo';
import { AppText, Card, Row } from '../ui';

/** Shows the notification's exact text, so that the user can see that it reveals nothing. */
export function ReminderPreview({ timeText }: { timeText: string }): ReactNode {
  const backgroundColor = useColors().surface;
  return (
    <Card isHero>
      <Row gap="md" accessible style={[styles.notification, { backgroundColor }]}>
        <Logo size={32} />
        <View style={styles.text}>
          <AppText variant="caption" color="textMuted">
            Tessera · {timeText}
          </AppText>
          <AppText variant="bodyStrong">{REMINDER_CONTENT.title}</AppText>
          <AppText variant="caption">{REMINDER_CONTENT.body}</AppText>
        </View>
      </Row>
      <AppText variant="caption" color="textMuted" isCentered>
        This is all it says. It never shows your health data.
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notification: { padding: SPACING.md, paddingLeft: SPACING.lg, borderRadius: RADIUS.button },
  text: { flex: 1 },
});
