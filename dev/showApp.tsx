import { registerRootComponent } from 'expo';

import { App } from '../src/App';

import { loadDeviceState, saveDeviceState } from './devicePersistence';
import { updateDeviceState } from './fakes/deviceState';
import type { PreviewHandle } from './previewHandle';
import { createPreviewServices } from './services/createPreviewServices';
import type { PreviewServices } from './services/createPreviewServices';

/** Long enough to see each loading state. */
const STORE_RESPONSE_DELAY_MS = 600;

/** Renders the app on a simulated device. Returns that device's services. */
export function showApp(): PreviewServices {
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
  return services;
}
