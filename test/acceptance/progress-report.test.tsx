import { screen } from '@testing-library/react-native';

import { seedSampleData } from '../../dev/sample-data';
import { addDays } from '../../src/domain/dates';
import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { saveMoodEntry } from '../../src/store/actions/moods';
import { advanceClock, flushUpdates, renderApp } from '../render-app';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
  toggleSwitch,
} from '../user-actions';

const REPORT_LINK = /^Share with your worker/;
const NOTE = 'Rang my sister.';

function saveNote(store, date = '2027-01-14') {
  saveMoodEntry(store, { date, rating: 4, tags: [], note: NOTE });
}

async function openOptions(seed = (store) => saveNote(store)) {
  const services = await renderApp({ seed });
  await openTab('Tools', 'Assessments');
  await pressButton(REPORT_LINK);
  return services;
}

async function openPreview(seed?) {
  const services = await openOptions(seed);
  await pressButton('See it first');
  return services;
}

describe('options', () => {
  test('leaves the four personal parts off', async () => {
    await openOptions();
    const switches = screen.getAllByRole('switch', { checked: false });
    expect(switches.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Answers',
      'Days and lapses',
      'Journal notes',
      'Reflections',
    ]);
  });

  test('turns a personal part off again when reopened', async () => {
    await openOptions();
    await toggleSwitch('Journal notes');
    await pressButton('Go back');
    await pressButton(REPORT_LINK);
    expect(screen.getByRole('switch', { name: 'Journal notes' })).not.toBeChecked();
  });

  test('requires at least one part', async () => {
    await openOptions();
    for (const name of ['Scores', 'Daily mood', 'Sessions', 'Challenges', 'Skills and exercises']) {
      await toggleSwitch(name);
    }
    await pressButton('See it first');
    expect(screen.getByRole('alert')).toHaveTextContent('Turn on at least one part.');
  });

  test('limits the report to the chosen period', async () => {
    await openOptions(seedSampleData);
    await pressControl('radio', '2 weeks');
    await pressButton('See it first');
    expect(screen.getByText('Sam · 1 Jan 2027 to 14 Jan 2027')).toBeOnTheScreen();
  });

  testOnAndroid('keeps the choices across Back from the preview', async () => {
    await openOptions();
    await pressControl('radio', '4 weeks');
    await pressButton('See it first');
    await pressAndroidBack();
    expect(screen.getByRole('radio', { name: '4 weeks' })).toBeChecked();
  });
});

describe('preview', () => {
  test('says that the file is not encrypted', async () => {
    await openPreview();
    expect(screen.getByText(/The file is not encrypted/)).toBeOnTheScreen();
  });

  test('shows a chart for each questionnaire and for mood', async () => {
    await openPreview(seedSampleData);
    expect(screen.getAllByRole('img', { name: /^Chart of/ })).toHaveLength(3);
  });

  test('shows notes once they are turned on', async () => {
    await openOptions();
    await toggleSwitch('Journal notes');
    await pressButton('See it first');
    expect(screen.getByText(NOTE)).toBeOnTheScreen();
  });

  test('mounts only part of a year of notes', async () => {
    await openOptions((store) => {
      for (let index = 0; index < 365; index++) saveNote(store, addDays('2027-01-14', -index));
    });
    await pressControl('radio', 'All');
    await toggleSwitch('Journal notes');
    await pressButton('See it first');
    expect(screen.getAllByText(NOTE).length).toBeLessThan(100);
  });
});

describe('sharing', () => {
  test('shares a PDF with a neutral file name', async () => {
    const { files } = await openPreview();
    await pressButton('Share as PDF');
    expect(files.sharedFiles).toMatchObject([
      { type: 'pdf', fileName: 'wellbeing-report-2027-01-14.pdf' },
    ]);
  });

  test('leaves notes out of the file by default', async () => {
    const { files } = await openPreview();
    await pressButton('Share as PDF');
    expect(files.sharedFiles[0].content).not.toContain(NOTE);
  });

  test('opens one share sheet on a double tap', async () => {
    const { files } = await openPreview();
    const releaseCalls = files.holdCalls();
    await pressButtonTwice('Share as PDF');
    await flushUpdates(releaseCalls);
    expect(files.sharedFiles).toHaveLength(1);
  });

  test('reports neither success nor failure when the share sheet is cancelled', async () => {
    const { files } = await openPreview();
    files.shareResult = 'cancelled';
    await pressButton('Share as PDF');
    expect(screen.queryByText(/app you chose|nothing was sent/)).toBeNull();
  });

  test('does not relock the app behind the share sheet', async () => {
    const services = await openPreview((store) => setAppLockEnabled(store, true));
    services.authentication.result = 'failure';
    const releaseCalls = services.files.holdCalls();
    await pressButton('Share as PDF');
    await advanceClock(services, { seconds: 90 });
    await flushUpdates(releaseCalls);
    expect(screen.getByRole('button', { name: 'Share as PDF' })).toBeOnTheScreen();
  });

  test('explains a failure', async () => {
    const { files } = await openPreview();
    files.error = new Error('printToFileAsync failed');
    await pressButton('Share as PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was sent/);
  });

  test('shares on a second attempt after a failure', async () => {
    const { files } = await openPreview();
    files.error = new Error('printToFileAsync failed');
    await pressButton('Share as PDF');
    files.error = undefined;
    await pressButton('Share as PDF');
    expect(screen.getByText('Your report is with the app you chose.')).toBeOnTheScreen();
  });
});
