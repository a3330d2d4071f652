// UNBUILT
export function AssessmentOffer(): null {
  return null;
}
