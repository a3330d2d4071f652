import { z } from 'zod';

import type { KeyValueStorage } from '../services/storage';
import { NewerSchemaError } from './errors';
import { SCHEMA_VERSION } from './migrations';
import { getKeyGeneration, METADATA_KEY } from './storage-keys';

const versionSchema = z.object({ schemaVersion: z.int().min(1) });
const metadataSchema = versionSchema.extend({ generation: z.int().min(1) });

export type Metadata = z.infer<typeof metadataSchema>;

function readMetadataJson(storage: KeyValueStorage): unknown {
  const json = storage.getString(METADATA_KEY);
  try {
    return json && JSON.parse(json);
  } catch {
    return undefined;
  }
}

function listGenerations(storage: KeyValueStorage): number[] {
  return storage.getAllKeys().flatMap((key) => getKeyGeneration(key) ?? []);
}

/** Returns `undefined` when the value is absent or damaged. Throws `NewerSchemaError`. */
export function readMetadata(storage: KeyValueStorage): Metadata | undefined {
  const value = readMetadataJson(storage);

  // The version is checked alone, because a later release may change the other fields.
  const schemaVersion = versionSchema.safeParse(value).data?.schemaVersion;
  if (schemaVersion && schemaVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(schemaVersion, SCHEMA_VERSION);
  }

  const metadata = metadataSchema.safeParse(value).data;
  const generations = listGenerations(storage);
  if (!metadata || generations.length === 0) return metadata;
  // A generation above every stored key is damage. Trusting it would remove all records.
  return metadata.generation <= Math.max(...generations) ? metadata : undefined;
}

/** Chooses the oldest generation, because a newer one may be a partly written replacement. */
export function inferMetadata(storage: KeyValueStorage): Metadata {
  const generations = listGenerations(storage);
  const generation = generations.length > 0 ? Math.min(...generations) : 1;
  return { schemaVersion: SCHEMA_VERSION, generation };
}

export function writeMetadata(storage: KeyValueStorage, generation: number): void {
  const metadata: Metadata = { schemaVersion: SCHEMA_VERSION, generation };
  storage.set(METADATA_KEY, JSON.stringify(metadata));
}
