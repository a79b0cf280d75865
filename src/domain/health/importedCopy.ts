import type { Instant } from '../dates/zonedTime';
import type { Entry } from '../entries/entry';
import type { VitalSample } from '../vitals/vitalSample';

/** Tessera's copy of a hub record. */
export type ImportedCopy = Entry | VitalSample;

/** What the user can set on an imported entry. No value of the hub ever replaces it. */
export interface Annotation {
  isHidden: boolean;
  quality: number | null;
}

export function getCopyId(recordId: string): string {
  return `hub:${recordId}`;
}

/** A period is one hub record and two entries; its end entry is tracked under this id. */
export function getPeriodEndId(recordId: string): string {
  return `${recordId}:end`;
}

export function isEntry(copy: ImportedCopy): copy is Entry {
  return 'type' in copy;
}

export function getCopyStartAt(copy: ImportedCopy): Instant {
  return isEntry(copy) ? copy.startAt : copy.at;
}

function listImportedValues(entry: Entry): unknown[] {
  switch (entry.type) {
    case 'sleep':
      return entry.stages.flatMap(({ stage, startAt, endAt }) => [stage, startAt, endAt]);
    case 'activity':
      return [entry.kind, entry.minutes];
    case 'cycle':
      return [entry.kind];
    case 'weight':
      return [entry.valueKg];
    default:
      return [];
  }
}

/** Two copies have the same fingerprint if their type, origin, times and values are equal. */
export function getFingerprint(copy: ImportedCopy): string {
  const fields = isEntry(copy)
    ? [copy.type, copy.startAt, copy.endAt, ...listImportedValues(copy)]
    : [copy.metric, copy.at, copy.value];
  return [copy.dataOrigin, ...fields].join('|');
}

export function getAnnotation(entry: Entry): Annotation {
  return { isHidden: entry.isHidden, quality: entry.type === 'sleep' ? entry.quality : null };
}

export function hasAnnotation(entry: Entry): boolean {
  const { isHidden, quality } = getAnnotation(entry);
  return isHidden || quality !== null;
}

/** Adds the annotation to the entry. What the user set on the entry itself takes precedence. */
export function inheritAnnotation(entry: Entry, annotation: Annotation): Entry {
  const isHidden = entry.isHidden || annotation.isHidden;
  return entry.type === 'sleep'
    ? { ...entry, isHidden, quality: entry.quality ?? annotation.quality }
    : { ...entry, isHidden };
}
