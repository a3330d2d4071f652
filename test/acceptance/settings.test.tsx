import { screen } from '@testing-library/react-native';

import { questionnaires } from '../../src/content/questionnaires';
import { readStoredState } from '../render-app';
import { renderSettings, selectPickerValue } from '../settings-helpers';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  toggleSwitch,
} from '../user-actions';

const NAME_LABEL = 'First name or nickname';

describe('name', () => {
  async function editName(text) {
    const services = await renderSettings({ profile: { nickname: 'Sam' } });
    await pressButton('Name, Sam');
    await enterText(NAME_LABEL, text);
    return services;
  }

  test('shows the saved name in Settings', async () => {
    await editName('Alex');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Name, Alex' })).toBeOnTheScreen();
  });

  test('removes a name that is only spaces', async () => {
    await editName('   ');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Name, Not set' })).toBeOnTheScreen();
  });

  test('closes only the form on a double tap', async () => {
    await editName('Alex');
    await pressButtonTwice('Save');
    expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  });

  test('asks before discarding a change', async () => {
    await editName('Alex');
    await pressButton('Close');
    expect(screen.getByRole('heading', { name: 'Leave without saving?' })).toBeOnTheScreen();
  });

  test('keeps the form and offers Retry when the write fails', async () => {
    const services = await editName('Alex');
    services.storage.failWrites();
    await pressButton('Save');
    expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Alex');
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  test('saves while the stored start date is in the future', async () => {
    const services = await renderSettings({ profile: { recoveryStartDate: '2027-01-14' } });
    services.clock.setTime('2027-01-13T20:00');
    await pressButton(/^Name,/);
    await enterText(NAME_LABEL, 'Alex');
    await pressButton('Save');
    expect(readStoredState(services).profile.nickname).toBe('Alex');
  });
});

describe('start date', () => {
  async function renderStartDateForm() {
    const services = await renderSettings({ profile: { recoveryStartDate: '2026-11-28' } });
    await pressButton('Start date, 28 Nov 2026');
    return services;
  }

  test('previews the count of the chosen date', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-04');
    expect(screen.getByText('10 days so far')).toBeOnTheScreen();
  });

  test('saves a new date', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-04');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Start date, 4 Jan 2027' })).toBeOnTheScreen();
  });

  test('removes the date', async () => {
    await renderStartDateForm();
    await pressButton('Clear the date');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Start date, Not set' })).toBeOnTheScreen();
  });

  test('rejects a future date beside the field', async () => {
    const services = await renderStartDateForm();
    await selectPickerValue(services, /^Recovery start date/, '2027-01-15');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose today or an earlier date.');
  });

  test('hides the counter from Today', async () => {
    await renderSettings({ profile: { recoveryStartDate: '2026-11-28' } });
    await toggleSwitch('Show my day count');
    await pressButton('Go back');
    expect(screen.queryByRole('button', { name: '47 days in recovery' })).not.toBeOnTheScreen();
  });
});

describe('programme', () => {
  test('saves group mode with its week', async () => {
    await renderSettings();
    await pressButton('Programme, On my own');
    await pressControl('radio', /^With a group/);
    await pressControl('radio', 'Week 5');
    await pressButton('Save');
    expect(screen.getByText('With a group, week 5')).toBeOnTheScreen();
  });

  test('saves self-help mode', async () => {
    const services = await renderSettings({ profile: { mode: 'group', programmeWeek: 4 } });
    await pressButton(/^Programme,/);
    await pressControl('radio', /^On my own/);
    await pressButton('Save');
    expect(readStoredState(services).profile.mode).toBe('self_help');
  });
});

test('shows the numbers of the chosen region on Crisis', async () => {
  await renderSettings();
  await pressButton('Region, United Kingdom');
  await pressControl('radio', 'United States');
  await pressButton('Get help');
  expect(screen.getByRole('button', { name: /^Call 911/ })).toBeOnTheScreen();
});

describe('About and privacy', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton('About and privacy');
  });

  test.each([
    'Encrypted on this phone',
    'makes no network requests',
    'no account and no analytics',
    'Those files are not encrypted',
    'Not a substitute for care',
    'The voice is synthetic',
  ])('states "%s"', (fact) => {
    expect(screen.getByText(fact, { exact: false })).toBeOnTheScreen();
  });

  test('credits each questionnaire', () => {
    for (const { attribution, citation } of questionnaires) {
      expect(screen.getByText(`${attribution} ${citation}`)).toBeOnTheScreen();
    }
  });
});
