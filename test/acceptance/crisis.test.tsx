import { screen } from '@testing-library/react-native';

import { crisisRegions } from '../../src/content/crisis-regions';
import { renderApp, restartApp } from '../render-app';
import {
  openTab,
  pressAndroidBack,
  pressButton,
  pressControl,
  testOnAndroid,
} from '../user-actions';

const ACTION_PREFIX = /^(Call|Text( \w+ to)?) /;

async function openCrisis(options?) {
  const services = await renderApp(options);
  await pressButton('Get help');
  return services;
}

async function chooseRegion(name) {
  await pressButton(/^Region,/);
  await pressControl('radio', name);
}

test.each(['Today', 'Sessions', 'Tools', 'Progress'])(
  'acceptance check 9: opens the dialler from the %s tab',
  async (tabName) => {
    const services = await renderApp();
    await openTab(tabName);
    await pressButton('Get help');
    await pressButton('Call 116 123, Samaritans');
    expect(services.telephony.dialledNumbers).toEqual(['116 123']);
  },
);

test.each(crisisRegions)('shows every number of region $code', async ({ code, contacts }) => {
  await openCrisis({ regionCode: code });
  const buttons = screen.getAllByRole('button', { name: /^(Call|Text) .+, / });
  const labels = buttons.map(({ props }) => props.accessibilityLabel.replace(ACTION_PREFIX, ''));
  const expectedLabels = contacts.map(({ number, label }) => `${number}, ${label}`);
  expect(labels.sort()).toEqual(expectedLabels.sort());
});

test('shows only the fallback number for an unlisted region', async () => {
  await openCrisis({ regionCode: 'JP' });
  expect(screen.getByRole('button', { name: /^Call / })).toHaveTextContent('Call 112');
});

test('lists the lines of each UK nation after the UK-wide lines', async () => {
  await openCrisis();
  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings.slice(headings.indexOf('FRANK'), headings.indexOf('Lifeline') + 1)).toEqual([
    'FRANK',
    'England',
    'Drinkline',
    'Scotland',
    'Breathing Space',
    'Wales',
    'C.A.L.L.',
    'DAN 24/7',
    'Northern Ireland',
    'Lifeline',
  ]);
});

test('starts a text message with the keyword of the line', async () => {
  const services = await openCrisis();
  await pressButton(/^Text SHOUT/);
  expect(services.telephony.textMessages).toEqual([{ number: '85258', body: 'SHOUT' }]);
});

test('spells out the number when the dialler does not open', async () => {
  const services = await openCrisis();
  services.telephony.error = new Error('no dialler');
  await pressButton(/^Call 999/);
  expect(screen.getByRole('alert')).toHaveTextContent(/use any phone\.\sCall 999/);
});

test.each(['Signs of an overdose', 'Signs of dangerous withdrawal'])('shows "%s"', async (name) => {
  await openCrisis();
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});

test('keeps the chosen region after a restart', async () => {
  const services = await openCrisis();
  await chooseRegion('Australia');
  await restartApp(services);
  await pressButton('Get help');
  expect(screen.getByRole('button', { name: /^Call 000/ })).toBeOnTheScreen();
});

test('shows the numbers of the chosen region when the choice cannot be saved', async () => {
  const services = await openCrisis();
  services.storage.failWrites();
  await chooseRegion('Australia');
  expect(screen.getByRole('button', { name: /^Call 000/ })).toBeOnTheScreen();
});

describe('shortcuts', () => {
  const getFirstSectionTitle = () =>
    screen.getAllByRole('heading', { name: /^(Signs of|Samaritans)/ })[0].props.children;

  test.each(['Signs of an overdose', 'Signs of dangerous withdrawal'])(
    'moves "%s" above the helplines',
    async (name) => {
      await openCrisis();
      await pressButton(name);
      expect(getFirstSectionTitle()).toBe(name);
    },
  );

  test('puts the helplines first again on a second press', async () => {
    await openCrisis();
    await pressButton('Signs of an overdose');
    await pressButton('Signs of an overdose');
    expect(getFirstSectionTitle()).toBe('Samaritans');
  });

  test('opens the urge skill', async () => {
    await openCrisis();
    await pressButton('Help with an urge');
    expect(screen.getByRole('button', { name: 'Next step' })).toBeOnTheScreen();
  });
});

test('returns to the numbers from the help button of the region sheet', async () => {
  await openCrisis();
  await pressButton(/^Region,/);
  await pressButton('Get help');
  expect(screen.getByRole('button', { name: /^Call 999/ })).toBeOnTheScreen();
});

testOnAndroid('closes only the top sheet on Back', async () => {
  await openCrisis();
  await pressButton(/^Region,/);
  await pressAndroidBack();
  expect(screen.getByRole('heading', { name: 'Get help now' })).toBeOnTheScreen();
});
