import { useRouter } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAiAccess, useAiBlocker } from '../../hooks/ai/useAiAccess';
import { Dialog } from '../ui';
import { AiNotice } from './AiNotice';

interface AiSendingNoticeProps {
  /** Completes "Sends … to": "this photo". */
  subject: string;
  isRunning: boolean;
  /** Shown in place of the notice, unless the phone is offline, AI is off or a request is running. */
  disabledReason?: string | null;
  /** The content of "See what is sent". It mounts only while the dialog is open. */
  children: ReactNode;
}

export function AiSendingNotice(props: AiSendingNoticeProps): ReactNode {
  const { subject, isRunning, disabledReason, children } = props;
  const router = useRouter();
  const { host } = useAiAccess();
  const blocker = useAiBlocker();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  if (blocker?.code === 'offline') {
    return <AiNotice icon="cloud-offline-outline" text={blocker.message} />;
  }
  if (blocker) {
    const onPress = (): void => router.push('/settings/ai');
    return (
      <AiNotice text={blocker.message} link={{ label: 'Turn on', onPress, testID: 'ai.turnOn' }} />
    );
  }
  if (disabledReason && !isRunning) return <AiNotice text={disabledReason} />;
  return (
    <>
      <AiNotice
        text={isRunning ? `Sending to AI at ${host}…` : `Sends ${subject} to AI at ${host}.`}
        link={{
          label: 'See what is sent',
          onPress: () => setIsDialogVisible(true),
          testID: 'ai.seeWhatIsSent',
        }}
      />
      <Dialog
        title="What is sent"
        message={`This goes to ${host}, and only when you tap. That provider decides how long to keep it.`}
        dismissLabel="Close"
        isVisible={isDialogVisible}
        onDismiss={() => setIsDialogVisible(false)}
      >
        {children}
      </Dialog>
    </>
  );
}
