// UNBUILT
export function PersonalValuesLink(): null {
  return null;
}
