import Constants from 'expo-constants';
import { Linking } from 'react-native';

import { SystemLinkOpener } from '../../src/adapters/SystemLinkOpener';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

const linkOpener = new SystemLinkOpener();

test('opens the configured privacy policy', async () => {
  Constants.expoConfig.extra = { privacyPolicyUrl: 'https://publisher.test/privacy' };

  await linkOpener.openPrivacyPolicy();

  expect(Linking.openURL).toHaveBeenCalledWith('https://publisher.test/privacy');
});

test('rejects in a development build without a privacy policy', async () => {
  Constants.expoConfig.extra = undefined;

  await expect(linkOpener.openPrivacyPolicy()).rejects.toThrow('privacyPolicyUrl');
});

test('opens the system settings', async () => {
  await linkOpener.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
