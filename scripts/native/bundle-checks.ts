const MAX_BUNDLE_BYTES = 6_300_000;
const ENTRY_PATH = '/index.tsx';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test)\//;

export interface Bundle {
  sizeBytes: number;
  /** The source map's `sources`: paths from the project root, with a leading slash. */
  sourcePaths: string[];
}

/** Returns one message for each release requirement that `bundle` does not meet. */
export function findBundleViolations({ sizeBytes, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
    .map((path) => `contains the development module ${path}`);
  // A change in the path format would otherwise make the check above pass unnoticed.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`source map does not list ${ENTRY_PATH}`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    violations.push(`size is ${sizeBytes} bytes, above the limit of ${MAX_BUNDLE_BYTES}`);
  }
  return violations;
}
