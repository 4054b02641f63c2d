import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { createNativeServices } from './src/adapters/createNativeServices';
import { App } from './src/App';

// App hides the splash screen through AppLifecycle once it can show its first screen.
void preventAutoHideAsync();

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
