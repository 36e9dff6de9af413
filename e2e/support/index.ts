import { test as base, expect } from '@playwright/test';
import { App } from './app';

export { expect };
export { NEW_ROADMAP, newEmail } from './app';

export const API = '**/asia-southeast1/api';

export const MEDIA = '**/media/*';

export const test = base.extend<{
  app: App;
  anotherDevice: () => Promise<App>;
  watch: (page) => App;
}>({
  /** Fails the test if a page logs an error or a warning. */
  async watch({ browserName }, provide) {
    const complaints = [];
    await provide((page) => {
      page.on('pageerror', (error) => complaints.push(error.stack ?? error.message));
      page.on('console', (message) => {
        // The browser itself logs each refused request.
        const fromApp = !message.text().startsWith('Failed to load resource');
        if (fromApp && ['error', 'warning'].includes(message.type()))
          complaints.push(message.text());
      });
      return new App(page);
    });
    expect(complaints, `The console of ${browserName}`).toEqual([]);
  },

  app: ({ page, watch }, provide) => provide(watch(page)),

  async anotherDevice({ browser, watch }, provide) {
    const devices = [];
    await provide(async () => {
      devices.push(await browser.newContext());
      return watch(await devices.at(-1).newPage());
    });
    await Promise.all(devices.map((device) => device.close()));
  },
});
