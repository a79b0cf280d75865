import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function readFixture(relativePath: string): Buffer {
  return readFileSync(join(__dirname, '../fixtures', relativePath));
}
