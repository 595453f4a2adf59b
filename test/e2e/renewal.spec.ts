import { expect } from '@playwright/test';
import { test } from '../helpers/browser/previewTest';

const ONE_YEAR_AND_FIVE_DAYS = /37[01] days/;

test('two taps renew a domain and move its reminders', async ({ app }) => {
  await app.openScenario('single');
  await app.getRow('harborcoffee.com').click();

  await app.pressButtons('Mark as renewed', 'Save');

  await app.pressButtons('Back');
  await expect(app.getRow('harborcoffee.com')).toContainText(
    ONE_YEAR_AND_FIVE_DAYS,
  );
  await app.openTab('Settings');
  await expect(
    app.getControl('button', 'Scheduled reminders, 4'),
  ).toBeVisible();
});

test('Undo reverts a renewal made by swiping', async ({ app }) => {
  await app.openScenario('single');
  await app.swipeRow('harborcoffee.com', 'right');
  await app.pressButtons('Renewed', 'Save');
  await expect(app.getRow('harborcoffee.com')).toContainText(
    ONE_YEAR_AND_FIVE_DAYS,
  );

  await app.pressButtons('Undo');

  await expect(app.getRow('harborcoffee.com')).toContainText(/\D5 days/);
});
