import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/AppLifecycle';

export class ExpoAppLifecycle implements AppLifecycle {
  hideSplashScreen(): void {
    SplashScreen.hide();
  }

  /**
   * iOS's `inactive` counts as leaving, because an incoming call may cause no other state. A
   * permission prompt, the payment sheet and Control Center therefore report false and true too.
   */
  subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      const isForeground = state === 'active';
      if (isForeground === wasForeground) return;
      wasForeground = isForeground;
      listener(isForeground);
    });
    return () => subscription.remove();
  }
}
