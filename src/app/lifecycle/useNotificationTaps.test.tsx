import { act, screen } from '@testing-library/react-native';
import {
  installAndroidPlatform,
  pressAndroidBack,
} from '../../../test/helpers/androidPlatform';
import { launchApp, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getRowNames,
  longPressRow,
  pressButton,
  queryHeading,
  runRowAction,
  setForeground,
  tapFirstReminder,
  typeText,
} from '../../../test/helpers/userActions';

installFakeClock();
installAndroidPlatform();

let services;

describe('a reminder for one domain', () => {
  beforeEach(async () => {
    services = await renderDomains([
      {},
      { name: 'later.com', expiryDate: '2027-09-01' },
    ]);
  });

  test.each([
    ['another tab', () => pressButton('Settings')],
    ['another detail screen', () => pressButton('later.com')],
    ['a sheet', () => pressButton('Filter')],
    ['a dialog', () => runRowAction('later.com', 'Delete')],
  ])('opens its detail from %s', async (_title, navigateAway) => {
    await navigateAway();

    await tapFirstReminder(services);

    expect(queryHeading('example.com')).toBeOnTheScreen();
  });

  test('opens its detail from the background', async () => {
    await setForeground(services, false);

    await tapFirstReminder(services);
    await setForeground(services, true);

    expect(queryHeading('example.com')).toBeOnTheScreen();
  });

  test('opens its detail above the list on a cold start', async () => {
    screen.unmount();
    await tapFirstReminder(services);

    await launchApp(services);
    expect(queryHeading('example.com')).toBeOnTheScreen();

    await pressButton('Back');
    expect(queryHeading('Domains')).toBeOnTheScreen();
  });

  test('opens nothing once the domain is deleted', async () => {
    const [{ id }] = services.notifier.listPending();
    await runRowAction('example.com', 'Delete');
    await pressButton('Delete');

    await act(async () => services.notifier.tapNotification(id));

    expect(queryHeading('Domains')).toBeOnTheScreen();
    expect(getRowNames()).toEqual(['later.com']);
  });

  test('keeps an unsaved form beneath the detail', async () => {
    await pressButton('Add domain');
    await typeText('Notes', 'Draft');

    await tapFirstReminder(services);
    await pressButton('Back');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Draft');
  });

  test('opened during a selection, its detail closes on the first Android back', async () => {
    await longPressRow('later.com');
    await tapFirstReminder(services);

    await pressAndroidBack();

    expect(queryHeading('example.com')).not.toBeOnTheScreen();
  });
});

describe('a reminder for several domains', () => {
  beforeEach(async () => {
    services = await renderDomains([
      { name: 'a.com' },
      { name: 'b.com' },
      { name: 'later.com', expiryDate: '2027-09-01' },
    ]);
  });

  test('narrows the list to them, with a chip that clears it', async () => {
    await typeText('Search domains', 'later');
    await pressButton('later.com');

    await tapFirstReminder(services);
    expect(getRowNames()).toEqual(['a.com', 'b.com']);

    await pressButton('Remove filter From reminder');
    expect(getRowNames()).toEqual(['a.com', 'b.com', 'later.com']);
  });

  test('narrows the list on a cold start', async () => {
    screen.unmount();
    await tapFirstReminder(services);

    await launchApp(services);

    expect(getRowNames()).toEqual(['a.com', 'b.com']);
  });

  test.each([
    ['Keep editing', 'Add domain'],
    ['Discard', 'Domains'],
  ])(
    'asks about an unsaved form, and "%s" shows "%s"',
    async (answer, heading) => {
      await pressButton('Add domain');
      await typeText('Notes', 'Draft');

      await tapFirstReminder(services);
      await pressButton(answer);

      expect(queryHeading(heading)).toBeOnTheScreen();
    },
  );
});
