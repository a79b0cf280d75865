import { z } from 'zod';
import { instantSchema } from '../dates/zonedTime';
import {
  convertToCaffeineMg,
  MAX_CAFFEINE_MG,
  SUBSTANCE_KINDS,
  SUBSTANCE_UNITS,
  UNITS_BY_SUBSTANCE_KIND,
} from './substances';

// One schema per entry type. Forms, importers and restore all validate with these, and the
// messages are shown to the user beside the field that `path` names.

export const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export const ACTIVITY_INTENSITIES = ['low', 'moderate', 'high'] as const;
export const CYCLE_EVENT_KINDS = ['periodStart', 'periodEnd', 'spotting', 'symptom'] as const;
/** `asleep` is sleep of an unknown stage; `awake` includes time out of bed. */
export const SLEEP_STAGES = ['deep', 'light', 'rem', 'asleep', 'awake'] as const;

export const MAX_LABEL_LENGTH = 200;
export const LABEL_LENGTH_MESSAGE = `Use at most ${MAX_LABEL_LENGTH} characters.`;
const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 400;

const textSchema = z.string().max(MAX_LABEL_LENGTH, LABEL_LENGTH_MESSAGE);
const tagsSchema = z.array(textSchema);
const scoreSchema = z.int().min(1).max(5);
const severitySchema = z.int().min(0).max(3);

const KCAL_MESSAGE = 'Calories must be between 0 and 10,000.';

export const mealItemSchema = z.object({
  name: textSchema.min(1, 'Name this item.'),
  portion: textSchema,
  kcal: z.number().min(0, KCAL_MESSAGE).max(10_000, KCAL_MESSAGE).nullable(),
});

export const mealSchema = z
  .object({
    type: z.literal('meal'),
    /** Empty if the meal has items only. */
    name: textSchema,
    mealType: z.enum(MEAL_TYPES),
    items: z.array(mealItemSchema),
    triggerTags: tagsSchema,
    photoFileName: z
      .string()
      .regex(/^[\w-]+\.jpg$/)
      .nullable(),
    guidance: z.string().nullable(),
  })
  .refine((meal) => meal.name.trim() !== '' || meal.items.length > 0, {
    path: ['name'],
    error: 'Add a name or at least one item.',
  });

export const moodSchema = z.object({
  type: z.literal('mood'),
  mood: z.int('Choose how you feel.').min(1).max(5),
  energy: scoreSchema.nullable(),
  stress: scoreSchema.nullable(),
  factors: tagsSchema,
});

const sleepStageIntervalSchema = z.object({
  stage: z.enum(SLEEP_STAGES),
  startAt: instantSchema,
  endAt: instantSchema,
});

const SLEEP_DURATION_MESSAGE = 'Sleep must be between 0 and 24 hours.';

export const sleepSchema = z.object({
  type: z.literal('sleep'),
  durationMin: z.int().min(0, SLEEP_DURATION_MESSAGE).max(1440, SLEEP_DURATION_MESSAGE),
  /** Empty if the source recorded no stages. */
  stages: z.array(sleepStageIntervalSchema),
  /** Always the user's own rating, also on an imported night: a sync never writes it. */
  quality: scoreSchema.nullable(),
});

const ACTIVITY_DURATION_MESSAGE = 'Enter whole minutes from 1 to 1,440.';

export const activitySchema = z.object({
  type: z.literal('activity'),
  kind: z.string('Choose an activity.').min(1, 'Choose an activity.').pipe(textSchema),
  minutes: z
    .int(ACTIVITY_DURATION_MESSAGE)
    .min(1, ACTIVITY_DURATION_MESSAGE)
    .max(1440, ACTIVITY_DURATION_MESSAGE),
  intensity: z.enum(ACTIVITY_INTENSITIES).nullable(),
  steps: z.int().min(0).nullable(),
});

export const gutSchema = z
  .object({
    type: z.literal('gut'),
    bristol: z.int().min(1).max(7).nullable(),
    bloating: severitySchema.nullable(),
    pain: severitySchema.nullable(),
  })
  .refine((gut) => gut.bristol !== null || gut.bloating !== null || gut.pain !== null, {
    path: ['bristol'],
    error: 'Choose a type, bloating or pain.',
  });

export const substanceSchema = z
  .object({
    type: z.literal('substance'),
    kind: z.enum(SUBSTANCE_KINDS),
    /** A preset such as "Coffee", the name of an `other` substance, or empty. */
    name: textSchema,
    amount: z.number('Enter an amount.').min(0, 'The amount cannot be negative.'),
    unit: z.enum(SUBSTANCE_UNITS),
  })
  .refine(({ kind, unit }) => UNITS_BY_SUBSTANCE_KIND[kind].includes(unit), {
    path: ['unit'],
    error: 'Choose a unit that fits this substance.',
  })
  .refine(({ kind, name }) => kind !== 'other' || name.trim() !== '', {
    path: ['name'],
    error: 'Name this substance.',
  })
  .refine((dose) => dose.kind !== 'caffeine' || convertToCaffeineMg(dose) <= MAX_CAFFEINE_MG, {
    path: ['amount'],
    error: 'Caffeine must be between 0 and 2,000 mg (about 21 cups).',
  });

export const cycleEventSchema = z.object({
  type: z.literal('cycle'),
  kind: z.enum(CYCLE_EVENT_KINDS),
  /** 0 none, 1 spotting, 2 light, 3 medium, 4 heavy. */
  flow: z.int().min(0).max(4).nullable(),
  symptoms: tagsSchema,
});

const WEIGHT_MESSAGE = 'Weight must be between 20 and 400 kg (44.1 and 881.8 lb).';

export const weightSchema = z.object({
  type: z.literal('weight'),
  valueKg: z
    .number('Enter your weight.')
    .min(MIN_WEIGHT_KG, WEIGHT_MESSAGE)
    .max(MAX_WEIGHT_KG, WEIGHT_MESSAGE),
});

export const entryDetailsSchema = z.discriminatedUnion('type', [
  mealSchema,
  moodSchema,
  sleepSchema,
  activitySchema,
  gutSchema,
  substanceSchema,
  cycleEventSchema,
  weightSchema,
]);

/** The type-specific fields of an entry. */
export type EntryDetails = z.infer<typeof entryDetailsSchema>;
export type MealItem = z.infer<typeof mealItemSchema>;
export type MealType = (typeof MEAL_TYPES)[number];
export type SleepStage = (typeof SLEEP_STAGES)[number];
export type SleepStageInterval = z.infer<typeof sleepStageIntervalSchema>;
export type CycleEventKind = (typeof CYCLE_EVENT_KINDS)[number];
