// UNBUILT
export function SafetyPlanLink(): null {
  return null;
}
