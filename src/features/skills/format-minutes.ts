/** "2 min", joined by a no-break space. */
export function formatMinutes(durationSec: number): string {
  return `${Math.round(durationSec / 60)}\u00A0min`;
}
