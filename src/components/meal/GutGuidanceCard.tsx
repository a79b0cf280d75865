import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { buildGutGuidanceRequest } from '../../domain/ai/aiRequest';
import type { EntryOf } from '../../domain/entries/entry';
import { listGutHints } from '../../domain/meals/gutHints';
import { NOT_MEDICAL_NOTE } from '../../domain/notices';
import { useAiAccess } from '../../hooks/ai/useAiAccess';
import { useAiAction } from '../../hooks/ai/useAiAction';
import { useInvalidateLog } from '../../hooks/useLogQuery';
import { requestGutGuidance } from '../../usecases/requestGutGuidance';
import { AiActionPanel } from '../ai/AiActionPanel';
import { AppText, Badge, Card, DimensionIcon, Row } from '../ui';

/** Shows a saved meal's AI guidance, or else local hints and, with AI on, a way to ask for it. */
export function GutGuidanceCard({ meal }: { meal: EntryOf<'meal'> }): ReactNode {
  const services = useServices();
  const action = useAiAction();
  const invalidateLog = useInvalidateLog();
  const isAiOn = useAiAccess().status === 'on';

  const askForGuidance = async (): Promise<void> => {
    await action.run((sendRequest) => requestGutGuidance(services, sendRequest, meal));
    invalidateLog();
  };

  return (
    <Card testID="meal.guidance">
      <Row gap="md">
        <DimensionIcon dimension="gut" />
        <AppText variant="heading" role="heading" style={styles.title}>
          Gut guidance
        </AppText>
        {meal.guidance !== null && <Badge label="AI" />}
      </Row>
      {meal.guidance !== null ? (
        <AppText aria-live="polite">{meal.guidance}</AppText>
      ) : (
        listGutHints(meal).map(({ title, text }) => (
          <View key={title} style={styles.hint}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText color="textMuted">{text}</AppText>
          </View>
        ))
      )}
      {meal.guidance === null && isAiOn && (
        <AiActionPanel
          action={action}
          request={buildGutGuidanceRequest(meal)}
          label="Get AI guidance"
          variant="secondary"
          onSend={() => void askForGuidance()}
          testID="meal.getGuidance"
        />
      )}
      <AppText variant="caption" color="textMuted">
        {NOT_MEDICAL_NOTE}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 }, hint: { gap: 2 } });
