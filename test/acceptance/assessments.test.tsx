import { fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';
import { Circle } from 'react-native-svg';

import { getQuestionnaire, questionnaires } from '../../src/content/questionnaires';
import { addDays } from '../../src/domain/dates';
import { advanceTimers, flushUpdates, readStoredState, renderApp, restartApp } from '../render-app';
import { buildAnswers, seedResults } from '../seed-assessments';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

const SELF_HARM_ANSWERS = [0, 0, 0, 0, 0, 0, 0, 0, 1];

async function openAssessment(questionnaireId, totalsByDate = {}) {
  const services = await renderApp({ seed: seedResults(questionnaireId, totalsByDate) });
  await openTab('Tools', 'Assessments');
  await pressButton(new RegExp(`^${getQuestionnaire(questionnaireId).topic} \\(`));
  return services;
}

async function startQuestionnaire(questionnaireId, totalsByDate?) {
  const services = await openAssessment(questionnaireId, totalsByDate);
  await pressButton(/^(Start|Take it again)$/);
  return services;
}

/** Stays on the item of the last answer. */
async function enterAnswers(questionnaireId, answers, totalsByDate?) {
  const services = await startQuestionnaire(questionnaireId, totalsByDate);
  const { options } = getQuestionnaire(questionnaireId);
  for (const [itemIndex, answer] of answers.entries()) {
    if (itemIndex > 0) await pressButton('Next');
    await pressControl('radio', options.find(({ value }) => value === answer).label);
  }
  return services;
}

async function completeQuestionnaire(questionnaireId, answers, totalsByDate?) {
  const services = await enterAnswers(questionnaireId, answers, totalsByDate);
  await pressButton('See my score');
  await advanceTimers(services, 1);
  return services;
}

/** Opens the result of the last date in `totalsByDate`. */
async function openPastResult(questionnaireId, totalsByDate) {
  await openAssessment(questionnaireId, totalsByDate);
  const [latestRow] = screen.getAllByRole('button', { name: /, \d+ out of / });
  await flushUpdates(() => fireEvent.press(latestRow));
}

/** Emits the event of the native stack for an iOS swipe that `usePreventRemove` blocked. */
function swipeBack() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen.props.preventNativeDismiss).toBe(true);
  const event = { nativeEvent: { dismissCount: 1 } };
  return flushUpdates(() => topScreen.props.onNativeDismissCancelled(event));
}

function readResults(services) {
  return readStoredState(services).assessmentResults;
}

function queryCrisisHeading() {
  return screen.queryByRole('heading', { name: 'Get help now' });
}

describe('scoring', () => {
  const ANSWERS = [2, 1, 0, 3, 1, 1, 0];

  test('acceptance check 7: saves the sum of the answers and its band', async () => {
    const services = await completeQuestionnaire('gad7', ANSWERS);
    expect(readResults(services)).toMatchObject([
      { questionnaireId: 'gad7', answers: ANSWERS, total: 8, band: 'Mild' },
    ]);
  });

  test('acceptance check 7: shows the total and what its band means', async () => {
    await completeQuestionnaire('gad7', ANSWERS);
    expect(screen.getByText('8')).toBeOnTheScreen();
    expect(screen.getByText('Your answers show some signs of anxiety.')).toBeOnTheScreen();
  });

  test('acceptance check 7: adds the result to the chart', async () => {
    await completeQuestionnaire('gad7', ANSWERS, { '2026-12-03': 17 });
    const chart = screen.getByRole('img', { name: 'Chart of your scores' });
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    const [earlier, latest] = chart.findAllByType(Circle).map(({ props }) => props);
    expect(latest.cx).toBeGreaterThan(earlier.cx);
    expect(latest.cy).toBeGreaterThan(earlier.cy);
    expect(screen.getByText(/The first was 17 and the latest is 8/)).toBeOnTheScreen();
  });

  test('saves one result on a double tap', async () => {
    const services = await enterAnswers('gad7', ANSWERS);
    await pressButtonTwice('See my score');
    expect(readResults(services)).toHaveLength(1);
  });

  test('has no Done button under the second tap of a double tap', async () => {
    await enterAnswers('gad7', ANSWERS);
    await pressButton('See my score');
    expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
  });

  test('saves the same answers on retry after a failed write', async () => {
    const services = await enterAnswers('gad7', ANSWERS);
    services.storage.failWrites();
    await pressButton('See my score');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readResults(services)).toMatchObject([{ answers: ANSWERS }]);
  });

  test('lists the new result after Done', async () => {
    await completeQuestionnaire('gad7', ANSWERS);
    await pressButton('Done');
    expect(screen.getByRole('button', { name: 'Today, 8 out of 21, Mild' })).toBeOnTheScreen();
  });
});

describe('the questionnaire', () => {
  test.each(questionnaires)('shows $title word for word', async ({ id, stem, items, options }) => {
    await startQuestionnaire(id);
    for (const [itemIndex, item] of items.entries()) {
      if (itemIndex > 0) await pressButton('Next');
      expect(screen.getByText(stem)).toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: item })).toBeOnTheScreen();
      const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);
      expect(labels).toEqual(options.map(({ label }) => label));
      await pressControl('radio', options[0].label);
    }
  });

  test('requires an answer before the next item', async () => {
    await startQuestionnaire('gad7');
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  test('shows the earlier answer after going back', async () => {
    await enterAnswers('gad7', [1, 3]);
    await pressButton('Back');
    expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
  });

  test('scores a changed answer', async () => {
    const services = await enterAnswers('gad7', buildAnswers('gad7', 0));
    await pressButton('Back');
    await pressControl('radio', 'Nearly every day');
    await pressButton('Next');
    await pressButton('See my score');
    expect(readResults(services)).toMatchObject([{ answers: [0, 0, 0, 0, 0, 3, 0] }]);
  });

  testOnAndroid('goes back one item on Back', async () => {
    await enterAnswers('gad7', [1, 3]);
    await pressAndroidBack();
    expect(screen.getByText('Question 1 of 7')).toBeOnTheScreen();
  });

  test('keeps the answers after Get help', async () => {
    await enterAnswers('gad7', [1, 3]);
    await pressButton('Get help');
    await pressButton(/^(Close|Go back)$/);
    expect(screen.getByRole('radio', { name: 'Nearly every day' })).toBeChecked();
  });

  test('closes without asking before the first answer', async () => {
    await startQuestionnaire('gad7');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('keeps the answers when discarding is cancelled', async () => {
    await enterAnswers('gad7', [1]);
    await pressButton('Close');
    await pressButton('Keep going');
    expect(screen.getByRole('radio', { name: 'Several days' })).toBeChecked();
  });

  test('closes without a result when discarding is confirmed', async () => {
    await enterAnswers('gad7', [1]);
    await pressButton('Close');
    await pressButtonTwice('Stop without saving');
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });
});

describe('a self-harm answer', () => {
  test('is saved', async () => {
    const services = await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    expect(readResults(services)).toMatchObject([{ answers: SELF_HARM_ANSWERS }]);
  });

  test('shows the result under a message of support', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    const [, firstHeading, secondHeading] = screen.getAllByRole('heading');
    expect(firstHeading).toHaveTextContent('Thank you for being honest');
    expect(secondHeading).toHaveTextContent('Your PHQ-9 score today');
  });

  test.each([
    ['item', enterAnswers],
    ['result', completeQuestionnaire],
  ])('says on the %s that nobody sees the answers', async (_, navigate) => {
    await navigate('phq9', SELF_HARM_ANSWERS);
    expect(screen.getByText(/Nobody sees your answers, and nobody will get/)).toBeOnTheScreen();
  });

  test('replaces the advice of a low band', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    expect(screen.getByText(/Whatever your score, tell your doctor/)).toBeOnTheScreen();
  });

  test('leaves no button on the result but those that open Crisis', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    const names = screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel);
    expect(names).toEqual(['Close', 'Get help', 'Talk to someone', 'See who can help']);
  });

  test.each(['Close', 'Talk to someone', 'See who can help'])(
    'opens Crisis from "%s" on the result',
    async (name) => {
      await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
      await pressButtonTwice(name);
      expect(queryCrisisHeading()).toBeOnTheScreen();
    },
  );

  testOnAndroid('opens Crisis on Back from the result', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    await pressAndroidBack();
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('opens Crisis on a swipe from the result', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    await swipeBack();
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('does not return to the result when Crisis closes', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    await pressButton('See who can help');
    await pressButton(/^(Close|Go back)$/);
    expect(screen.getByRole('button', { name: 'Take it again' })).toBeOnTheScreen();
  });

  test('opens Crisis when the questionnaire is closed from an earlier item', async () => {
    await enterAnswers('phq9', SELF_HARM_ANSWERS);
    await pressButton('Back');
    await pressButton('Close');
    await pressButton('Stop without saving');
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('opens Crisis when the save fails', async () => {
    const services = await enterAnswers('phq9', SELF_HARM_ANSWERS);
    services.storage.failWrites();
    await pressButton('See my score');
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('saves on retry without closing Crisis', async () => {
    const services = await enterAnswers('phq9', SELF_HARM_ANSWERS);
    services.storage.failWrites();
    await pressButton('See my score');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readResults(services)).toHaveLength(1);
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('does not open Crisis when it is zero', async () => {
    await completeQuestionnaire('phq9', buildAnswers('phq9', 24));
    await pressButton('Done');
    expect(queryCrisisHeading()).toBeNull();
  });

  test('does not open Crisis after a result from the history', async () => {
    await openPastResult('phq9', { '2026-12-03': 25 });
    expect(screen.getByText('Thank you for being honest')).toBeOnTheScreen();
    await pressButton('Go back');
    expect(queryCrisisHeading()).toBeNull();
  });
});

describe('a result', () => {
  const IMPROVING_TOTALS = { '2026-12-03': 17, '2026-12-17': 10, '2026-12-31': 8 };

  test.each([
    ['the next step', /Try Anchor points when worry shows up/],
    ['that it is not a diagnosis', 'This is a guide, not a diagnosis.'],
    ['the comparison with the previous score', '2 points lower than last time'],
    ['the comparison with the first score', '9 points lower than your first score'],
    ['the link to the report', 'Share with your worker'],
  ])('shows %s', async (_, text) => {
    await openPastResult('gad7', IMPROVING_TOTALS);
    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('offers a way to talk after a worse score', async () => {
    await openPastResult('gad7', { '2026-12-03': 8, '2026-12-17': 12 });
    await pressButton('Talk to someone');
    expect(queryCrisisHeading()).toBeOnTheScreen();
  });

  test('does not treat a rise below the reliable change as worse', async () => {
    await openPastResult('gad7', { '2026-12-03': 8, '2026-12-17': 11 });
    expect(screen.queryByText('Go gently with yourself')).toBeNull();
  });
});

describe('the assessment screen', () => {
  test.each(questionnaires)('shows the attribution of $title', async ({ id, attribution }) => {
    await openAssessment(id);
    expect(screen.getByText(attribution)).toBeOnTheScreen();
  });

  test('flags a repeat before it starts, 13 days after a result', async () => {
    await openAssessment('gad7', { '2027-01-01': 8 });
    expect(screen.getByText(/best to wait until Friday 15 January/)).toBeOnTheScreen();
  });

  test('does not flag a repeat 14 days after a result', async () => {
    await openAssessment('gad7', { '2026-12-31': 8 });
    expect(screen.queryByText('You took this recently')).toBeNull();
  });

  test('lists results newest first, and flags an early repeat', async () => {
    await openAssessment('gad7', { '2026-12-03': 17, '2026-12-10': 12 });
    const rows = screen.getAllByRole('button', { name: /, \d+ out of / });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      '10 Dec 2026, 12 out of 21, Moderate, Repeated within 14 days',
      '3 Dec 2026, 17 out of 21, Severe',
    ]);
  });

  test('mounts only the first rows of a ten-year history', async () => {
    const entries = Array.from({ length: 260 }, (_, index) => [
      addDays('2017-01-01', index * 14),
      index % 22,
    ]);
    await openAssessment('gad7', Object.fromEntries(entries));
    expect(screen.getAllByRole('button', { name: /, \d+ out of / }).length).toBeLessThan(30);
  });
});

test('shows the latest score in the list', async () => {
  await renderApp({ seed: seedResults('gad7', { '2026-12-03': 17, '2027-01-13': 8 }) });
  await openTab('Tools', 'Assessments');
  const name = 'Anxiety (GAD-7). Yesterday: 8 out of 21, Mild';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

describe('the offer on Today', () => {
  const GROUP_PROFILE = { mode: 'group', programmeWeek: 1 };
  const queryOffer = () => screen.queryByRole('heading', { name: 'How have things been?' });

  test('is absent in self-help mode before a first result', async () => {
    await renderApp();
    expect(queryOffer()).toBeNull();
  });

  test('is present in group mode before a first result', async () => {
    await renderApp({ profile: GROUP_PROFILE });
    expect(queryOffer()).toBeOnTheScreen();
  });

  test('is absent within the recall period', async () => {
    await renderApp({ seed: seedResults('gad7', { '2027-01-01': 8 }) });
    expect(queryOffer()).toBeNull();
  });

  test('opens the questionnaire that is due', async () => {
    await renderApp({ seed: seedResults('gad7', { '2026-12-31': 8 }) });
    await pressButton(/^Take a look/);
    expect(screen.getByRole('heading', { name: 'About the GAD-7' })).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderApp({ profile: GROUP_PROFILE });
    await pressButton('Not now, Low mood (PHQ-9)');
    await restartApp(services);
    expect(queryOffer()).toBeNull();
  });
});
