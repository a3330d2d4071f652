// UNBUILT
export function SkillList(): null {
  return null;
}
