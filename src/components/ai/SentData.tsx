import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { AiRequest } from '../../domain/ai/aiRequest';
import { describeAiRequest } from '../../domain/ai/describeAiRequest';
import { buildPromptMessages, countRequestBytes } from '../../domain/ai/prompts';
import { RADIUS, SPACING, useStyles, type Colors } from '../../theme';
import { AppText, Button, ListGroup, ListRow, Section } from '../ui';

/** Renders a request as a summary and, on demand, as the messages that the client sends. */
export function SentData({ request }: { request: AiRequest }): ReactNode {
  const styles = useStyles(createStyles);
  const [isExactTextShown, setIsExactTextShown] = useState(false);
  const [systemMessage, userMessage] = buildPromptMessages(request);
  const userParts =
    typeof userMessage.content === 'string'
      ? [{ type: 'text' as const, text: userMessage.content }]
      : userMessage.content;
  const photoUri = userParts.find((part) => part.type === 'image_url')?.image_url.url;
  const exactTexts = [
    { title: 'Your data', text: userParts.find((part) => part.type === 'text')?.text },
    { title: 'Instructions to the model', text: systemMessage.content },
  ];
  const kilobyteCount = Math.ceil(countRequestBytes(request) / 1000);

  return (
    <View style={styles.container} testID="ai.sentData">
      {photoUri && (
        <Image
          source={{ uri: photoUri }}
          alt="The photo that is sent"
          resizeMode="contain"
          style={styles.photo}
        />
      )}
      <ListGroup fill="surfaceRaised">
        {describeAiRequest(request).map(({ title, detail }) => (
          <ListRow key={title} title={title} subtitle={detail} />
        ))}
      </ListGroup>
      <Button
        variant="text"
        label={
          isExactTextShown ? 'Hide the exact text' : `Show the exact text (${kilobyteCount} kB)`
        }
        onPress={() => setIsExactTextShown(!isExactTextShown)}
        testID="ai.sentData.toggle"
      />
      {isExactTextShown &&
        exactTexts.map(({ title, text }) => (
          <Section key={title} title={title}>
            <AppText variant="caption" style={styles.exactText} testID="ai.sentData.text">
              {text}
            </AppText>
          </Section>
        ))}
    </View>
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    container: { gap: SPACING.sm },
    photo: { height: 180, borderRadius: RADIUS.input, backgroundColor: colors.surfaceRaised },
    exactText: {
      padding: SPACING.md,
      borderRadius: RADIUS.input,
      backgroundColor: colors.surfaceRaised,
      fontFamily: 'monospace',
    },
  });
