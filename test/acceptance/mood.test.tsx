import { screen, within } from '@testing-library/react-native';

import { flattenMonths } from '../../src/domain/by-month';
import { saveMoodDraft, saveMoodEntry } from '../../src/store/actions/moods';
import { advanceClock, advanceTimers, readStoredState, renderApp, restartApp } from '../render-app';
import {
  enterText,
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

const TODAY = '2027-01-14';
const LONG_NOTE = 'Long day. '.repeat(30);
const DRAFT_LINK = 'Finish your unsaved check-in';

const readEntries = (services) => flattenMonths(readStoredState(services).moodEntries);
const queryButton = (name) => screen.queryByRole('button', { name });

async function openSheet(options?) {
  const services = await renderApp(options);
  await pressButton('Good');
  return services;
}

async function openSheetWithNote() {
  const services = await openSheet();
  await enterText('Note', LONG_NOTE);
  return services;
}

function renderWithEntry(rating, tags = []) {
  return renderApp({
    seed: (store) => saveMoodEntry(store, { date: store.state.currentDate, rating, tags }),
  });
}

async function toggleTags(...tags) {
  for (const tag of tags) await pressControl('checkbox', tag);
}

describe('saving', () => {
  test('saves a check-in in two taps', async () => {
    const services = await openSheet();
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([{ date: TODAY, rating: 4, tags: [] }]);
  });

  test('saves the changed rating, the tags and the trimmed note', async () => {
    const services = await openSheet();
    await pressControl('radio', 'Okay');
    await toggleTags('Hopeful', 'Tired');
    await enterText('Note', ' Café, "ok" \\ ŵ 🙂\nSecond line ');
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([
      { rating: 3, tags: ['Hopeful', 'Tired'], note: 'Café, "ok" \\ ŵ 🙂\nSecond line' },
    ]);
  });

  test('plays a haptic on saving', async () => {
    const services = await openSheet();
    await pressButton('Save');
    expect(services.haptics.played.at(-1)).toBe('success');
  });

  test('stores one entry after a double tap on Save', async () => {
    const services = await openSheet();
    await pressButtonTwice('Save');
    expect(readEntries(services)).toHaveLength(1);
  });

  test('dates the entry by local time, not UTC', async () => {
    const services = await openSheet({ now: '2027-01-06T20:25', timeZone: 'America/New_York' });
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([{ date: '2027-01-06' }]);
  });

  test('saves to the date on which the sheet opened after midnight passes', async () => {
    const services = await openSheet({ now: '2027-02-09T23:58' });
    await advanceTimers(services, 5 * 60);
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([{ date: '2027-02-09' }]);
  });

  test('keeps the note in the sheet when the write fails', async () => {
    const services = await openSheetWithNote();
    services.storage.failWrites();
    await pressButton('Save');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_NOTE);
  });

  test('saves on Retry after a failed write', async () => {
    const services = await openSheet();
    services.storage.failWrites();
    await pressButton('Save');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readEntries(services)).toMatchObject([{ rating: 4 }]);
  });
});

describe('limits', () => {
  test('disables a fourth tag', async () => {
    await openSheet();
    await toggleTags('Calm', 'Proud', 'Tired');
    expect(screen.getByRole('checkbox', { name: 'Sad' })).toBeDisabled();
  });

  test('accepts another tag after one of three is cleared', async () => {
    const services = await openSheet();
    await toggleTags('Calm', 'Proud', 'Tired', 'Proud', 'Sad');
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([{ tags: ['Calm', 'Tired', 'Sad'] }]);
  });

  test('shows a saved tag that is not in the list', async () => {
    await renderWithEntry(3, ['Restless']);
    await pressButton('Edit today’s check-in');
    expect(screen.getByRole('checkbox', { name: 'Restless' })).toBeChecked();
  });

  test('counts an emoji as one character', async () => {
    await openSheet();
    await enterText('Note', 'Hi 👍🏽');
    expect(screen.getByText('4 / 1,000')).toBeOnTheScreen();
  });

  test.each([
    [1000, 1],
    [1001, 0],
  ])('with a note of %i characters, stores %i entries', async (noteLength, entryCount) => {
    const services = await openSheet();
    await enterText('Note', 'a'.repeat(noteLength));
    await pressButton('Save');
    expect(readEntries(services)).toHaveLength(entryCount);
  });

  test('explains the note limit before Save is pressed', async () => {
    await openSheet();
    await enterText('Note', 'a'.repeat(1001));
    expect(screen.getByRole('alert')).toHaveTextContent(/1,000 characters or fewer/);
  });

  test('explains beside Save that a long note was refused', async () => {
    await openSheet();
    await enterText('Note', 'a'.repeat(1001));
    await pressButton('Save');
    expect(screen.getByText('Shorten your note to save it.')).toBeOnTheScreen();
  });

  test('asks for a face when Save is pressed without a rating', async () => {
    await renderApp({ seed: (store) => saveMoodDraft(store, TODAY, { tags: [], note: 'Hello' }) });
    await pressButton(DRAFT_LINK);
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a face/);
  });
});

describe('drafts', () => {
  test('keeps the note after Get help', async () => {
    await openSheetWithNote();
    await pressButton('Get help');
    await pressButton('Go back');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_NOTE);
  });

  test('keeps the note after the sheet is closed', async () => {
    await openSheetWithNote();
    await pressButton('Close');
    await pressButton('Low');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_NOTE);
  });

  testOnAndroid('keeps the note after Back', async () => {
    await openSheetWithNote();
    await pressAndroidBack();
    await pressButton(DRAFT_LINK);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_NOTE);
  });

  test('keeps the note after a restart', async () => {
    const services = await openSheetWithNote();
    await restartApp(services);
    await pressButton(DRAFT_LINK);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(LONG_NOTE);
  });

  test('saves a draft from the day before to its own date', async () => {
    const services = await openSheetWithNote();
    await pressButton('Close');
    await advanceClock(services, { days: 1 });
    await pressButton(`${DRAFT_LINK} from 14 Jan`);
    await pressButton('Save');
    expect(readEntries(services)).toMatchObject([{ date: TODAY, note: LONG_NOTE.trim() }]);
  });

  test('offers no draft after a save', async () => {
    await openSheetWithNote();
    await pressButton('Save');
    expect(queryButton(DRAFT_LINK)).not.toBeOnTheScreen();
  });

  test('discards a draft after confirmation', async () => {
    const services = await openSheetWithNote();
    await pressButton('Close');
    await pressButton(DRAFT_LINK);
    await pressButton('Discard draft');
    await pressButton('Discard draft');
    expect(readStoredState(services).drafts.moodsByDate).toEqual({});
  });

  test('warns when the draft cannot be stored', async () => {
    const services = await openSheet();
    services.storage.failWrites();
    await enterText('Note', 'Hello');
    expect(screen.getByRole('alert')).toHaveTextContent(/Your draft didn’t save/);
  });

  test('re-renders no text outside the sheet while a note is typed', async () => {
    // A text element has a new props object after each render.
    function getPropsOutsideSheet() {
      const sheetTexts = within(screen.getByLabelText('How are you?')).getAllByText(/./);
      return screen
        .getAllByText(/./, { includeHiddenElements: true })
        .filter((text) => !sheetTexts.includes(text))
        .map((text) => text.props);
    }
    await renderWithEntry(3);
    await openTab('Sessions', 'Tools', 'Progress', 'Journal', 'Today');
    await pressButton('Edit today’s check-in');
    const propsBeforeTyping = getPropsOutsideSheet();
    await enterText('Note', 'Hello');
    const changedProps = getPropsOutsideSheet().filter(
      (props) => !propsBeforeTyping.includes(props),
    );
    expect(changedProps.map((props) => props.children)).toEqual([]);
  });
});
