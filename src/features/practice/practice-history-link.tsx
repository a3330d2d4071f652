// UNBUILT
export function PracticeHistoryLink(): null {
  return null;
}
