import Constants from 'expo-constants';
import { Linking } from 'react-native';

import type { LinkOpener } from '../services/LinkOpener';

export class SystemLinkOpener implements LinkOpener {
  async openPrivacyPolicy(): Promise<void> {
    const url: unknown = Constants.expoConfig?.extra?.privacyPolicyUrl;
    if (typeof url !== 'string') throw new Error('app.json lacks expo.extra.privacyPolicyUrl');
    await Linking.openURL(url);
  }

  openSystemSettings(): Promise<void> {
    return Linking.openSettings();
  }
}
