// UNBUILT
export function SafetyPlanSummary(): null {
  return null;
}
