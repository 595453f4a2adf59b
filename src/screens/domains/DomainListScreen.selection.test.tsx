import { screen } from '@testing-library/react-native';
import { createDomain } from '../../../dev/sampleData/createDomain';
import { renderApp } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  getButton,
  getRow,
  getRowNames,
  longPressRow,
  pressButton,
  pressControl,
  queryHeading,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

let services;
let domains;
beforeEach(async () => {
  domains = ['a.com', 'b.com', 'c.org'].map(name =>
    createDomain({ name, tags: ['client'], renewalCost: 10 }),
  );
  services = await renderApp({ domains });
});

describe('selecting', () => {
  test('a long press selects its row', async () => {
    await longPressRow('a.com');

    expect(getRow('a.com')).toBeChecked();
    expect(getRow('b.com')).not.toBeChecked();
    expect(screen.getByText('1 selected')).toBeOnTheScreen();
  });

  test('the tab bar is hidden', async () => {
    await longPressRow('a.com');

    expect(screen.queryByText('Statistics')).not.toBeOnTheScreen();
  });

  test('Select in the menu starts with every action disabled', async () => {
    await pressButton('More actions');
    await pressButton('Select');

    for (const action of ['Renewed', 'Edit', 'Check', 'Export', 'Delete']) {
      expect(getButton(action)).toBeDisabled();
    }
  });

  test('Select all follows the search', async () => {
    await typeText('Search domains', '.com');
    await longPressRow('a.com');

    await pressButton('Select all');
    await pressButton('Clear search');

    expect(getRow('b.com')).toBeChecked();
    expect(getRow('c.org')).not.toBeChecked();
  });

  describe('across two searches', () => {
    beforeEach(async () => {
      await longPressRow('a.com');
      await typeText('Search domains', '.org');
      await pressControl('checkbox', /^c\.org/);
    });

    test('the header counts the hidden rows', () => {
      expect(screen.getByText('2 selected · 1 not shown')).toBeOnTheScreen();
    });

    test('an action includes the hidden rows', async () => {
      await pressButton('Delete');

      expect(queryHeading('Delete 2 domains?')).toBeOnTheScreen();
    });
  });

  test('Done ends the selection', async () => {
    await longPressRow('a.com');

    await pressButton('Done');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
    expect(getButton('Statistics')).toBeOnTheScreen();
  });
});

describe('with two of three domains selected', () => {
  beforeEach(async () => {
    await longPressRow('a.com');
    await pressControl('checkbox', 'b.com');
  });

  const pressButtons = async (...names) => {
    for (const name of names) {
      await pressButton(name);
    }
  };

  const setCategory = async () => {
    await pressButtons('Edit', 'Set category');
    await pressControl('radio', 'Blog');
  };

  const addTag = async () => {
    await pressButtons('Edit', 'Add a tag');
    await typeText('Tag', 'Shop');
    await pressButton('Add tag');
  };

  describe.each([
    [
      'Mark as renewed',
      () => pressButtons('Renewed', 'Save'),
      { expiryDate: '2028-02-18', renewalCost: 10 },
    ],
    ['Set category', setCategory, { category: 'Blog' }],
    ['Add a tag', addTag, { tags: ['client', 'shop'] }],
    [
      'Remove a tag',
      () => pressButtons('Edit', 'Remove a tag', 'client, 2'),
      { tags: [] },
    ],
    [
      'Set auto-renew',
      () => pressButtons('Edit', 'Set auto-renew', 'Turn on'),
      { autoRenew: true },
    ],
    [
      'Set plan to renew',
      () => pressButtons('Edit', 'Set plan to renew', 'Turn off'),
      { willRenew: false },
    ],
  ])('%s', (_title, runAction, expectedFields) => {
    beforeEach(runAction);

    test('changes only the selected domains', () => {
      expect(readStoredValue(services, 'domains')).toMatchObject([
        expectedFields,
        expectedFields,
        domains[2],
      ]);
    });

    test('is reverted by Undo', async () => {
      await pressButton('Undo');

      expect(readStoredValue(services, 'domains')).toEqual(domains);
    });
  });

  test('an empty tag is rejected', async () => {
    await pressButtons('Edit', 'Add a tag', 'Add tag');

    expect(screen.getByText('Enter a tag')).toBeOnTheScreen();
  });

  test('a failed write keeps the selection', async () => {
    services.storage.faults.failNext('setMany');

    await setCategory();

    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('Check requests only the selected domains', async () => {
    await pressButton('Check');

    expect(services.network.requests.map(({ url }) => url)).toEqual([
      'https://a.com',
      'https://b.com',
    ]);
  });

  test('Export shares only the selected domains', async () => {
    await pressButtons('Export', 'CSV');

    const [{ text }] = services.files.sharedFiles;
    expect(text.match(/\w\.(com|org)/g)).toEqual(['a.com', 'b.com']);
  });

  test('Delete confirms with the count', async () => {
    await pressButton('Delete');
    expect(queryHeading('Delete 2 domains?')).toBeOnTheScreen();

    await pressButton('Delete');

    expect(getRowNames()).toEqual(['c.org']);
  });
});
