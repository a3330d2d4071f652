import fc from 'fast-check';

import exportFile from '../../../test/fixtures/export-v1.json';
import storageDump from '../../../test/fixtures/storage-v1.json';
import { createPopulatedServices, dumpStorage, getStoredState } from '../../../test/store-helpers';
import { BackupError } from '../backup-error';
import { createStore } from '../create-store';
import { importBackup, pickBackup } from './backup';

const EXPORT_TEXT = JSON.stringify(exportFile);

function listPaths(value, path = []) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => [[...path, key], ...listPaths(child, [...path, key])]);
}

function getAtPath(value, path) {
  return path.reduce((parent, key) => parent[key], value);
}

const pathArbitrary = fc.constantFrom(...listPaths(exportFile));

const splicedTextArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: EXPORT_TEXT.length }),
    fc.nat(40),
    fc.oneof(fc.string({ maxLength: 3, unit: 'binary' }), fc.nat(99).map(String)),
  )
  .map(
    ([index, length, text]) =>
      EXPORT_TEXT.slice(0, index) + text + EXPORT_TEXT.slice(index + length),
  );

const replacedValueArbitrary = fc
  .tuple(
    pathArbitrary,
    fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.constantFrom(undefined, '0000-01-01', '9999-12-31', '__proto__'),
      pathArbitrary.map((path) => getAtPath(exportFile, path)),
    ),
  )
  .map(([path, value]) => {
    const file = JSON.parse(EXPORT_TEXT);
    getAtPath(file, path.slice(0, -1))[path.at(-1)] = value;
    return JSON.stringify(file);
  });

async function checkDamagedFile(text) {
  const services = createPopulatedServices();
  const store = createStore(services);
  services.files.setNextPickedText(text);
  const backup = await pickBackup(store).catch((error) => error);
  if (backup instanceof BackupError) {
    expect(dumpStorage(services)).toEqual(storageDump);
    return backup.reason;
  }
  await importBackup(store, backup);
  // A restart validates every stored value, and would drop an invalid one from its state.
  expect(getStoredState(createStore(services))).toEqual(getStoredState(store));
  return 'imported';
}

test('a damaged export is refused with storage unchanged, or imported as valid records', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(fc.oneof(splicedTextArbitrary, replacedValueArbitrary), async (text) => {
      outcomes.add(await checkDamagedFile(text));
    }),
    { seed: 20270114, numRuns: 1000 },
  );
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['imported', 'truncated', 'wrong_format', 'invalid_record']),
  );
});
