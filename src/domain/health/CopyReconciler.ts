import type { LocalDate } from '../dates/localDate';
import type { Entry } from '../entries/entry';
import {
  getAnnotation,
  getCopyId,
  getFingerprint,
  hasAnnotation,
  inheritAnnotation,
  isEntry,
  type ImportedCopy,
} from './importedCopy';

/** States that a record of this phone's hub is represented by a copy. */
export interface RecordLink {
  recordId: string;
  copyId: string;
  localDate: LocalDate;
}

export interface ReconcileResult {
  changedCopies: ImportedCopy[];
  removedCopyIds: string[];
  /** The removed entries whose annotation no copy has inherited. */
  orphanedEntries: Entry[];
  changedLinks: RecordLink[];
  unlinkedRecordIds: string[];
}

/**
 * Applies one page of hub changes, in memory, to the stored copies and links that it can affect.
 * Records with the same fingerprint share one copy, which is removed with the last of them.
 */
export class CopyReconciler {
  private readonly copiesById = new Map<string, ImportedCopy>();
  private readonly copiesByFingerprint = new Map<string, ImportedCopy>();
  private readonly linksByRecordId: Map<string, RecordLink>;

  /** Deletions and links apply only to copies dated oldestRecentDate or later. */
  constructor(
    private readonly storedCopies: readonly ImportedCopy[],
    private readonly storedLinks: readonly RecordLink[],
    private readonly oldestRecentDate: LocalDate,
  ) {
    storedCopies.forEach((copy) => this.addCopy(copy));
    this.linksByRecordId = new Map(storedLinks.map((link) => [link.recordId, link]));
  }

  upsertRecord(recordId: string, incomingCopy: ImportedCopy): void {
    const currentCopy = this.findCopy(recordId);
    const fingerprint = getFingerprint(incomingCopy);
    if (currentCopy && getFingerprint(currentCopy) === fingerprint) {
      this.linkRecord(recordId, currentCopy);
      return;
    }
    if (currentCopy) this.releaseCopy(recordId, currentCopy);
    const copy =
      this.copiesByFingerprint.get(fingerprint) ?? replaceCopy(currentCopy, incomingCopy);
    this.addCopy(copy);
    this.linkRecord(recordId, copy);
  }

  deleteRecord(recordId: string): void {
    const copy = this.findCopy(recordId);
    if (copy && copy.localDate >= this.oldestRecentDate) this.releaseCopy(recordId, copy);
  }

  getResult(): ReconcileResult {
    const [storedCopies, storedLinks] = [new Set(this.storedCopies), new Set(this.storedLinks)];
    const removedCopies = this.storedCopies.filter(({ id }) => !this.copiesById.has(id));
    return {
      changedCopies: [...this.copiesById.values()].filter((copy) => !storedCopies.has(copy)),
      removedCopyIds: removedCopies.map(({ id }) => id),
      orphanedEntries: removedCopies
        .filter(isEntry)
        .filter(hasAnnotation)
        .filter((entry) => !this.copiesByFingerprint.has(getFingerprint(entry))),
      changedLinks: [...this.linksByRecordId.values()].filter((link) => !storedLinks.has(link)),
      unlinkedRecordIds: this.storedLinks
        .map(({ recordId }) => recordId)
        .filter((recordId) => !this.linksByRecordId.has(recordId)),
    };
  }

  private findCopy(recordId: string): ImportedCopy | undefined {
    return this.copiesById.get(this.linksByRecordId.get(recordId)?.copyId ?? getCopyId(recordId));
  }

  private addCopy(copy: ImportedCopy): void {
    this.copiesById.set(copy.id, copy);
    this.copiesByFingerprint.set(getFingerprint(copy), copy);
  }

  private linkRecord(recordId: string, { id: copyId, localDate }: ImportedCopy): void {
    if (localDate < this.oldestRecentDate) return;
    if (this.linksByRecordId.get(recordId)?.copyId === copyId) return;
    this.linksByRecordId.set(recordId, { recordId, copyId, localDate });
  }

  /** Unlinks the record. If duplicates remain, the copy takes the id of one; otherwise it goes. */
  private releaseCopy(recordId: string, copy: ImportedCopy): void {
    this.linksByRecordId.delete(recordId);
    this.copiesById.delete(copy.id);
    this.copiesByFingerprint.delete(getFingerprint(copy));
    const duplicateIds = [...this.linksByRecordId.values()]
      .filter(({ copyId }) => copyId === copy.id)
      .map((link) => link.recordId);
    const [externalId] = duplicateIds;
    if (externalId === undefined) return;
    const sharedCopy = { ...copy, id: getCopyId(externalId), externalId };
    this.addCopy(sharedCopy);
    duplicateIds.forEach((duplicateId) => this.linkRecord(duplicateId, sharedCopy));
  }
}

function replaceCopy(currentCopy: ImportedCopy | undefined, newCopy: ImportedCopy): ImportedCopy {
  if (!currentCopy || !isEntry(currentCopy) || !isEntry(newCopy)) return newCopy;
  const { createdAt } = currentCopy;
  return inheritAnnotation({ ...newCopy, createdAt }, getAnnotation(currentCopy));
}
