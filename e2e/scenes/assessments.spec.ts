import { getQuestionnaire } from '../../src/content/questionnaires';
import { addDays } from '../../src/domain/dates';
import { buildAnswers, seedResults } from '../../test/seed-assessments';
import { defineScene } from '../support/define-scene';
import { openTab, pressButton, pressControl } from '../support/user-actions';

const IMPROVING_TOTALS = { '2026-12-03': 17, '2026-12-17': 14, '2026-12-31': 10 };

async function openAssessment(page, questionnaireId) {
  await openTab(page, 'Tools', 'Assessments');
  await pressButton(page, new RegExp(`^${getQuestionnaire(questionnaireId).topic} \\(`));
}

/** Stays on the item of the last answer. */
async function enterAnswers(page, questionnaireId, answers) {
  await openAssessment(page, questionnaireId);
  await pressButton(page, /^(Start|Take it again)$/);
  const { options } = getQuestionnaire(questionnaireId);
  for (const [itemIndex, answer] of answers.entries()) {
    if (itemIndex > 0) await pressButton(page, 'Next');
    await pressControl(page, 'radio', options[answer].label);
  }
}

async function completeQuestionnaire(page, questionnaireId, answers) {
  await enterAnswers(page, questionnaireId, answers);
  await pressButton(page, 'See my score');
}

defineScene('assessments', {
  seed: seedResults('gad7', IMPROVING_TOTALS),
  navigate: (page) => openTab(page, 'Tools', 'Assessments'),
  expectedText: '10 out of 21',
});

defineScene('assessment-offer', {
  seed: seedResults('gad7', IMPROVING_TOTALS),
  expectedText: 'How have things been?',
});

defineScene('assessment-first-use', {
  navigate: (page) => openAssessment(page, 'gad7'),
  expectedText: 'About the GAD-7',
});

defineScene('assessment-recent', {
  seed: seedResults('phq9', {
    '2026-11-12': 21,
    '2026-12-17': 16,
    '2027-01-04': 9,
    '2027-01-11': 11,
  }),
  navigate: (page) => openAssessment(page, 'phq9'),
  expectedText: 'You took this recently',
});

defineScene('assessment-long-history', {
  seed: seedResults(
    'k6',
    Object.fromEntries(
      Array.from({ length: 36 }, (_, index) => [
        addDays('2024-01-10', index * 30),
        Math.round(19 - index * 0.4 + 3 * Math.sin(index)),
      ]),
    ),
  ),
  navigate: (page) => openAssessment(page, 'k6'),
  expectedText: '36 scores',
});

defineScene('questionnaire-item', {
  navigate: (page) => enterAnswers(page, 'gad7', [2, 1, 0, 1]),
  expectedText: 'Question 4 of 7',
});

defineScene('questionnaire-longest-item', {
  async navigate(page) {
    await enterAnswers(page, 'phq9', [1, 1, 1, 1, 1, 1, 1]);
    await pressButton(page, 'Next');
  },
  expectedText: 'Moving or speaking so slowly',
});

defineScene('questionnaire-self-harm-item', {
  navigate: (page) => enterAnswers(page, 'phq9', buildAnswers('phq9', 0)),
  expectedText: 'To talk to someone, tap Get help',
});

defineScene('questionnaire-save-failed', {
  query: 'fault=write',
  navigate: (page) => completeQuestionnaire(page, 'k6', buildAnswers('k6', 9)),
  expectedText: 'Your answers are still here',
});

defineScene('questionnaire-discard', {
  async navigate(page) {
    await enterAnswers(page, 'gad7', [1]);
    await pressButton(page, 'Close');
  },
  expectedText: 'Stop for now?',
});

defineScene('assessment-result', {
  seed: seedResults('gad7', IMPROVING_TOTALS),
  navigate: (page) => completeQuestionnaire(page, 'gad7', buildAnswers('gad7', 8)),
  expectedText: /^Done$/,
});

defineScene('assessment-result-self-harm', {
  navigate: (page) => completeQuestionnaire(page, 'phq9', [2, 2, 2, 2, 2, 2, 2, 1, 1]),
  expectedText: 'See who can help',
});

defineScene('assessment-result-worse', {
  seed: seedResults('gad7', { '2026-12-17': 0, '2026-12-28': 21 }),
  async navigate(page) {
    await openAssessment(page, 'gad7');
    await pressButton(page, /^28 Dec 2026/);
  },
  expectedText: 'Go gently with yourself',
});
