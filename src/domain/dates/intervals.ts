import { millisecondsInMinute } from 'date-fns/constants';

/** A span of elapsed time in epoch milliseconds. */
export interface Interval {
  startMs: number;
  endMs: number;
}

/** Returns the items in order of start, split wherever a gap reaches separatingGapMs. */
export function groupIntervals<Item extends Interval>(
  items: readonly Item[],
  separatingGapMs: number,
): Item[][] {
  const groups: Item[][] = [];
  let groupEndMs = -Infinity;
  for (const item of [...items].sort((first, second) => first.startMs - second.startMs)) {
    if (item.startMs - groupEndMs >= separatingGapMs) groups.push([]);
    groups[groups.length - 1]?.push(item);
    groupEndMs = Math.max(groupEndMs, item.endMs);
  }
  return groups;
}

/** Returns the parts of interval that none of coveringIntervals overlaps, in order. */
export function subtractIntervals(
  interval: Interval,
  coveringIntervals: readonly Interval[],
): Interval[] {
  let parts = [{ startMs: interval.startMs, endMs: interval.endMs }];
  for (const covering of coveringIntervals) {
    parts = parts
      .flatMap((part) => [
        { startMs: part.startMs, endMs: Math.min(part.endMs, covering.startMs) },
        { startMs: Math.max(part.startMs, covering.endMs), endMs: part.endMs },
      ])
      .filter((part) => part.startMs < part.endMs);
  }
  return parts;
}

/** Returns the length of the union of intervals, unrounded: an overlap counts once. */
export function measureUnionMinutes(intervals: readonly Interval[]): number {
  let totalMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of [...intervals].sort((a, b) => a.startMs - b.startMs)) {
    totalMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return totalMs / millisecondsInMinute;
}
