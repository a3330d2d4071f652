// UNBUILT
export function AssessmentList(): null {
  return null;
}
