// UNBUILT
export function CarryOverOffer(): null {
  return null;
}
