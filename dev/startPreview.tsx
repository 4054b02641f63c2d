import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { loadDeviceState, saveDeviceState } from './devicePersistence';
import { updateDeviceState } from './fakes/deviceState';
import { App } from '../src/App';
import { ControlPanel } from './panel/ControlPanel';
import type { PreviewHandle } from './previewHandle';
import { createPreviewServices } from './services/createPreviewServices';

/** Long enough to see each loading state. */
const STORE_RESPONSE_DELAY_MS = 600;

/** Renders the app on simulated services, and the panel that controls them. */
export function startPreview(): void {
  const services = createPreviewServices();
  services.billing.responseDelayMs = STORE_RESPONSE_DELAY_MS;
  loadDeviceState(services);
  window.addEventListener('pagehide', () => saveDeviceState(services));
  document.addEventListener('visibilitychange', () => {
    saveDeviceState(services);
    services.appLifecycle.setForeground(!document.hidden);
  });

  const handle: PreviewHandle = {
    services,
    updateDeviceState: (changes) => updateDeviceState(services, changes),
  };
  window.preview = handle;

  registerRootComponent(() => <App services={services} />);

  // Inside the phone frame, the panel belongs to the outer page. Otherwise `parent` is `window`.
  const Panel = (): ReactElement => <ControlPanel services={services} />;
  AppRegistry.registerComponent('panel', () => Panel);
  AppRegistry.runApplication('panel', {
    rootTag: window.parent.document.getElementById('panel'),
  });
}
