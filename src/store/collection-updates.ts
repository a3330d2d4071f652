import { z } from 'zod';

import { COLLECTION_SCHEMAS, type CollectionName } from './collections';
import { checkUniqueField } from './consistency-checks';

type IdentifiedRecord = { id: string };

/** The collections that grow for years under one key. */
const UNBOUNDED_COLLECTIONS: CollectionName[] = ['challenges', 'assessmentResults', 'goals'];

const uniqueIdsSchema = z.custom<IdentifiedRecord[]>().superRefine(checkUniqueField('id'));

/**
 * Validates `value` as the replacement of `currentValue`. A record that both share was validated
 * when it entered the state and is never mutated, so a long history is not validated on each save.
 */
export function parseCollectionUpdate(
  name: CollectionName,
  value: unknown,
  currentValue: unknown,
): unknown {
  const schema = COLLECTION_SCHEMAS[name];
  if (!UNBOUNDED_COLLECTIONS.includes(name)) return schema.parse(value);

  const validRecords = new Set(currentValue as IdentifiedRecord[]);
  const records = (value as IdentifiedRecord[]).flatMap((record): unknown =>
    validRecords.has(record) ? record : schema.parse([record]),
  );
  return uniqueIdsSchema.parse(records);
}
