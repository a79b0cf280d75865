import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AiCall, AiRequest } from '../../domain/ai/aiRequest';
import { useAiBlocker } from '../../hooks/ai/useAiAccess';
import type { AiAction } from '../../hooks/ai/useAiAction';
import { SPACING } from '../../theme';
import { Button, Row, Skeleton } from '../ui';
import { AiFailureBanner } from './AiFailureBanner';
import { AiSendingNotice } from './AiSendingNotice';
import { SentData } from './SentData';

const SUBJECTS: Record<AiCall, string> = {
  parseMeal: 'this text',
  analysePhoto: 'this photo',
  getGutGuidance: 'this meal',
  generateInsights: 'a summary',
  sendChatMessage: 'a summary',
  testConnection: 'a test',
};

interface AiActionPanelProps<Call extends AiCall> {
  action: AiAction;
  /** Null disables the button, for example while the request is loading. */
  request: AiRequest<Call> | null;
  label: string;
  /** Receives the object that "See what is sent" shows. */
  onSend: (request: AiRequest<Call>) => void;
  /** Disables the button. "Needs internet." and AI being off take precedence. */
  disabledReason?: string | null;
  variant?: 'primary' | 'secondary';
  hasSettingsLink?: boolean;
  testID: string;
}

/** An AI button with its last failure, Cancel, disabled reason and sending notice. */
export function AiActionPanel<Call extends AiCall>(props: AiActionPanelProps<Call>): ReactNode {
  const { action, request, label, onSend, disabledReason, variant, hasSettingsLink, testID } =
    props;
  const { failure, isRunning, cancel } = action;
  const isBlocked = useAiBlocker() !== null || Boolean(disabledReason) || request === null;
  return (
    <View style={styles.panel}>
      {failure && <AiFailureBanner failure={failure} hasSettingsLink={hasSettingsLink} />}
      <View>
        <Row>
          <Button
            label={isRunning ? 'Working…' : label}
            icon="sparkles"
            variant={variant}
            isDisabled={isBlocked && !isRunning}
            isLoading={isRunning}
            onPress={() => request && onSend(request)}
            style={styles.button}
            testID={testID}
          />
          {isRunning && (
            <Button variant="text" label="Cancel" onPress={cancel} testID="ai.cancel" />
          )}
        </Row>
        <AiSendingNotice
          subject={request ? SUBJECTS[request.call] : 'data'}
          isRunning={isRunning}
          disabledReason={disabledReason}
        >
          {request ? <SentData request={request as AiRequest} /> : <Skeleton heights={[120]} />}
        </AiSendingNotice>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ panel: { gap: SPACING.md }, button: { flex: 1 } });
