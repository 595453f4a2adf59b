import { fireEvent, screen } from '@testing-library/react-native';
import { getDateFromToday } from '../../../dev/sampleData/createDomain';
import { renderApp, renderDomains } from '../../../test/helpers/renderApp';
import {
  installFakeClock,
  readStoredValue,
} from '../../../test/helpers/testServices';
import {
  addDomain,
  getButton,
  getRow,
  pickDate,
  pressButton,
  runRowAction,
  tapFirstReminder,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();

const NEW_DOMAIN = { name: 'example.com', expiryDate: '2027-06-01' };

describe('adding', () => {
  let services;
  beforeEach(async () => {
    services = await renderApp();
  });

  test('an empty form shows the errors of both required fields', async () => {
    await pressButton('Add');
    await pressButton('Save');

    expect(screen.getByText('Enter a domain name')).toBeOnTheScreen();
    expect(screen.getByText('Choose an expiry date')).toBeOnTheScreen();
  });

  test('a toast names an invalid date field, which may be scrolled out of view', async () => {
    await pressButton('Add');
    await typeText('Domain name', 'example.com');

    await pressButton('Save');

    expect(screen.getByText('Check the expiry date')).toBeOnTheScreen();
  });

  test('a double tap on Save stores one record', async () => {
    await pressButton('Add');
    await typeText('Domain name', NEW_DOMAIN.name);
    await pickDate('Expiry date', NEW_DOMAIN.expiryDate);

    fireEvent.press(getButton('Save'));
    await pressButton('Save');

    expect(readStoredValue(services, 'domains')).toMatchObject([NEW_DOMAIN]);
  });

  test('a failed write shows a toast and keeps the input for a retry', async () => {
    services.storage.faults.failNext('setMany');
    await addDomain(NEW_DOMAIN);
    expect(screen.getByText('Couldn’t save')).toBeOnTheScreen();
    expect(readStoredValue(services, 'domains')).toBeNull();

    await pressButton('Save');

    expect(readStoredValue(services, 'domains')).toMatchObject([NEW_DOMAIN]);
  });

  test('a scheduling failure closes the form and shows a toast', async () => {
    services.notifier.faults.failNext('schedule');

    await addDomain(NEW_DOMAIN);

    expect(getRow('example.com')).toBeOnTheScreen();
    expect(screen.getByText('Reminders were not scheduled')).toBeOnTheScreen();
  });

  test('a denied permission still saves the domain', async () => {
    services.notifier.promptAnswer = 'denied';

    await addDomain(NEW_DOMAIN);

    expect(getRow('example.com')).toBeOnTheScreen();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  test('the toast says when no reminder is left', async () => {
    await addDomain({ ...NEW_DOMAIN, expiryDate: getDateFromToday(1) });

    expect(
      screen.getByText('No reminder is left before it expires.'),
    ).toBeOnTheScreen();
  });

  test.each([-1, 2])(
    'the toast has no warning with %i days left',
    async daysLeft => {
      await addDomain({
        ...NEW_DOMAIN,
        expiryDate: getDateFromToday(daysLeft),
      });

      expect(screen.getByText('Saved example.com')).toBeOnTheScreen();
      expect(screen.queryByText(/No reminder is left/)).not.toBeOnTheScreen();
    },
  );
});

describe('editing', () => {
  let services;
  beforeEach(async () => {
    services = await renderDomains([
      { renewalCost: 9.5, tags: ['client'] },
      { name: 'other.com' },
    ]);
  });

  test('saving an unchanged form changes only the update time', async () => {
    const [domain] = readStoredValue(services, 'domains');
    await runRowAction('example.com', 'Edit');

    await pressButton('Save');

    expect(readStoredValue(services, 'domains')[0]).toEqual({
      ...domain,
      updatedAt: expect.stringMatching(/^2027/),
    });
  });

  test('renaming to the name of another domain is rejected', async () => {
    await runRowAction('example.com', 'Edit');

    await typeText('Domain name', 'OTHER.com');
    await pressButton('Save');

    expect(screen.getByText('Domain already exists')).toBeOnTheScreen();
  });

  test('Save says that the domain was deleted while the form was open', async () => {
    await runRowAction('other.com', 'Renewed');
    await pressButton('Save');
    await runRowAction('example.com', 'Edit');
    await tapFirstReminder(services);
    await pressButton('Delete');
    await pressButton('Delete');

    await pressButton('Save');

    expect(screen.getByText('This domain has been deleted.')).toBeOnTheScreen();
  });

  describe('when Undo changes the record of an edited form', () => {
    beforeEach(async () => {
      await runRowAction('example.com', 'Renewed');
      await pressButton('Save');
      await runRowAction('example.com', 'Edit');
      await typeText('Notes', 'Not renewed yet');
      await pressButton('Remove tag client');
      await pressButton('Undo');
    });

    test('Save keeps both the change and the input', async () => {
      await pressButton('Save');

      expect(readStoredValue(services, 'domains')[0]).toMatchObject({
        expiryDate: '2027-02-18',
        notes: 'Not renewed yet',
        tags: [],
      });
    });

    test('Cancel still asks before discarding the input', async () => {
      await pressButton('Cancel');

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
  });
});

test('a double tap on Save writes an edit once', async () => {
  const { storage } = await renderDomains();
  await runRowAction('example.com', 'Edit');
  const setMany = jest.spyOn(storage, 'setMany');

  fireEvent.press(getButton('Save'));
  await pressButton('Save');

  expect(setMany).toHaveBeenCalledTimes(1);
});

test('adding a domain clears a search that would hide it', async () => {
  await renderDomains([{ name: 'other.org' }]);
  await typeText('Search domains', 'other');

  await addDomain(NEW_DOMAIN);

  expect(getRow('example.com')).toBeOnTheScreen();
});
