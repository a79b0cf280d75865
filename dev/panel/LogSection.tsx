import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AppText, Chip, ChipRow, FieldError, Section } from '../../src/components/ui';
import { deleteAllData } from '../../src/usecases/data/deleteAllData';
import type { DevServices } from '../createDevServices';
import { parseDailyCsv, type PersonLog } from '../demo/parseDailyCsv';
import {
  loadPerson,
  loadScenario,
  SCENARIO_DAY_COUNTS,
  shiftClock,
  type Scenario,
} from '../scenarios';

const SCENARIOS = Object.keys(SCENARIO_DAY_COUNTS) as Scenario[];

interface LogSectionProps {
  services: DevServices;
  /** Called after the stored log was replaced. */
  onLogReplaced: () => void;
}

export function LogSection({ services, onLogReplaced }: LogSectionProps): ReactNode {
  const queryClient = useQueryClient();
  const [personLogs, setPersonLogs] = useState<PersonLog[]>([]);
  const [status, setStatus] = useState('Each choice replaces the whole log.');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const showError = (error: Error): void => setErrorMessage(error.message);

  const replaceLog = async (name: string, loadLog: () => Promise<void>): Promise<void> => {
    setErrorMessage(null);
    setStatus(`Loading ${name}…`);
    await shiftClock(services, 0);
    await loadLog();
    queryClient.clear();
    onLogReplaced();
    setStatus(`Loaded ${name}.`);
  };

  const openCsvFile = async (): Promise<void> => {
    setErrorMessage(null);
    const file = await services.filePicker.pickFile();
    if (file) setPersonLogs(parseDailyCsv(await (await fetch(file.uri)).text()));
  };

  const renderChoice = (name: string, loadLog: () => Promise<void>): ReactNode => (
    <Chip
      key={name}
      label={name}
      onPress={() => void replaceLog(name, loadLog).catch(showError)}
      testID={`dev.log.${name}`}
    />
  );

  return (
    <Section title="Log">
      <ChipRow>
        {renderChoice('first run', () => deleteAllData(services))}
        {SCENARIOS.map((scenario) =>
          renderChoice(scenario, () => loadScenario(services, scenario)),
        )}
        <Chip
          label="Load a daily CSV"
          icon="document-outline"
          onPress={() => void openCsvFile().catch(showError)}
          testID="dev.log.openCsv"
        />
        {personLogs.map((log) => renderChoice(log.personId, () => loadPerson(services, log)))}
      </ChipRow>
      <AppText variant="caption" color="textMuted" testID="dev.log.status">
        {status}
      </AppText>
      <FieldError message={errorMessage} />
    </Section>
  );
}
