import type { Telephony } from '../../src/services/services';

export interface FakeTelephony extends Telephony {
  dialledNumbers: string[];
  textMessages: { number: string; body?: string }[];
  /** While set, both methods reject with it and record nothing. */
  error: Error | undefined;
}

export function createFakeTelephony(): FakeTelephony {
  const telephony: FakeTelephony = {
    dialledNumbers: [],
    textMessages: [],
    error: undefined,
    async openDialler(number) {
      if (telephony.error) throw telephony.error;
      telephony.dialledNumbers.push(number);
    },
    async openTextMessage(number, body) {
      if (telephony.error) throw telephony.error;
      telephony.textMessages.push({ number, body });
    },
  };
  return telephony;
}
