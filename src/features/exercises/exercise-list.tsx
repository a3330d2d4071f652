// UNBUILT
export function ExerciseList(): null {
  return null;
}
