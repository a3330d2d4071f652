// UNBUILT
export function GroupWeekQuestion(): null {
  return null;
}
