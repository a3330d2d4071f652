// UNBUILT
export function ChallengeFocus(): null {
  return null;
}
