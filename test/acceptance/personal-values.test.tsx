import { screen } from '@testing-library/react-native';

import { savePersonalValues } from '../../src/store/actions/personal-values';
import { readStoredState, renderApp } from '../render-app';
import { enterText, openTab, pressButton, pressControl } from '../user-actions';

const CUSTOM_LABEL = 'Write your own';
const FIVE_VALUES = ['Health', 'Family', 'Calm', 'Fun', 'Trust'];

async function openValues(labels = []) {
  const services = await renderApp({ seed: (store) => savePersonalValues(store, labels) });
  await openTab('Progress');
  await pressButton(/^What matters to me/);
  return services;
}

async function addCustomValue(text) {
  await enterText(CUSTOM_LABEL, text);
  await pressButton('Add to my values');
}

const readValues = (services) => readStoredState(services).personalValues;

test('shows the saved values on the link', async () => {
  await openValues();
  await pressControl('checkbox', 'Family. Being there for the people I call family');
  await pressControl('checkbox', /^Nature/);
  await pressButton('Save my values');
  const name = 'What matters to me. Family · Nature';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('lists the saved values first', async () => {
  await openValues(['My music']);
  expect(screen.getAllByRole('checkbox')[0]).toHaveAccessibleName('My music. In my own words');
});

test('removes an unticked value', async () => {
  const services = await openValues(['Health', 'Fun']);
  await pressControl('checkbox', /^Health/);
  await pressButton('Save my values');
  expect(readValues(services)).toEqual(['Fun']);
});

test('disables the other values once five are chosen', async () => {
  await openValues(FIVE_VALUES);
  expect(screen.getAllByRole('checkbox', { disabled: false })).toHaveLength(5);
});

test('ticks a value that the user writes', async () => {
  await openValues();
  await addCustomValue(' My music ');
  expect(screen.getByRole('checkbox', { name: /^My music\./ })).toBeChecked();
});

test('ticks the listed value when the written one differs only in case', async () => {
  await openValues();
  await addCustomValue('health');
  expect(screen.getByRole('checkbox', { name: /^health/i })).toBeChecked();
});

test('saves a written value that was not added first', async () => {
  const services = await openValues(['Health']);
  await enterText(CUSTOM_LABEL, 'My music');
  await pressButton('Save my values');
  expect(readValues(services)).toEqual(['Health', 'My music']);
});

test.each([
  ['a sixth value', FIVE_VALUES, 'My music', /Untick one to make room/],
  ['a value of 31 characters', [], 'a'.repeat(31), /30 characters or fewer/],
])('refuses %s', async (_, labels, text, expectedMessage) => {
  await openValues(labels);
  await addCustomValue(text);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('saves on Retry what was chosen after a failed write', async () => {
  const services = await openValues();
  await pressControl('checkbox', /^Health/);
  services.storage.failWrites();
  await pressButton('Save my values');
  services.storage.restoreWrites();
  await pressControl('checkbox', /^Calm/);
  await pressButton('Retry');
  expect(readValues(services)).toEqual(['Health', 'Calm']);
});

test('asks before discarding a changed selection', async () => {
  await openValues();
  await pressControl('checkbox', /^Health/);
  await pressButton('Go back');
  expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
});

test('keeps typed text through a visit to Get help', async () => {
  await openValues();
  await enterText(CUSTOM_LABEL, 'My music');
  await pressButton('Get help');
  await pressButton('Go back');
  expect(screen.getByLabelText(CUSTOM_LABEL)).toHaveDisplayValue('My music');
});
