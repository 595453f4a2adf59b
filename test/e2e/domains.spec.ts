import { expect } from '@playwright/test';
import { getDateFromToday } from '../../dev/sampleData/createDomain';
import { test } from '../helpers/browser/previewTest';

test('a new user adds a domain, finds it after a reload and deletes it', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');
  await app.pressButtons('Add');
  await app.typeText('Domain name', 'Example.com');
  await app.pickDate('Expiry date', getDateFromToday(40));
  await app.typeText('Cost', '12.99');
  await app.pressButtons('Save');
  await expect(app.getRow('example.com')).toContainText(/40 days.*12\.99 USD/);

  await app.openTab('Settings');
  await app.pressButtons('Scheduled reminders, 4');
  await expect(page.getByText(/^\d+ days? before$/)).toHaveCount(4);

  await page.reload();
  await app.swipeRow('example.com', 'left');
  await app.pressButtons('Delete');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(app.getControl('heading', 'No domains yet')).toBeVisible();
});

test('swiping a second row closes the first', async ({ app }) => {
  await app.openScenario('sample');
  await app.swipeRow('oldlaunch.io', 'left');
  await expect(app.getControl('button', 'Delete')).toBeVisible();

  await app.swipeRow('harborcoffee.com', 'right');

  await expect(app.getControl('button', 'Renewed')).toBeVisible();
  await expect(app.getControl('button', 'Delete')).toBeHidden();
});

test('a long press selects the row', async ({ app }) => {
  await app.openScenario('sample');

  await app.getRow('harborcoffee.com').click({ delay: 1200 });

  await expect(app.getRow('harborcoffee.com')).toBeChecked();
});

test('a tap selects a row in selection mode', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButtons('More actions', 'Select');

  await app.getRow('harborcoffee.com').click();

  await expect(app.getRow('harborcoffee.com')).toBeChecked();
});

test('a tap opens a row after selection mode ends', async ({ app }) => {
  await app.openScenario('sample');
  await app.pressButtons('More actions', 'Select', 'Done');

  await app.getRow('harborcoffee.com').click();

  await expect(app.getControl('heading', 'harborcoffee.com')).toBeVisible();
});

test('dragging a sheet down closes it', async ({ app, page }) => {
  await app.openScenario('sample');
  await app.pressButtons('Sort');

  await app.dragElement(app.getControl('heading', 'Sort by'), 0, 200);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a list of 10,000 domains mounts only the rows near the screen', async ({
  app,
}) => {
  await app.openScenario('large');
  await app.openTab('Statistics');
  await app.pressButtons('Total, 10,000');

  const rows = app.getControl('button', /, Expired \d+ days ago, /);

  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

test('the preview page shows the app in a phone frame', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  await expect(
    page.frameLocator('iframe').getByText('harborcoffee.com'),
  ).toBeVisible();
});
