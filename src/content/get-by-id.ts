/** Throws for an unknown `id`. `typeName` names the content type in the error message. */
export function getById<T extends { id: string }>(
  items: readonly T[],
  id: string,
  typeName: string,
): T {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RangeError(`Unknown ${typeName} id "${id}"`);
  return item;
}
