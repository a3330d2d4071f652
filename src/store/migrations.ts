import type { CollectionName } from './collections';

/** Converts a parsed, unvalidated collection, or one month of it, to the next schema version. */
type Migration = (name: CollectionName, value: unknown) => unknown;

/** The migration at index N converts version N + 1 to version N + 2. */
const MIGRATIONS: Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export function migrateCollection(
  name: CollectionName,
  value: unknown,
  schemaVersion: number,
): unknown {
  return MIGRATIONS.slice(schemaVersion - 1).reduce(
    (current, migrate) => migrate(name, current),
    value,
  );
}
