// UNBUILT
export function GoalsSection(): null {
  return null;
}
