import { saveMoodEntry } from '../../src/store/actions/moods';
import exportFile from '../../test/fixtures/export-v1.json';
import { chooseFile } from '../support/choose-file';
import { defineScene } from '../support/define-scene';
import { pressButton } from '../support/user-actions';

const existingUser = {
  profile: { nickname: 'Sam' },
  seed(store) {
    for (const date of ['2027-01-12', '2027-01-13']) {
      saveMoodEntry(store, { date, rating: 3, tags: [] });
    }
  },
};

async function openExport(page) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Export my data');
}

async function openRestore(page, fileText?) {
  await pressButton(page, 'Settings');
  await pressButton(page, 'Restore from a file');
  if (fileText) await chooseFile(page, fileText);
}

defineScene('backup-export', {
  ...existingUser,
  navigate: openExport,
  expectedText: 'The file is not encrypted',
});

defineScene('backup-export-unconfirmed', {
  query: 'fault=unconfirmed-share',
  async navigate(page) {
    await openExport(page);
    await pressButton(page, 'Export file');
  },
  expectedText: 'Did you save the file?',
});

defineScene('backup-export-failed', {
  query: 'fault=share',
  async navigate(page) {
    await openExport(page);
    await pressButton(page, 'Export file');
  },
  expectedText: 'The export didn’t work',
});

defineScene('backup-restore', { navigate: openRestore, expectedText: 'Check what it holds' });

defineScene('backup-restore-preview', {
  ...existingUser,
  navigate: (page) => openRestore(page, JSON.stringify(exportFile)),
  expectedText: 'On this phone now',
});

defineScene('backup-restore-confirm', {
  async navigate(page) {
    await openRestore(page, JSON.stringify(exportFile));
    await pressButton(page, 'Restore this file');
  },
  expectedText: 'Replace what’s on this phone?',
});

defineScene('backup-restore-refused', {
  navigate: (page) => openRestore(page, '{"entries":[]}'),
  expectedText: 'That file isn’t from this app',
});

defineScene('backup-unreadable-data', {
  seed(_store, { storage }) {
    storage.values.set('1/moodEntries/2026-12', '[{"date":"2026-12-31","rati');
  },
  expectedText: 'Some saved data couldn’t be read',
});

defineScene('backup-unreadable-settings', {
  query: 'authentication=success',
  seed: (_store, { storage }) => void storage.values.set('deviceSettings', '{'),
  expectedText: 'We turned the app lock on',
});
