// UNBUILT
export function MilestonesSection(): null {
  return null;
}
