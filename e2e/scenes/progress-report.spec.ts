import { seedSampleData } from '../../dev/sample-data';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton, pressControl } from '../support/user-actions';

async function openOptions(page) {
  await openTab(page, 'Tools', 'Assessments');
  await pressButton(page, /^Share with your worker/);
}

async function openPreview(page, toggledParts = []) {
  await openOptions(page);
  for (const name of toggledParts) await pressControl(page, 'switch', name);
  await pressButton(page, 'See it first');
}

defineScene('report-options', {
  seed: seedSampleData,
  navigate: openOptions,
  expectedText: 'How far back?',
});

defineScene('report-preview', {
  seed: seedSampleData,
  navigate: openPreview,
  expectedText: 'Latest score',
});

defineScene('report-preview-personal', {
  seed: seedSampleData,
  navigate: (page) =>
    openPreview(page, [
      'Scores',
      'Daily mood',
      'Sessions',
      'Challenges',
      'Skills and exercises',
      'Answers',
      'Journal notes',
    ]),
  expectedText: 'PHQ-9 answers',
});

defineScene('report-empty-share-failed', {
  query: 'fault=share',
  async navigate(page) {
    await openPreview(page);
    await pressButton(page, 'Share as PDF');
  },
  expectedText: 'nothing was sent',
});
