import { z } from 'zod';
import { getMinuteOfDay, type ZonedTime } from '../dates/zonedTime';
import type { DetailsOf, EntryDraft } from '../entries/entry';
import { mealItemSchema, mealSchema, type MealItem, type MealType } from '../entries/entryDetails';
import { TRIGGER_TAGS } from '../entries/entryLabels';
import type { Formatter } from '../format/formatter';
import { isSameMeal, type MealContent } from '../meals/mealContent';
import type { MealDraft, NewPhoto } from '../meals/mealDraft';
import { normalizeLabel } from '../text/labels';
import {
  createCommonValues,
  noteInputSchema,
  type CreateFormSchema,
  type EntryFormContext,
  type EntryFormValues,
} from './entryForm';
import { formatNumberInput, numberInputSchema } from './numberInput';
import { createTagInput, selectTags, tagInputSchema } from './tagInput';
import { createPastTimeSchema } from './timeInput';

export interface MealItemInput {
  name: string;
  portion: string;
  kcal: string;
}

export const BLANK_ITEM: MealItemInput = { name: '', portion: '', kcal: '' };

export function isBlankItem({ name, portion, kcal }: MealItemInput): boolean {
  return `${name}${portion}${kcal}`.trim() === '';
}

// A blank row becomes null and is dropped last, so that an error's index is still its row's.
const itemInputSchema = z
  .object({ name: z.string().trim(), portion: z.string().trim(), kcal: numberInputSchema })
  .transform((item) => (item.name || item.portion || item.kcal !== null ? item : null))
  .pipe(mealItemSchema.nullable());

const detailsInputSchema = z
  .object({
    ...mealSchema.shape,
    name: z.string().trim(),
    items: z.array(itemInputSchema).transform((items) => items.filter((item) => item !== null)),
    triggerTags: tagInputSchema,
  })
  .pipe(mealSchema);

type MealDetailsInput = z.input<typeof detailsInputSchema>;

export interface MealFormValues extends EntryFormValues<MealDetailsInput> {
  source: 'manual' | MealDraft['source'];
  newPhoto: NewPhoto | null;
}

export const createMealFormSchema: CreateFormSchema<
  MealFormValues,
  EntryDraft<DetailsOf<'meal'>> & { photoJpegBase64?: string }
> = (now) =>
  z
    .object({
      start: createPastTimeSchema(now),
      note: noteInputSchema,
      details: detailsInputSchema,
      source: z.custom<MealFormValues['source']>(),
      newPhoto: z.custom<MealFormValues['newPhoto']>(),
    })
    .transform(({ newPhoto, ...draft }) => ({
      ...draft,
      photoJpegBase64: newPhoto?.isKept ? newPhoto.jpegBase64 : undefined,
    }));

/** Each meal type with the hour at which it stops being the default. */
const MEAL_TYPE_END_HOURS: [MealType, number][] = [
  ['snack', 4],
  ['breakfast', 11],
  ['lunch', 15],
  ['snack', 17],
  ['dinner', 22],
];

export function suggestMealType(time: ZonedTime): MealType {
  const minuteOfDay = getMinuteOfDay(time);
  return MEAL_TYPE_END_HOURS.find(([, endHour]) => minuteOfDay < endHour * 60)?.[0] ?? 'snack';
}

export function createItemInput(item: MealItem, formatter: Formatter): MealItemInput {
  return { name: item.name, portion: item.portion, kcal: formatNumberInput(item.kcal, formatter) };
}

export function createMealFormValues(context: EntryFormContext<'meal'>): MealFormValues {
  const { entry, recentEntries, defaultTime, formatter } = context;
  const recentTags = recentEntries.flatMap((meal) => meal.triggerTags);
  return {
    ...createCommonValues(context),
    source: 'manual',
    newPhoto: null,
    details: {
      type: 'meal',
      name: entry?.name ?? '',
      mealType: entry?.mealType ?? suggestMealType(defaultTime),
      items: entry?.items.map((item) => createItemInput(item, formatter)) ?? [],
      triggerTags: createTagInput(TRIGGER_TAGS, recentTags, entry?.triggerTags),
      photoFileName: entry?.photoFileName ?? null,
      guidance: null,
    },
  };
}

/** Adds a draft or an earlier meal to the form's fields, and removes nothing that is there. */
export function mergeMealContent(
  details: MealDetailsInput,
  content: MealContent,
  formatter: Formatter,
): MealDetailsInput {
  return {
    ...details,
    name: details.name.trim() === '' ? content.name : details.name,
    items: [
      ...details.items.filter((item) => !isBlankItem(item)),
      ...content.items.map((item) => createItemInput(item, formatter)),
    ],
    triggerTags: selectTags(details.triggerTags, content.triggerTags),
  };
}

/** Completes the name from an earlier meal, and adds its tags and the items not yet listed. */
export function applyMealSuggestion(
  details: MealDetailsInput,
  meal: MealContent,
  formatter: Formatter,
): MealDetailsInput {
  const listedKeys = details.items.map((item) => normalizeLabel(item.name));
  const items = meal.items.filter((item) => !listedKeys.includes(normalizeLabel(item.name)));
  return mergeMealContent({ ...details, name: '' }, { ...meal, items }, formatter);
}

export function isMealUnchanged(details: MealDetailsInput, meal: DetailsOf<'meal'>): boolean {
  const editedMeal = detailsInputSchema.safeParse(details).data;
  return editedMeal !== undefined && isSameMeal(editedMeal, meal);
}
