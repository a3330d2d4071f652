import { fireEvent, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';

import { questionnaires } from '../../src/content/questionnaires';
import {
  completeQuestionnaire,
  enterAnswers,
  readResults,
  startQuestionnaire,
} from '../assessment-actions';
import { buildAnswers } from '../seed-assessments';
import {
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressControl,
  testOnAndroid,
} from '../user-actions';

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
