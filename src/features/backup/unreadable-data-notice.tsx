// UNBUILT
export function UnreadableDataNotice(): null {
  return null;
}
