import type { Page } from '@playwright/test';

import { getDeviceState } from '../../dev/fakes/deviceState';
import { APP_RECORD_KEY_PREFIX, DEVICE_STATE_KEY } from '../../dev/storageKeys';
import { createDevice } from '../../test/support/app/createDevice';
import type { DeviceOptions } from '../../test/support/app/createDevice';

/** Opens the app alone on `createDevice(options)`, and waits for its first screen. */
export async function openApp(page: Page, options?: DeviceOptions): Promise<void> {
  const services = createDevice(options);
  const items: Record<string, string> = {
    [DEVICE_STATE_KEY]: JSON.stringify(getDeviceState(services)),
  };
  for (const [key, value] of services.storage.records) items[APP_RECORD_KEY_PREFIX + key] = value;

  // A static file gives access to the origin's `localStorage` while no app is running.
  await page.goto('/preview.css');
  await page.evaluate((newItems) => {
    localStorage.clear();
    for (const [key, value] of Object.entries(newItems)) localStorage.setItem(key, value);
  }, items);

  await page.goto('/?layout=app');
  await page.waitForFunction(() => !window.preview.services.appLifecycle.isSplashScreenVisible);
}
