import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import {
  completeQuestionnaire,
  enterAnswers,
  openPastResult,
  queryCrisisHeading,
  readResults,
} from '../assessment-actions';
import { flushUpdates } from '../render-app';
import { buildAnswers } from '../seed-assessments';
import { pressAndroidBack, pressButton, pressButtonTwice, testOnAndroid } from '../user-actions';

const SELF_HARM_ANSWERS = [0, 0, 0, 0, 0, 0, 0, 0, 1];

/** Emits the event of the native stack for an iOS swipe that `usePreventRemove` blocked. */
function swipeBack() {
  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);
  expect(topScreen.props.preventNativeDismiss).toBe(true);
  const event = { nativeEvent: { dismissCount: 1 } };
  return flushUpdates(() => topScreen.props.onNativeDismissCancelled(event));
}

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

  test('announces the message of support in place of the score', async () => {
    await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^Thank you for being honest/),
    );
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

  test('says that help follows when it asks before discarding', async () => {
    await enterAnswers('phq9', SELF_HARM_ANSWERS);
    await pressButton('Close');
    expect(screen.getByText(/Next you’ll see who you can talk to/)).toBeOnTheScreen();
  });

  test('opens Crisis when a tapped reminder closes the result', async () => {
    const services = await completeQuestionnaire('phq9', SELF_HARM_ANSWERS);
    await flushUpdates(() => services.notifications.emitTap());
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

  test('keeps the message of support on a result from the history', async () => {
    await openPastResult('phq9', { '2026-12-03': 25 });
    expect(screen.getByText('Thank you for being honest')).toBeOnTheScreen();
  });

  test('does not open Crisis after a result from the history', async () => {
    await openPastResult('phq9', { '2026-12-03': 25 });
    await pressButton('Go back');
    expect(queryCrisisHeading()).toBeNull();
  });
});
