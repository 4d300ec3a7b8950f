import { test as base, expect } from '@playwright/test';
import { Phone } from './phone.js';

export { expect };

export const test = base.extend({
  // A fresh install. An uncaught error in the app fails the test.
  phone: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error));
    await use(await Phone.install(page));
    expect(errors).toEqual([]);
  },
});
