// UNBUILT
export function JournalSection(): null {
  return null;
}
