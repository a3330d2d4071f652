// UNBUILT
export function LockScreen(): null {
  return null;
}
