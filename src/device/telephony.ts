import { Linking, Platform } from 'react-native';

import { parsePhoneNumber } from '../domain/phone-numbers';
import type { Telephony } from '../services/services';

function getDiallableNumber(number: string): string {
  const diallableNumber = parsePhoneNumber(number);
  if (!diallableNumber) throw new RangeError(`number must be a phone number, got ${number}`);
  return diallableNumber;
}

// `canOpenURL` is not consulted: without manifest entries it denies schemes that do open.
async function openUrl(url: string): Promise<void> {
  const result: unknown = await Linking.openURL(url);
  if (result === false) throw new Error('Linking.openURL resolved to false');
}

export const telephony: Telephony = {
  async openDialler(number) {
    await openUrl(`tel:${getDiallableNumber(number)}`);
  },
  async openTextMessage(number, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
    await openUrl(`sms:${getDiallableNumber(number)}${query}`);
  },
};
