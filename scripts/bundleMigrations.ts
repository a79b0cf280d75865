// Drizzle's migrator reads SQL files from disk, which a phone app cannot do. This script copies
// their statements into one JSON module that Metro bundles.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(migrations, null, 2)}\n`);
