/** Returns the key under which two spellings of a tag or name are equal. */
export function normalizeLabel(label: string): string {
  return label.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Trims labels, and drops empty ones and later spellings of an earlier one. */
export function deduplicateLabels(labels: readonly string[]): string[] {
  const labelsByKey = new Map<string, string>();
  for (const label of labels) {
    const key = normalizeLabel(label);
    if (key && !labelsByKey.has(key)) labelsByKey.set(key, label.trim());
  }
  return [...labelsByKey.values()];
}

export function capitalizeLabel(label: string): string {
  return label.charAt(0).toUpperCase() + label.slice(1);
}

/** Joins the non-empty parts of a one-line summary. */
export function joinSummaryParts(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
