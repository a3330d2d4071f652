interface Identified {
  id: string;
}

/** Orders by code unit, which is chronological for ISO dates and cheaper than `localeCompare`. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Throws for an unknown `id`. `typeName` names the record type in the error message. */
export function getById<T extends Identified>(
  records: readonly T[],
  id: string,
  typeName = 'record',
): T {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new RangeError(`Unknown ${typeName} id "${id}"`);
  return record;
}

/** Replaces the record with the same `id` at its index, or appends `record`. */
export function upsertById<T extends Identified>(records: readonly T[], record: T): T[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((existing) => (existing.id === record.id ? record : existing))
    : [...records, record];
}

export function removeById<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

/** Compares by reference, which lets an action skip a write that would change nothing. */
export function hasSameRecords<T>(first: readonly T[], second: readonly T[]): boolean {
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** Removes `item` if `items` includes it, and appends it otherwise. */
export function toggleItem<T>(items: readonly T[], item: T): T[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
