import { z } from 'zod';
import { localDateSchema } from '../dates/localDate';
import { ENTRY_TYPES } from '../dimensions';
import { CYCLE_EVENT_KINDS } from '../entries/entryDetails';

/** The params of the form routes. A link can hold anything, so an invalid one counts as absent. */
export const formParamsSchema = z.object({
  id: z.string().optional().catch(undefined),
  type: z.enum(ENTRY_TYPES).optional().catch(undefined),
  date: localDateSchema.optional().catch(undefined),
  kind: z.enum(CYCLE_EVENT_KINDS).optional().catch(undefined),
});
