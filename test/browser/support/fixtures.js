import { test as base, expect } from '@playwright/test';
import { installAudioTap } from './audioTap';
import { createTouchDriver } from './createTouchDriver';

/** Every test hears the app, and fails on a logged error or warning or a request to another host. */
export const test = base.extend({
  expectedLogPattern: [null, { option: true }],

  async page({ page, baseURL, expectedLogPattern }, provide) {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.stack || `${error} at ${page.url()}`));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      // The browser itself asks for the favicon, also while offline.
      if (message.location().url.endsWith('/favicon.ico')) return;
      if (isProblem && !expectedLogPattern?.test(message.text()))
        problems.push(`${message.text()} (${message.location().url})`);
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (origin !== baseURL && protocol !== 'data:') problems.push(`Request to ${request.url()}`);
    });
    await page.addInitScript(installAudioTap);
    await provide(page);
    expect(problems).toEqual([]);
  },

  async touch({ page }, provide) {
    await provide(await createTouchDriver(page));
  },
});

export { expect };
