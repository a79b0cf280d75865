import { z } from 'zod';
import { LABEL_LENGTH_MESSAGE, MAX_LABEL_LENGTH } from '../entries/entryDetails';
import { deduplicateLabels, normalizeLabel } from '../text/labels';

/** A set of chips with a text field for the user's own tag. */
export interface TagInput {
  /** The chips on offer. A typed tag that matches one takes its spelling. */
  options: string[];
  selectedTags: string[];
  /** Text that is typed but not yet added. Saving adds it. */
  pendingText: string;
}

const MAX_OWN_TAG_COUNT = 20;

/** Offers the built-in tags, then the user's own from recentTags, which is newest first. */
export function createTagInput(
  builtInTags: readonly string[],
  recentTags: readonly string[],
  selectedTags: readonly string[] = [],
): TagInput {
  const knownTags = deduplicateLabels([...builtInTags, ...recentTags]);
  const options = knownTags.slice(0, builtInTags.length + MAX_OWN_TAG_COUNT);
  return selectTags({ options, selectedTags: [], pendingText: '' }, selectedTags);
}

/** Adds tags to the selection, and to the options if they are new. */
export function selectTags(input: TagInput, tags: readonly string[]): TagInput {
  const options = deduplicateLabels([...input.options, ...tags]);
  const selectedKeys = deduplicateLabels([...input.selectedTags, ...tags]).map(normalizeLabel);
  const selectedTags = selectedKeys.flatMap((key) =>
    options.filter((option) => normalizeLabel(option) === key),
  );
  return { ...input, options, selectedTags };
}

export function toggleTag(input: TagInput, tag: string): TagInput {
  if (!input.selectedTags.includes(tag)) return selectTags(input, [tag]);
  return { ...input, selectedTags: input.selectedTags.filter((other) => other !== tag) };
}

export function getPendingTextError({ pendingText }: TagInput): string | null {
  return pendingText.trim().length > MAX_LABEL_LENGTH ? LABEL_LENGTH_MESSAGE : null;
}

export function commitPendingText(input: TagInput): TagInput {
  return { ...selectTags(input, [input.pendingText]), pendingText: '' };
}

export const tagInputSchema = z
  .custom<TagInput>()
  .refine((input) => getPendingTextError(input) === null, LABEL_LENGTH_MESSAGE)
  .transform((input) => commitPendingText(input).selectedTags);
