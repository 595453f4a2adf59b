import { test as baseTest, expect } from '@playwright/test';
import { PreviewPage } from './PreviewPage';

/** Adds the `app` fixture, which fails the test if the page logs an error. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(new PreviewPage(page));
    expect(
      errors.filter(error => !error.includes('Injected render failure')),
    ).toEqual([]);
  },
});
