import type { EntryType } from '../../src/domain/dimensions';
import type { EntryFormContext } from '../../src/domain/forms/entryForm';
import { FakeClock } from './FakeClock';
import { TEST_FORMATTER } from './testLocale';

/** Returns the context of a form that is opened at the clock's time. */
export function createFormContext<Type extends EntryType>(
  fields: Partial<EntryFormContext<Type>> = {},
  clock = new FakeClock(),
): EntryFormContext<Type> {
  return {
    entry: null,
    recentEntries: [],
    defaultTime: clock.getNow(),
    now: clock.getNow().instant,
    getOffsetMinutes: clock.getOffsetMinutes,
    formatter: TEST_FORMATTER,
    ...fields,
  };
}
