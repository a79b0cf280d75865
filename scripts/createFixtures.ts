// Writes the database, settings and backup fixtures of the current versions: npm run fixtures
// Run it after adding a version. The fixtures of released versions must never change.
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import migrations from '../src/db/migrations/bundle.json';
import { BACKUP_VERSION } from '../src/domain/backup/backupFormat';
import { exportBytes } from '../test/helpers/backups';
import { createTestServices } from '../test/helpers/createTestServices';
import { storeSampleLog } from '../test/helpers/storeSampleLog';

const OUTPUT_DIRECTORY = 'test/fixtures/versions';

async function createFixtures(): Promise<void> {
  const services = await createTestServices({
    settings: { appearance: 'dark', cycleEnabled: true, hiddenTiles: ['gut'] },
  });
  await storeSampleLog(services);
  const [storedSettings = ''] = services.keyValueStorage.values.values();
  const contentsByFileName = {
    [`backup-${BACKUP_VERSION}.json`]: await exportBytes(services, 'backup'),
    [`settings-${migrations.length}.json`]: storedSettings,
    [`database-${migrations.length}.db`]: services.sqlConnection.export(),
  };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of Object.entries(contentsByFileName)) {
    writeFileSync(join(OUTPUT_DIRECTORY, fileName), content);
    console.log(join(OUTPUT_DIRECTORY, fileName));
  }
}

void createFixtures();
