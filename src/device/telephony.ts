import { Linking, Platform } from 'react-native';

import type { Telephony } from '../services/services';

/** Keeps the digits and a leading plus. The trunk prefix in `+44 (0)20 …` must not be dialled. */
function normaliseNumber(number: string): string {
  const isInternational = /^[\s(]*\+/.test(number);
  const digits = (isInternational ? number.replace('(0)', '') : number).replace(/\D/g, '');
  if (!digits) throw new RangeError('number must contain a digit');
  return isInternational ? `+${digits}` : digits;
}

// `canOpenURL` is not consulted: without manifest entries it denies schemes that do open.
async function openUrl(url: string): Promise<void> {
  const result: unknown = await Linking.openURL(url);
  if (result === false) throw new Error('Linking.openURL resolved to false');
}

export const telephony: Telephony = {
  async openDialler(number) {
    await openUrl(`tel:${normaliseNumber(number)}`);
  },
  async openTextMessage(number, body) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    const query = body ? `${separator}body=${encodeURIComponent(body)}` : '';
    await openUrl(`sms:${normaliseNumber(number)}${query}`);
  },
};
