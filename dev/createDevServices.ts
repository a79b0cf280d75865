import { createCoreServices } from '../src/bootstrap/createCoreServices';
import { createExpoSqlExecutor } from '../src/db/createExpoSqlExecutor';
import { createDatabase } from '../src/db/database';
import { createHttpAiClient } from '../src/services/ai/httpAiClient';
import { createExpoCamera } from '../src/services/camera/expoCamera';
import type { Services } from '../src/usecases/services';
import { createFakeAiClient, type FakeAiClient } from './FakeAiClient';
import { AdjustableClock } from './fakes/AdjustableClock';
import { createCommonFakes, type CommonFakes } from './fakes/createCommonFakes';
import { createFakeCamera, type FakeCamera } from './fakes/FakeCamera';
import { FakeSpeechRecognizer } from './fakes/FakeSpeechRecognizer';
import { SqlFaultInjector } from './fakes/SqlFaultInjector';

/** The services with the concrete types of their fakes, which the dev panel controls. */
export interface DevServices extends Omit<Services, keyof CommonFakes>, CommonFakes {
  clock: AdjustableClock;
  sqlFaults: SqlFaultInjector;
  aiClient: FakeAiClient;
  speechRecognizer: FakeSpeechRecognizer;
  camera: FakeCamera;
}

export function createDevServices(): DevServices {
  // A separate file, so that demo data never mixes with a real log on the same phone.
  const sqlFaults = new SqlFaultInjector(createExpoSqlExecutor('tessera-dev.db'));
  const clock = new AdjustableClock();
  return {
    ...createCoreServices(),
    ...createCommonFakes(clock),
    sqlFaults,
    database: createDatabase(sqlFaults.executeSql),
    clock,
    aiClient: createFakeAiClient({ delayMs: 900, realClient: createHttpAiClient() }),
    speechRecognizer: new FakeSpeechRecognizer(350),
    // A browser capture is not a file, so there is nothing to delete.
    camera: createFakeCamera(createExpoCamera(() => undefined)),
  };
}
