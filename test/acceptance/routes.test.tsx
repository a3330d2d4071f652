import { screen } from '@testing-library/react-native';

import { seedSampleData } from '../../dev/sample-data';
import { TabNavigator } from '../../src/root/tab-navigator';
import { flushUpdates, readStoredState, renderApp } from '../render-app';
import { pressButton } from '../user-actions';

function getRouteParams({ goals, assessmentResults }) {
  return {
    Session: { sessionId: 'week-01' },
    Skill: { skillId: 'anchor-points' },
    Exercise: { exerciseId: 'leaves-on-a-stream' },
    Assessment: { questionnaireId: 'gad7' },
    Questionnaire: { questionnaireId: 'gad7' },
    AssessmentResult: { resultId: assessmentResults[0].id },
    Goal: { goalId: goals[0].id },
    SafetyPlanForm: { section: 'contacts' },
  };
}

test('opens Crisis with one tap from every route of the stack', async () => {
  const services = await renderApp({ seed: seedSampleData });
  const paramsByRoute = getRouteParams(readStoredState(services));
  // Reading the names from the navigator makes a new route part of this test.
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
  const routeNames = navigation.getState().routeNames.filter((name) => name !== 'Crisis');

  for (const routeName of routeNames) {
    await flushUpdates(() => navigation.navigate(routeName, paramsByRoute[routeName]));
    await pressButton('Get help');
    const topRoutes = navigation.getState().routes.slice(-2);
    expect(topRoutes.map(({ name }) => name)).toEqual([routeName, 'Crisis']);
    await flushUpdates(() => navigation.popTo('Tabs'));
  }
});
