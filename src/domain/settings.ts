import { z } from 'zod';
import { instantSchema } from './dates/zonedTime';
import { DIMENSIONS } from './dimensions';
import { unitsSchema } from './units/units';

/** Every field has a default, so settings stored before a field existed still parse. */
export const settingsSchema = z.object({
  onboarded: z.boolean().default(false),
  appearance: z.enum(['system', 'dark', 'light']).default('system'),
  /** Null follows the device locale. */
  units: unitsSchema.nullable().default(null),
  cycleEnabled: z.boolean().default(false),
  hiddenTiles: z.array(z.enum(DIMENSIONS)).default([]),

  aiConsent: z.boolean().default(false),
  /** The host that the user consented to; consent does not apply to any other host. */
  aiConsentHost: z.string().nullable().default(null),
  /** Null uses the build configuration, if it names a provider. */
  aiProvider: z.object({ baseUrl: z.string(), model: z.string() }).nullable().default(null),

  grantedTypes: z.array(z.string()).default([]),
  /** The last fully successful Health Connect sync. */
  lastSyncAt: instantSchema.nullable().default(null),
  isHealthAccessDenied: z.boolean().default(false),
  isHealthBannerDismissed: z.boolean().default(false),

  isAppLockEnabled: z.boolean().default(false),
  /** Null turns the daily reminder off. */
  reminderMinuteOfDay: z.int().min(0).max(1439).nullable().default(null),
  lastExportAt: instantSchema.nullable().default(null),
  /** True from the start of "Delete all data" to its end, so that a launch can finish it. */
  isDeletionPending: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
