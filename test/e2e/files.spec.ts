import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { generatePortfolio } from '../../dev/sampleData/generatePortfolio';
import { formatRegistrarCsv } from '../../dev/sampleData/registrarCsv';
import { test } from '../helpers/browser/previewTest';

test('800 domains are imported in four taps, then a selection is renewed', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');
  await app.pressButtons('Add from spreadsheet');
  await app.chooseFile(
    'Choose file',
    'registrar.csv',
    formatRegistrarCsv(generatePortfolio(800)),
  );
  await app.pressButtons('Continue', 'Import');
  await expect(page.getByText(/^800 domains · next renewal/)).toBeVisible();
  await app.openTab('Settings');
  await expect(
    app.getControl('button', /^Scheduled reminders, \d{3}$/),
  ).toBeVisible();

  await app.openTab('Domains');
  await app.selectOption(/^Expiring soon, [1-9]/);
  await app.pressButtons(
    'More actions',
    'Select',
    'Select all',
    'Renewed',
    'Save',
  );

  await expect(
    app.getControl('radio', 'Expiring soon, 0 domains'),
  ).toBeVisible();
});

test('an exported backup restores the portfolio on a fresh install', async ({
  app,
  page,
}) => {
  await app.openScenario('sample');
  await app.openTab('Settings');
  const download = page.waitForEvent('download');
  await app.pressButtons('Export JSON');
  const backup = await readFile(await (await download).path());

  await app.openScenario('empty');
  await app.chooseFile('Import', 'backup.json', backup);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Import' })
    .click();

  await expect(
    page.getByText('Imported 24, replaced 0, skipped 0, invalid 0'),
  ).toBeVisible();
});

test('a UTF-16 spreadsheet is refused with advice on saving it', async ({
  app,
  page,
}) => {
  await app.openScenario('empty');
  await app.pressButtons('Add from spreadsheet');

  await app.chooseFile(
    'Choose file',
    'domains.csv',
    Buffer.from('\ufeffexample.com,2031-03-04', 'utf16le'),
  );

  await expect(
    page.getByRole('alertdialog', { name: 'File not recognised' }),
  ).toContainText('CSV UTF-8');
});
