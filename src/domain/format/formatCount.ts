import pluralize from 'pluralize';
import type { Formatter } from './formatter';

/** "1 entry" or "1,284 entries". */
export function formatCount(count: number, singularNoun: string, formatter: Formatter): string {
  return `${formatter.formatNumber(count)} ${pluralize(singularNoun, count)}`;
}
