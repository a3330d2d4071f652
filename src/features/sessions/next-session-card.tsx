// UNBUILT
export function NextSessionCard(): null {
  return null;
}
