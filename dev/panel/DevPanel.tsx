import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText, Chip, ChipRow, ListGroup, Section } from '../../src/components/ui';
import { useInvalidateLog } from '../../src/hooks/useLogQuery';
import { SPACING } from '../../src/theme';
import type { DevServices } from '../createDevServices';
import { SQL_FAULTS } from '../fakes/SqlFaultInjector';
import { AiSection } from './AiSection';
import { CaptureSection } from './CaptureSection';
import { StoreChoice, StoreSwitch } from './controls';
import { HealthSection } from './HealthSection';
import { LockAndReminderSection } from './LockAndReminderSection';
import { LogSection } from './LogSection';

interface DevPanelProps {
  services: DevServices;
  onLogReplaced: () => void;
}

export function DevPanel({ services, onLogReplaced }: DevPanelProps): ReactNode {
  const invalidateLog = useInvalidateLog();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <AppText variant="heading">Dev panel</AppText>
      <LogSection services={services} onLogReplaced={onLogReplaced} />
      <Section title="Device">
        <ListGroup>
          <StoreSwitch label="Online" store={services.networkStatus} testID="dev.online" />
          <StoreSwitch
            label="Storage full"
            store={services.fileStore.isStorageFull}
            testID="dev.storageFull"
          />
        </ListGroup>
        <StoreChoice
          label="Database fault"
          store={services.sqlFaults.fault}
          options={SQL_FAULTS}
          testID="dev.sqlFault"
        />
        <ChipRow>
          <Chip label="Read the log again" onPress={invalidateLog} testID="dev.invalidate" />
          <Chip
            label="Back gesture"
            onPress={services.backGesture.performGesture}
            testID="dev.back"
          />
        </ChipRow>
      </Section>
      <HealthSection services={services} />
      <AiSection services={services} />
      <CaptureSection services={services} />
      <LockAndReminderSection services={services} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md, padding: SPACING.lg } });
