/** Returns a function that generates valid version 4 UUIDs in a fixed sequence. */
export function createFakeIdGenerator(): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}
