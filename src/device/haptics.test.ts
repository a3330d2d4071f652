import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => undefined),
  selectionAsync: jest.fn(async () => undefined),
}));

test('plays the selection feedback', () => {
  haptics.playSelection();
  expect(selectionAsync).toHaveBeenCalled();
});

test('plays the success feedback', () => {
  haptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});
