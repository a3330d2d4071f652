import { screen } from '@testing-library/react-native';

import { saveSafetyPlan } from '../../src/store/actions/safety-plan';
import { createStore } from '../../src/store/create-store';
import { createFakeServices } from '../fakes/create-fake-services';
import { launchApp, readStoredState, renderApp } from '../render-app';
import { enterText, openTab, pressButton, pressButtonTwice, pressControl } from '../user-actions';

const SISTER = { id: 'sister', name: 'My sister', number: '07700 900123' };
const FIRST_LINE = 'Your own words, line 1';

function buildContacts(count) {
  return Array.from({ length: count }, (_, index) => ({
    id: `contact-${index}`,
    name: `Friend ${index}`,
    number: `07700 90010${index}`,
  }));
}

function renderWithPlan(plan?) {
  return renderApp({ seed: (store) => plan && saveSafetyPlan(store, plan) });
}

async function openPlan(plan?) {
  const services = await renderWithPlan(plan);
  await openTab('Tools');
  await pressButton(/^My plan\./);
  return services;
}

async function openForm(buttonName, plan?) {
  const services = await openPlan(plan);
  await pressButton(buttonName);
  return services;
}

async function saveContact(name, number) {
  const services = await openForm(/^People I can call/);
  await enterText('Name, person 1', name);
  await enterText('Phone number, person 1', number);
  await pressButton('Save to my plan');
  return services;
}

describe('text sections', () => {
  test('shows a tapped suggestion in the plan', async () => {
    await openForm('Start my plan');
    await pressControl('checkbox', 'Payday');
    await pressButton('Save to my plan');
    expect(screen.queryByRole('checkbox')).toBeNull();
    expect(screen.getByText('Payday')).toBeOnTheScreen();
  });

  test('stores the user’s own words trimmed and before the suggestions', async () => {
    const services = await openForm(/^Why I keep going/);
    await pressControl('checkbox', 'My health');
    await enterText(FIRST_LINE, '  Café with Siân 🙂 ');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.reasons).toEqual([
      'Café with Siân 🙂',
      'My health',
    ]);
  });

  test('removes an unticked suggestion', async () => {
    const services = await openForm('Edit Why I keep going', { reasons: ['My niece', 'My pet'] });
    await pressControl('checkbox', 'My pet');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.reasons).toEqual(['My niece']);
  });

  test('removes the chosen line', async () => {
    const services = await openForm('Edit Why I keep going', { reasons: ['One', 'Two', 'Three'] });
    await pressButton('Remove line 2');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.reasons).toEqual(['One', 'Three']);
  });

  test('rejects a line of 121 characters', async () => {
    await openForm('Start my plan');
    await enterText(FIRST_LINE, 'a'.repeat(121));
    await pressButton('Save to my plan');
    expect(screen.getByRole('alert')).toHaveTextContent(/120 characters or fewer/);
  });

  test('saves on Retry after a failed write', async () => {
    const services = await openForm('Start my plan');
    await enterText(FIRST_LINE, 'Staying in bed');
    services.storage.failWrites();
    await pressButton('Save to my plan');
    services.storage.restoreWrites();
    await pressButton('Retry');
    expect(readStoredState(services).safetyPlan.warningSigns).toEqual(['Staying in bed']);
  });

  test('asks before leaving a changed form', async () => {
    await openForm('Start my plan');
    await pressControl('checkbox', 'Payday');
    await pressButton('Close');
    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });

  test('keeps typed text across Get help', async () => {
    await openForm('Start my plan');
    await enterText(FIRST_LINE, 'Staying in bed');
    await pressButton('Get help');
    await pressButton('Go back');
    expect(screen.getByLabelText(FIRST_LINE)).toHaveDisplayValue('Staying in bed');
  });

  test('closes only the form on a double tap of Save', async () => {
    await openForm('Start my plan');
    await pressControl('checkbox', 'Payday');
    await pressButtonTwice('Save to my plan');
    expect(screen.getByRole('button', { name: 'Edit My warning signs' })).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test.each(['07700 900123', '+44 (0)20 7946-0018', '(555) 010.0199'])(
    'calls %s as it was typed',
    async (number) => {
      const services = await saveContact('My sister', number);
      await pressButton(`Call ${number}, My sister`);
      expect(services.telephony.dialledNumbers).toEqual([number]);
    },
  );

  test.each([
    ['My sister', 'ask mum', /Add one phone number/],
    ['My sister', '', /Add one phone number/],
    ['  ', '07700 900123', /Add a name/],
  ])('rejects name "%s" with number "%s"', async (name, number, expectedMessage) => {
    await saveContact(name, number);
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('fills the name from a suggestion', async () => {
    await openForm(/^People I can call/);
    await pressControl('radio', 'My worker');
    expect(screen.getByLabelText('Name, person 1')).toHaveDisplayValue('My worker');
  });

  test('does not store a blank row', async () => {
    const services = await openForm('Edit People I can call', { contacts: [SISTER] });
    await pressButton('Add a person');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.contacts).toEqual([SISTER]);
  });

  test('removes the last contact', async () => {
    const services = await openForm('Edit People I can call', { contacts: [SISTER] });
    await pressButton('Remove person 1');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.contacts).toEqual([]);
  });

  test('explains the limit of five contacts', async () => {
    await openForm('Edit People I can call', { contacts: buildContacts(5) });
    expect(screen.getByText(/There is room for 5/)).toBeOnTheScreen();
  });
});

describe('on Crisis', () => {
  test('shows nothing for an empty plan', async () => {
    await renderWithPlan({ reasons: [] });
    await pressButton('Get help');
    expect(screen.queryByRole('heading', { name: 'My plan' })).toBeNull();
  });

  test('lists two contacts between the emergency number and the helplines', async () => {
    await renderWithPlan({ contacts: buildContacts(3) });
    await pressButton('Get help');
    const labels = screen
      .getAllByRole('button', { name: /^Call .+, / })
      .map((button) => button.props.accessibilityLabel.split(',')[0]);
    expect(labels.slice(0, 4)).toEqual([
      'Call 999',
      'Call 07700 900100',
      'Call 07700 900101',
      'Call 116 123',
    ]);
  });

  test('calls a contact in one tap', async () => {
    const services = await renderWithPlan({ contacts: [SISTER] });
    await pressButton('Get help');
    await pressButton('Call 07700 900123, My sister');
    expect(services.telephony.dialledNumbers).toEqual(['07700 900123']);
  });

  test('edits the plan without a profile', async () => {
    const services = createFakeServices();
    saveSafetyPlan(createStore(services), { contacts: [SISTER] });
    await launchApp(services);
    await pressButton('Get help');
    await pressButton('Open my plan');
    await pressButton(/^My anchor points/);
    await pressControl('checkbox', 'A shower');
    await pressButton('Save to my plan');
    expect(readStoredState(services).safetyPlan.anchorPoints).toEqual(['A shower']);
  });
});
