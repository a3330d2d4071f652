import { z } from 'zod';

import { flattenMonths } from '../domain/by-month';
import type { UserRecords } from '../domain/records';
import { BackupError, type BackupFailure } from './backup-error';
import {
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  createEmptyRecords,
  type CollectionName,
} from './collections';
import { migrateCollection, SCHEMA_VERSION } from './migrations';
import { groupByMonth, isMonthlyCollection, type MonthlyRecord } from './monthly-collections';
import { UNREADABLE_KEY_PREFIX } from './storage-keys';

const FORMAT = 'recovery-wellbeing';

/** Matches text that starts like a JSON object, or that ends before the first key. */
const JSON_OBJECT_START = /^(\{\s*"|\{?$)/;

const formatSchema = z.looseObject({ format: z.literal(FORMAT) });
const versionSchema = z.object({ schemaVersion: z.int().min(1) });

const headerSchema = z.object({
  exportedAt: z.iso.datetime({ offset: true }),
  unreadableValues: z.record(z.string().startsWith(UNREADABLE_KEY_PREFIX), z.string()).default({}),
});

export interface BackupContents {
  exportedAt: string;
  records: UserRecords;
  /** Raw text that failed to load on the exporting phone, by storage key. */
  unreadableValues: Record<string, string>;
}

export function serializeBackup({ exportedAt, records, unreadableValues }: BackupContents): string {
  const collections = COLLECTION_NAMES.map((name) => [
    name,
    isMonthlyCollection(name) ? flattenMonths<MonthlyRecord>(records[name]) : records[name],
  ]);
  const header = { format: FORMAT, schemaVersion: SCHEMA_VERSION, exportedAt };
  const file: unknown = { ...header, ...Object.fromEntries(collections), unreadableValues };
  return JSON.stringify(file, undefined, 2);
}

function parseJson(text: string): unknown {
  // `trim` also removes a byte-order mark.
  const json = text.trim();
  try {
    return JSON.parse(json);
  } catch (cause) {
    const isDamagedExport = JSON_OBJECT_START.test(json) || json.includes(`"${FORMAT}"`);
    const reason = isDamagedExport ? 'truncated' : 'wrong_format';
    throw new BackupError(reason, 'file is not valid JSON', { cause });
  }
}

function parseHeader<T>(schema: z.ZodType<T>, file: unknown, reason: BackupFailure): T {
  const { data, error } = schema.safeParse(file);
  if (error) throw new BackupError(reason, z.prettifyError(error), { cause: error });
  return data;
}

function createInvalidRecordError(collection: CollectionName, error: z.ZodError): BackupError {
  const { path, message } = error.issues[0] ?? { path: [], message: error.message };
  const index = typeof path[0] === 'number' ? path[0] : undefined;
  const field = path.slice(index === undefined ? 0 : 1).join('.') || undefined;
  return new BackupError('invalid_record', `${[collection, ...path].join('.')}: ${message}`, {
    location: { collection, index, field },
    cause: error,
  });
}

function parseCollection(name: CollectionName, value: unknown): unknown {
  const { data, error } = COLLECTION_SCHEMAS[name].safeParse(value);
  if (error) throw createInvalidRecordError(name, error);
  return isMonthlyCollection(name) ? groupByMonth(data as MonthlyRecord[]) : data;
}

/** Validates the whole file and migrates it to the current version, or throws `BackupError`. */
export function parseBackup(text: string): BackupContents {
  const file = parseHeader(formatSchema, parseJson(text), 'wrong_format');
  const { schemaVersion } = parseHeader(versionSchema, file, 'truncated');
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion must be at most ${SCHEMA_VERSION}, got ${schemaVersion}`;
    throw new BackupError('newer_version', message);
  }

  const header = parseHeader(headerSchema, file, 'truncated');
  const records = createEmptyRecords();
  for (const name of COLLECTION_NAMES) {
    const value = parseCollection(name, migrateCollection(name, file[name], schemaVersion));
    Object.assign(records, { [name]: value });
  }
  return { ...header, records };
}
