import { runAllSteps } from '../../src/domain/import/csvImport';
import { parseCsvImport } from '../../src/domain/import/parseCsvImport';
import { FakeClock } from './FakeClock';

/** Parses a Daylio or drip file in Berlin, by default on 8 April 2026. */
export function parseCsvText(content: string | Buffer, now?: string) {
  const { getNow, getOffsetMinutes } = new FakeClock(now);
  return runAllSteps(parseCsvImport(Buffer.from(content), { now: getNow(), getOffsetMinutes }));
}
