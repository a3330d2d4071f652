// UNBUILT
export function ChallengesSection(): null {
  return null;
}
