import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import withLoopbackCleartext from '../plugins/withLoopbackCleartext';

let platformProjectRoot: string;

const readRules = (sourceSet: string) =>
  readFile(
    join(platformProjectRoot, 'app/src', sourceSet, 'res/xml/network_security_config.xml'),
    'utf8',
  );

beforeAll(async () => {
  platformProjectRoot = await mkdtemp(join(tmpdir(), 'tessera-'));
  const config = withLoopbackCleartext({ name: 'Tessera', slug: 'tessera' });
  await config.mods.android.dangerous({ ...config, modRequest: { platformProjectRoot } });
});
afterAll(() => rm(platformProjectRoot, { recursive: true }));

test('permits plain HTTP on loopback only in a release build', async () => {
  const rules = await readRules('main');
  expect(rules).toContain('<base-config cleartextTrafficPermitted="false" />');
  expect(rules.match(/(?<=>)[^<>]+(?=<\/domain>)/g)).toEqual(['localhost', '127.0.0.1', '::1']);
});

test.each(['debug', 'debugOptimized'])('lets a %s build reach Metro', async (sourceSet) => {
  expect(await readRules(sourceSet)).toContain('<base-config cleartextTrafficPermitted="true" />');
});
