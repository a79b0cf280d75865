// Exports the Android bundle and checks what it contains and how large it is.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BYTECODE_BYTES = 8_000_000;
const TOOLING_MODULE_PATTERN = /^\/(dev|test|bench|scripts)\/|^\/(src|app)\/.*\.test\./;
const EXPECTED_FONTS = [
  'Ionicons',
  'SpaceGrotesk_500Medium',
  'SpaceGrotesk_700Bold',
  // Never loaded: every expo-router navigator imports it through the native tabs module.
  'MaterialSymbols_400Regular',
];

function readJson<Content>(path: string): Content {
  return JSON.parse(readFileSync(path, 'utf8'));
}

const exportArguments = ['--platform', 'android', '--source-maps', '--dump-assetmap'];
execFileSync('npx', ['expo', 'export', ...exportArguments, '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1' },
});

const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js/android');
const bundleName = readdirSync(bundleDirectory).find((name) => name.endsWith('.hbc'));
if (!bundleName) throw new Error(`no .hbc file in ${bundleDirectory}`);
const bundlePath = join(bundleDirectory, bundleName);

const byteCount = statSync(bundlePath).size;
const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
const assets = readJson<Record<string, { name: string; type: string }>>(
  join(OUTPUT_DIRECTORY, 'assetmap.json'),
);
const fontNames = Object.values(assets)
  .filter((asset) => asset.type === 'ttf')
  .map((asset) => asset.name);

const problems = [
  ...sources.filter((path) => TOOLING_MODULE_PATTERN.test(path)).map((path) => `contains ${path}`),
  ...fontNames
    .filter((name) => !EXPECTED_FONTS.includes(name))
    .map((name) => `contains font ${name}`),
];
// Without this, a change in the source map's path format would disable the check above.
if (!sources.includes('/app/_layout.tsx')) problems.push('does not list /app/_layout.tsx');
if (byteCount > MAX_BYTECODE_BYTES) problems.push(`exceeds ${MAX_BYTECODE_BYTES} bytes`);

console.log(`Android bundle: ${byteCount} bytes, ${sources.length} modules`);
for (const problem of problems) console.error(`Android bundle ${problem}`);
process.exitCode = problems.length > 0 ? 1 : 0;
