import { readdirSync } from 'node:fs';
import { sep } from 'node:path';
import { ENTRY_TYPES } from '../../src/domain/dimensions';

/** URLs for the routes that need params. The ids are entries of the demo log on 7 April 2026. */
const URLS_BY_PATH: Record<string, string[]> = {
  '/+not-found': ['/no-such-page'],
  '/entry/[id]': ['/entry/demo:2026-04-07:0', '/entry/demo:2026-04-07:1', '/entry/unknown-id'],
  '/entry/new': ENTRY_TYPES.map((type) => `/entry/new?type=${type}`),
  '/metric/[dimension]': ENTRY_TYPES.filter((type) => type !== 'cycle').map(
    (type) => `/metric/${type}?date=2026-04-07`,
  ),
  '/pattern': ['/pattern?predictor=caffeineMg&outcome=sleepMinutes'],
  '/trends': ['/trends', '/trends?metric=sleepMinutes&secondMetric=caffeineMg'],
};

function convertToPath(fileName: string): string {
  const segments = fileName.replace(/\.tsx$/, '').split(sep);
  return `/${segments.filter((segment) => !['(tabs)', 'index'].includes(segment)).join('/')}`;
}

/** Read from the app directory, so that a new route is covered without a change here. */
const ALL_URLS = readdirSync('app', { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
  .map(convertToPath)
  .flatMap((path) => URLS_BY_PATH[path] ?? [path])
  .sort();

export const FIRST_RUN_URLS = ALL_URLS.filter((url) => url.startsWith('/onboarding'));
export const ONBOARDED_URLS = ALL_URLS.filter((url) => !FIRST_RUN_URLS.includes(url));
