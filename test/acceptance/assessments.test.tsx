import { screen } from '@testing-library/react-native';

import { questionnaires } from '../../src/content/questionnaires';
import { addDays } from '../../src/domain/dates';
import { openAssessment, openPastResult, queryCrisisHeading } from '../assessment-actions';
import { renderApp, restartApp } from '../render-app';
import { seedResults } from '../seed-assessments';
import { openTab, pressButton } from '../user-actions';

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

  test('explains two comparisons of the same kind once', async () => {
    await openPastResult('gad7', { '2026-12-03': 8, '2026-12-17': 4, '2026-12-31': 16 });
    expect(screen.getAllByText('Things seem harder than they were.')).toHaveLength(1);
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
