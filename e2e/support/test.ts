import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on a page error or a request beyond the dev server. */
export const test = baseTest.extend({
  page: async ({ page, baseURL }, runTest) => {
    const errorMessages: string[] = [];
    const requestUrls: string[] = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });
    page.on('request', (request) => requestUrls.push(request.url()));
    page.on('websocket', (socket) => requestUrls.push(socket.url().replace(/^ws/, 'http')));

    await runTest(page);

    const externalUrls = requestUrls.filter((url) => new URL(url).origin !== baseURL);
    expect(errorMessages, 'page errors').toEqual([]);
    expect(externalUrls, 'requests beyond the dev server').toEqual([]);
  },
});
