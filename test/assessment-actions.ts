import { fireEvent, screen } from '@testing-library/react-native';

import { getQuestionnaire } from '../src/content/questionnaires';
import type { FakeServices } from './fakes/create-fake-services';
import { flushUpdates, readStoredState, renderApp } from './render-app';
import { seedResults } from './seed-assessments';
import { openTab, pressButton, pressControl } from './user-actions';

type TotalsByDate = Record<string, number>;

export async function openAssessment(questionnaireId: string, totalsByDate: TotalsByDate = {}) {
  const services = await renderApp({ seed: seedResults(questionnaireId, totalsByDate) });
  await openTab('Tools', 'Assessments');
  await pressButton(new RegExp(`^${getQuestionnaire(questionnaireId).topic} \\(`));
  return services;
}

export async function startQuestionnaire(questionnaireId: string, totalsByDate?: TotalsByDate) {
  const services = await openAssessment(questionnaireId, totalsByDate);
  await pressButton(/^(Start|Take it again)$/);
  return services;
}

/** Stays on the item of the last answer. */
export async function enterAnswers(
  questionnaireId: string,
  answers: number[],
  totalsByDate?: TotalsByDate,
) {
  const services = await startQuestionnaire(questionnaireId, totalsByDate);
  const { options } = getQuestionnaire(questionnaireId);
  for (const [itemIndex, answer] of answers.entries()) {
    if (itemIndex > 0) await pressButton('Next');
    await pressControl('radio', options[answer].label);
  }
  return services;
}

export async function completeQuestionnaire(
  questionnaireId: string,
  answers: number[],
  totalsByDate?: TotalsByDate,
) {
  const services = await enterAnswers(questionnaireId, answers, totalsByDate);
  await pressButton('See my score');
  return services;
}

/** Opens the result of the last date in `totalsByDate`. */
export async function openPastResult(questionnaireId: string, totalsByDate: TotalsByDate) {
  await openAssessment(questionnaireId, totalsByDate);
  const [latestRow] = screen.getAllByRole('button', { name: /, \d+ out of / });
  await flushUpdates(() => fireEvent.press(latestRow));
}

export function readResults(services: FakeServices) {
  return readStoredState(services).assessmentResults;
}

export function queryCrisisHeading() {
  return screen.queryByRole('heading', { name: 'Get help now' });
}
