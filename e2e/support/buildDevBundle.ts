import { request } from '@playwright/test';
import type { FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the bundle once, so that a cold build does not count toward the first test's timeout. */
export default async function buildDevBundle({ webServer }: FullConfig): Promise<void> {
  const client = await request.newContext({
    baseURL: webServer?.url,
    timeout: BUILD_TIMEOUT_MS,
    failOnStatusCode: true,
  });
  const html = await (await client.get('/')).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`The page at ${webServer?.url} has no script`);
  await client.get(bundlePath);
  await client.dispose();
}
