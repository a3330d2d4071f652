import fc from 'fast-check';

import { createFakeServices } from '../../test/fakes/create-fake-services';
import { createFakeStorage } from '../../test/fakes/fake-storage';
import { SAVE_COMMANDS, saveStepArbitrary } from '../../test/store-commands';
import { createStoreWithProfile, getStoredState } from '../../test/store-helpers';
import { RuleError } from '../domain/rule-error';
import { handleAppOpen } from './actions/app-open';
import { exportBackup, importBackup, pickBackup } from './actions/backup';
import { saveMoodDraft } from './actions/moods';
import { setReminder } from './actions/reminder';
import { createStore } from './create-store';
import { readCurrentDate } from './current-date';
import { StorageWriteError } from './errors';

const TIME_ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Kiritimati', 'Asia/Kolkata'];

const eventStepArbitrary = fc.oneof(
  fc.record({ type: fc.constantFrom('restart', 'resume', 'typeDraft', 'exportAndRestore') }),
  fc.record({ type: fc.constant('setReminder'), time: fc.constantFrom('20:00', undefined) }),
  fc.record({ type: fc.constant('changeTime'), hours: fc.integer({ min: -72, max: 240 }) }),
  fc.record({ type: fc.constant('changeTimeZone'), timeZone: fc.constantFrom(...TIME_ZONES) }),
);

/** The index, within the step, of the first write that fails. Most steps have none. */
const failureIndexArbitrary = fc.oneof(
  { arbitrary: fc.constant(Infinity), weight: 3 },
  { arbitrary: fc.constantFrom(0, 0, 1, 2, 8), weight: 1 },
);

const sequenceArbitrary = fc.array(
  fc.tuple(
    fc.oneof(
      { arbitrary: saveStepArbitrary, weight: 2 },
      { arbitrary: eventStepArbitrary, weight: 1 },
    ),
    failureIndexArbitrary,
  ),
  { minLength: 6, maxLength: 18, size: 'max' },
);

function recordSave(context, step, text) {
  const save = SAVE_COMMANDS[step.commandName](context.store, { ...step, text });
  if (!save) return;
  // Deleting a record also ends the expectations of its parts, such as ticks.
  for (const key of context.expectedSaves.keys()) {
    if (save.value === undefined && key.startsWith(`${save.key}/`))
      context.expectedSaves.delete(key);
  }
  context.expectedSaves.set(save.key, save);
  context.outcomes.add(step.commandName);
}

async function runStep(context, step, text) {
  const { services, store } = context;
  switch (step.type) {
    case 'save':
      return recordSave(context, step, text);
    case 'restart':
      context.store = createStore(services);
      return handleAppOpen(context.store);
    case 'resume':
      return handleAppOpen(store);
    case 'typeDraft':
      return saveMoodDraft(store, readCurrentDate(store), { tags: [], note: text });
    case 'exportAndRestore':
      await exportBackup(store);
      services.files.setNextPickedText(services.files.sharedFiles.at(-1).content);
      return importBackup(store, await pickBackup(store));
    case 'setReminder':
      return setReminder(store, step.time);
    case 'changeTime':
      return services.clock.advance({ hours: step.hours });
    case 'changeTimeZone':
      return services.clock.setTimeZone(step.timeZone);
  }
}

async function runStepWithFailure(context, step, text, failureIndex) {
  let writeCount = 0;
  context.services.storage.failWrites(() => writeCount++ >= failureIndex);
  try {
    await runStep(context, step, text);
  } catch (error) {
    const isInjectedFailure = error instanceof StorageWriteError && writeCount > failureIndex;
    if (!isInjectedFailure && !(error instanceof RuleError)) throw error;
    context.outcomes.add(error.name);
  }
}

function assertStorageIsConsistent({ services, store, expectedSaves }) {
  // Loading a copy stops this check from repairing the storage under test.
  const storage = createFakeStorage();
  services.storage.values.forEach((value, key) => storage.values.set(key, value));
  const loadedStore = createStore({ ...services, storage });
  // Comparing JSON is several times faster than `toEqual`, and the schemas fix the key order.
  expect(JSON.stringify(getStoredState(loadedStore))).toBe(JSON.stringify(getStoredState(store)));

  const lostKeys = [...expectedSaves.values()]
    .filter(({ readValue, value }) => readValue(loadedStore.state) !== value)
    .map(({ key }) => key);
  expect(lostKeys).toEqual([]);
}

test('no sequence of actions and faults loses a save or separates state from storage', async () => {
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (sequence) => {
      // The last evening of a week and of a month, so that sequences cross both boundaries.
      const services = createFakeServices({ now: '2027-01-31T21:00' });
      const store = createStoreWithProfile(services);
      const context = { services, store, expectedSaves: new Map(), outcomes };
      for (const [stepIndex, [step, failureIndex]] of sequence.entries()) {
        await runStepWithFailure(context, step, `step ${stepIndex}`, failureIndex);
        assertStorageIsConsistent(context);
      }
    }),
    { seed: 20270131, numRuns: 1000 },
  );
  const expectedOutcomes = [...Object.keys(SAVE_COMMANDS), 'RuleError', 'StorageWriteError'];
  expect(outcomes).toEqual(new Set(expectedOutcomes));
});
