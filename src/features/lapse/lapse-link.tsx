// UNBUILT
export function LapseLink(): null {
  return null;
}
