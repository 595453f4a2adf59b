import { getDateFromToday } from '../../../dev/sampleData/createDomain';
import { generatePortfolio } from '../../../dev/sampleData/generatePortfolio';
import { formatRegistrarCsv } from '../../../dev/sampleData/registrarCsv';
import { AMBIGUOUS_CSV, createMixedBackup } from './sampleFiles';

const createStep =
  method =>
  (...parameters) =>
  app =>
    app[method](...parameters);

const pressButtons = createStep('pressButtons');
const selectOption = createStep('selectOption');
const typeText = createStep('typeText');
const pickDate = createStep('pickDate');
const swipeRow = createStep('swipeRow');
const chooseFile = createStep('chooseFile');
const openStatistics = app => app.openTab('Statistics');
const openSettings = app => app.openTab('Settings');
const selectAll = pressButtons('More actions', 'Select', 'Select all');
const openSpreadsheetScreen = pressButtons(
  'More actions',
  'Add from spreadsheet',
);
// With a listener, the chooser stays open instead of being dismissed.
const interceptFileChooser = app => app.page.on('filechooser', () => {});

/** Every screen, sheet, dialog, banner and toast: its scenario, then the steps that reach it. */
const SCREEN_STATES = {
  'launch-loading': ['loading'],
  'launch-unreadable': ['read-failure'],
  'launch-invalid': ['invalid-data', pressButtons('Save a copy')],
  'launch-start-over': [
    'invalid-data',
    pressButtons('Save a copy', 'Start over'),
  ],
  'launch-render-error': [
    'render-failure',
    pressButtons('Add domain', /^Expiry date/),
  ],

  'list-empty': ['empty'],
  'list-one': ['single'],
  'list-many': ['sample'],
  'list-large': ['large'],
  'list-extreme': ['extreme-content'],
  'list-no-matches': ['sample', typeText('Search domains', 'zzz')],
  'list-filtered': ['sample', openStatistics, pressButtons(/^client,/)],
  'list-swiped-left': ['sample', swipeRow('harborcoffee.com', 'left')],
  'list-swiped-right': ['sample', swipeRow('harborcoffee.com', 'right')],
  'list-checking': [
    'slow-network',
    pressButtons('More actions', 'Check all now'),
  ],
  'list-offline': ['offline', pressButtons('More actions', 'Check all now')],
  'list-denied': ['permission-denied'],
  'list-schedule-failure': ['schedule-failure'],
  'list-auto-renew': ['auto-renew'],

  'sheet-auto-renew': ['auto-renew', pressButtons('Review')],
  'sheet-menu': ['sample', pressButtons('More actions')],
  'sheet-export': ['sample', pressButtons('More actions', 'Export this list')],
  'sheet-sort': ['sample', pressButtons('Sort')],
  'sheet-filter': [
    'sample',
    pressButtons('Filter'),
    selectOption('Expiry: Expiring soon'),
  ],
  'sheet-tags': ['investor', pressButtons('Filter', 'Tag, All')],
  'sheet-no-matches': [
    'sample',
    pressButtons('Filter', 'Tag, All'),
    typeText('Search tags', 'zzz'),
  ],

  'selection-none': ['sample', pressButtons('More actions', 'Select')],
  'selection-all': ['sample', selectAll],
  'selection-hidden': [
    'sample',
    selectAll,
    typeText('Search domains', 'harbor'),
  ],
  'selection-renew': ['sample', selectAll, pressButtons('Renewed')],
  'selection-edit': ['sample', selectAll, pressButtons('Edit')],
  'selection-add-tag': ['sample', selectAll, pressButtons('Edit', 'Add a tag')],
  'selection-flag': [
    'sample',
    selectAll,
    pressButtons('Edit', 'Set auto-renew'),
  ],
  'selection-delete': ['sample', selectAll, pressButtons('Delete')],

  'detail-online': ['sample', pressButtons(/^harborcoffee/)],
  'detail-expired': ['sample', pressButtons(/^oldlaunch/)],
  'detail-server-error': [
    'sample',
    typeText('Search domains', 'tide'),
    pressButtons(/^tidepool/),
  ],
  'detail-checking': [
    'sample',
    typeText('Search domains', 'wurm'),
    pressButtons(/^bücherwurm/, 'Check now'),
  ],
  'detail-extreme': ['extreme-content', pressButtons(/^aaa/)],
  'detail-renew': ['sample', pressButtons(/^harborcoffee/, 'Mark as renewed')],
  'detail-renewed': [
    'sample',
    pressButtons(/^harborcoffee/, 'Mark as renewed', 'Save'),
  ],
  'detail-delete': ['extreme-content', pressButtons(/^aaa/, 'Delete')],

  'form-add': ['sample', pressButtons('Add domain')],
  'form-errors': [
    'sample',
    pressButtons('Add domain'),
    typeText('Cost', '-1'),
    pressButtons('Save'),
  ],
  'form-extreme': ['extreme-content', pressButtons(/^aaa/, 'Edit')],
  'form-date': ['sample', pressButtons('Add domain', /^Expiry date/)],
  'form-currency': ['sample', pressButtons('Add domain', /^Currency/)],
  'form-category': ['sample', pressButtons('Add domain', /^Category/)],
  'form-discard': [
    'sample',
    pressButtons('Add domain'),
    typeText('Domain name', 'example.com'),
    pressButtons('Cancel'),
  ],
  'form-write-failure': [
    'write-failure',
    pressButtons(/^oldlaunch/, 'Edit', 'Save'),
  ],
  'form-saved-late': [
    'empty',
    pressButtons('Add'),
    typeText('Domain name', 'example.com'),
    pickDate('Expiry date', getDateFromToday(0)),
    pressButtons('Save'),
  ],

  'statistics-empty': ['empty', openStatistics],
  'statistics-one': ['single', openStatistics],
  'statistics-many': ['sample', openStatistics],
  'statistics-cost': ['sample', openStatistics, selectOption('Cost')],
  'statistics-large': ['large', openStatistics],
  'statistics-extreme': ['extreme-content', openStatistics],

  'settings-default': ['sample', openSettings],
  'settings-empty': ['empty', openSettings],
  'settings-denied': ['permission-denied', openSettings],
  'settings-checking': [
    'slow-network',
    openSettings,
    pressButtons('Check all now'),
  ],
  'settings-lead-day': [
    'sample',
    openSettings,
    pressButtons('Add a reminder', 'Add'),
  ],
  'settings-delete-first': [
    'sample',
    openSettings,
    pressButtons('Delete all data'),
  ],
  'settings-delete-second': [
    'sample',
    openSettings,
    pressButtons('Delete all data', 'Continue'),
  ],

  'reminders-empty': ['empty', openSettings, pressButtons(/^Scheduled/)],
  'reminders-one': ['single', openSettings, pressButtons(/^Scheduled/)],
  'reminders-many': ['sample', openSettings, pressButtons(/^Scheduled/)],

  'import-busy': ['empty', interceptFileChooser, pressButtons('Import')],
  'import-preview': [
    'sample',
    openSettings,
    chooseFile('Import JSON', 'domains-2026-12-12.json', createMixedBackup()),
  ],
  'import-refused': [
    'empty',
    chooseFile('Import', 'domains.csv', AMBIGUOUS_CSV),
  ],
  'import-source': ['sample', openSpreadsheetScreen],
  'import-columns': [
    'sample',
    openSpreadsheetScreen,
    chooseFile(
      'Choose file',
      'domains.csv',
      formatRegistrarCsv(generatePortfolio(800)),
    ),
  ],
  'import-question': [
    'sample',
    openSpreadsheetScreen,
    chooseFile('Choose file', 'domains.csv', AMBIGUOUS_CSV),
  ],
  'import-missing-column': [
    'sample',
    openSpreadsheetScreen,
    chooseFile(
      'Choose file',
      'domains.csv',
      'Domain,Status\nriverbend.dev,Active\n',
    ),
  ],
};

export const SCREEN_STATE_NAMES = Object.keys(SCREEN_STATES);

export const openScreenState = async (app, stateName) => {
  const [scenario, ...steps] = SCREEN_STATES[stateName];
  await app.openScenario(scenario);
  await app.page
    .getByRole(scenario === 'loading' ? 'progressbar' : 'heading')
    .first()
    .waitFor();
  for (const runStep of steps) {
    await runStep(app);
  }
  await app.waitForTransitions();
};
