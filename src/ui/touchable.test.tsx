import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Touchable } from './touchable';

test.each([
  ['tab', Platform.OS === 'ios' ? 'tab' : undefined],
  ['button', undefined],
])('gives the %s role the accessibility value %s', (role, expectedText) => {
  render(<Touchable role={role} label="Today" onPress={jest.fn()} />);
  expect(screen.getByRole(role).props.accessibilityValue.text).toBe(expectedText);
});
