import type { DateRange, LocalDate } from '../dates/localDate';
import type { DetailsOf } from '../entries/entry';
import type { MetricId } from '../metrics/metric';
import type { GradedPair } from '../patterns/pattern';

/** The limit of a transcript or a question, in characters. */
export const MAX_AI_TEXT_LENGTH = 1000;

export interface MetricDescription {
  id: MetricId;
  label: string;
  unit: string;
  /** Models add up long columns badly. These end yesterday, and are null without a value. */
  last7DayMean: number | null;
  last30DayMean: number | null;
  last90DayMean: number | null;
}

export interface MetricTable {
  columns: MetricId[];
  /**
   * A date with its weekday, or a month, then one value per column, separated by commas. An empty
   * value was not recorded. A date without any value has no row.
   */
  rows: string[];
}

export interface LogSummary {
  today: LocalDate;
  /** From the first to the last date that has a value; null for an empty log. */
  range: DateRange | null;
  metrics: MetricDescription[];
  dailyTables: MetricTable[];
  candidatePatterns: GradedPair[];
}

export interface SharedNote {
  date: LocalDate;
  entryType: string;
  text: string;
}

export interface InsightsInput extends LogSummary {
  /** The metric ids of each topic that the user rated down. */
  mutedTopics: string[][];
}

export interface ChatInput extends LogSummary {
  /** Monthly means of the days before `dailyTables`. */
  monthlyTables: MetricTable[];
  /** Daily rows of the older months that the question names. */
  namedMonthTables: MetricTable[];
  notes: SharedNote[];
  earlierMessages: { role: 'user' | 'assistant'; text: string }[];
  question: string;
}

/** Everything that each call sends, apart from its fixed instructions. */
export interface AiInputs {
  parseMeal: { transcript: string };
  analysePhoto: { jpegBase64: string };
  getGutGuidance: Pick<DetailsOf<'meal'>, 'name' | 'mealType' | 'items' | 'triggerTags'>;
  generateInsights: InsightsInput;
  sendChatMessage: ChatInput;
  testConnection: Record<string, never>;
}

export type AiCall = keyof AiInputs;

/** The one object that "See what is sent" renders and the client sends. */
export type AiRequest<Call extends AiCall = AiCall> = {
  [Name in Call]: { call: Name; input: AiInputs[Name] };
}[Call];

/** Copies named fields only, so that the meal's note, time and photo stay on the phone. */
export function buildGutGuidanceRequest(meal: DetailsOf<'meal'>): AiRequest<'getGutGuidance'> {
  const { name, mealType, items, triggerTags } = meal;
  return { call: 'getGutGuidance', input: { name, mealType, items, triggerTags } };
}
