import { Fredoka_600SemiBold } from '@expo-google-fonts/fredoka/600SemiBold';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { fontFamilies } from './components/theme';
import { AppNavigator } from './navigation/AppNavigator';
import { TouchBoundary } from './navigation/TouchBoundary';
import type { Services } from './services/Services';
import { createStores } from './stores/createStores';
import { startStores } from './stores/startStores';
import { StoresContext } from './stores/useStores';

const fontAssets = {
  [fontFamilies.heading]: Fredoka_600SemiBold,
  [fontFamilies.body]: Nunito_600SemiBold,
  [fontFamilies.bodyBold]: Nunito_800ExtraBold,
};

interface AppProps {
  readonly services: Services;
}

export const App = observer(function App({ services }: AppProps): ReactElement | null {
  const [stores] = useState(() => createStores(services));
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => startStores(stores, services), [stores, services]);

  // The splash screen covers this wait. If a font fails to load, the system font takes its place.
  const isLoadingFonts = !areFontsLoaded && fontError === null;
  if (isLoadingFonts || stores.routeStack.isEmpty) return null;

  return (
    <StoresContext value={stores}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider preload={false}>
            <StatusBar style="dark" />
            <TouchBoundary>
              <AppNavigator onReady={() => services.appLifecycle.hideSplashScreen()} />
            </TouchBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </StoresContext>
  );
});
