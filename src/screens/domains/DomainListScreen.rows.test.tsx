import { screen, within } from '@testing-library/react-native';
import { getDateFromToday } from '../../../dev/sampleData/createDomain';
import { advanceTime, renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import {
  getRow,
  getRowNames,
  pressButton,
  pressSwipeAction,
  pullToRefresh,
  queryHeading,
  runRowAction,
  setSwitch,
  swipeRow,
  typeText,
} from '../../../test/helpers/userActions';
import { Dot } from '../../components/ui/Dot';
import { lightPalette, STATUS_COLORS } from '../../theme/colors';

installFakeClock();

describe('content', () => {
  test('a row shows the name, registrar, expiry date, days left, cost and status', async () => {
    await renderDomains([
      { registrar: 'Porkbun', renewalCost: 1500, currency: 'JPY' },
    ]);

    for (const text of [
      'example.com',
      'Porkbun',
      '18 Feb 2027',
      '40 days',
      '1,500 JPY',
      'Unknown',
    ]) {
      expect(within(getRow('example.com')).getByText(text)).toBeOnTheScreen();
    }
  });

  test('a row reads as one sentence', async () => {
    await renderDomains([{ registrar: 'Porkbun', autoRenew: true }]);

    expect(getRow('example.com')).toHaveAccessibleName(
      'example.com, 40 days left, 18 Feb 2027, Porkbun, Unknown, auto-renew on',
    );
  });

  test.each([
    [-3, 'Expired 3 days ago', 'danger'],
    [0, 'Today', 'warning'],
    [30, '30 days', 'warning'],
    [31, '31 days', 'neutral'],
  ])(
    '%i days left reads "%s" in the %s colour',
    async (daysLeft, text, accent) => {
      await renderDomains([{ expiryDate: getDateFromToday(daysLeft) }]);

      expect(screen.getByText(text)).toHaveStyle({
        color: lightPalette[accent],
      });
    },
  );

  test.each([
    ['Letting expire', { willRenew: false }],
    ['Check is off', { statusCheckEnabled: false }],
  ])('a row says "%s" for %j', async (text, overrides) => {
    await renderDomains([overrides]);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test.each([
    ['Online', 'Online · 120 ms', { status: 200, delayMs: 120 }],
    ['Online', 'Error 503', { status: 503 }],
    ['Slow', 'Slow · 2,500 ms', { status: 200, delayMs: 2500 }],
    ['Offline', 'Offline', {}],
  ])('a row with the %s dot says "%s"', async (status, text, response) => {
    const { network } = await renderDomains();
    network.getResponse = () => response;

    await pullToRefresh();
    await advanceTime(3000);

    const row = within(getRow('example.com'));
    expect(row.getByText(text)).toBeOnTheScreen();
    expect(row.UNSAFE_getByType(Dot).props.color).toBe(STATUS_COLORS[status]);
  });

  test('turning off Show response time removes it from the row', async () => {
    await renderDomains();
    await pullToRefresh();

    await pressButton('Settings');
    await setSwitch('Show response time', false);
    await pressButton('Domains');

    expect(getRow('example.com')).toHaveAccessibleName(/, Online$/);
    expect(screen.queryByText(/\d ms/)).not.toBeOnTheScreen();
  });
});

describe('actions', () => {
  const ACTION_HEADINGS = [
    ['Renewed', 'Mark as renewed'],
    ['Edit', 'Edit domain'],
    ['Delete', 'Delete example.com?'],
  ];

  test.each(ACTION_HEADINGS)(
    'the swipe action %s opens "%s"',
    async (action, heading) => {
      await renderDomains();

      await swipeRow('example.com', action === 'Renewed' ? 'right' : 'left');
      await pressSwipeAction(action);

      expect(queryHeading(heading)).toBeOnTheScreen();
    },
  );

  test.each([...ACTION_HEADINGS, ['Select', 'Select']])(
    'the accessibility action %s opens "%s"',
    async (action, heading) => {
      await renderDomains();

      await runRowAction('example.com', action);

      expect(queryHeading(heading)).toBeOnTheScreen();
    },
  );

  test('cancelling the confirmation keeps the domain', async () => {
    await renderDomains();
    await runRowAction('example.com', 'Delete');

    await pressButton('Cancel');

    expect(getRowNames()).toEqual(['example.com']);
  });

  test('swiping a second row closes the first', async () => {
    await renderDomains([{ name: 'a.com' }, { name: 'b.com' }]);
    await swipeRow('a.com');

    await swipeRow('b.com');
    await advanceTime(1000);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
    await pressSwipeAction('Delete');
    expect(queryHeading('Delete b.com?')).toBeOnTheScreen();
  });

  test('a recycled row does not keep the swipe actions of its previous domain', async () => {
    await renderDomains([{ name: 'a.com' }, { name: 'b.com' }]);
    await typeText('Search domains', 'a.com');
    await swipeRow('a.com');

    await typeText('Search domains', 'b.com');

    expect(getRow('b.com')).toBeOnTheScreen();
    expect(screen.queryByText('Delete')).not.toBeOnTheScreen();
  });
});
