import { Linking, Platform } from 'react-native';

import { telephony } from './telephony';

const openURL = jest.mocked(Linking.openURL);

beforeEach(() => openURL.mockReset());

test.each([
  ['116 123', 'tel:116123'],
  ['000', 'tel:000'],
  ['1-800-662-4357', 'tel:18006624357'],
  ['(020) 7946 0000', 'tel:02079460000'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+44) 7700 900123', 'tel:+447700900123'],
  ['\u202A+44 7700 900123\u202C', 'tel:+447700900123'],
])('dials %s as %s', async (number, expectedUrl) => {
  await telephony.openDialler(number);
  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('dials even when canOpenURL denies the scheme', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  await telephony.openDialler('999');
  expect(openURL).toHaveBeenCalled();
});

test.each(['+', '123?body=x'])('rejects %s, which is not a phone number', async (number) => {
  await expect(telephony.openDialler(number)).rejects.toThrow('must be a phone number');
});

test('rejects when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('no activity'));
  await expect(telephony.openDialler('999')).rejects.toThrow('no activity');
});

test('rejects when openURL resolves to false', async () => {
  openURL.mockResolvedValue(false);
  await expect(telephony.openDialler('999')).rejects.toThrow('resolved to false');
});

test('encodes a text body after the platform’s separator', async () => {
  await telephony.openTextMessage('85258', 'a & b');
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({ ios: 'sms:85258&body=a%20%26%20b', android: 'sms:85258?body=a%20%26%20b' }),
  );
});

test('omits the separator without a text body', async () => {
  await telephony.openTextMessage('1737');
  expect(openURL).toHaveBeenCalledWith('sms:1737');
});
