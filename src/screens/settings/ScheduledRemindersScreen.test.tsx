import { screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { getDateFromToday } from '../../../dev/sampleData/createDomain';
import { renderDomains } from '../../../test/helpers/renderApp';
import { installFakeClock } from '../../../test/helpers/testServices';
import { pressButton, queryHeading } from '../../../test/helpers/userActions';

installFakeClock();

const openScheduledReminders = async (overridesList, settings = {}) => {
  await renderDomains(overridesList, { settings });
  await pressButton('Settings');
  await pressButton(/^Scheduled reminders/);
};

test('reminders are grouped by domain, the nearest first', async () => {
  await openScheduledReminders([
    { name: 'later.com' },
    { name: 'soon.com', expiryDate: '2027-01-12' },
  ]);

  expect(
    screen
      .getAllByText(/\.com$|^\d reminders?$/)
      .map(({ props }) => props.children),
  ).toEqual(['soon.com', '1 reminder', 'later.com', '4 reminders']);
  expect(screen.getByText('11 Jan 2027, 09:00')).toBeOnTheScreen();
});

test.each([
  [64, 'Every reminder is exact'],
  [65, /^Reminders are exact until \d+ Mar 2027$/],
])(
  'with %i reminder days, the note says %s',
  async (dayCount, expectedNote) => {
    const overridesList = range(dayCount).map(index => ({
      name: `site${index}.com`,
      expiryDate: getDateFromToday(2 + index),
    }));

    await openScheduledReminders(overridesList, { leadDays: [1] });

    expect(screen.getByText(expectedNote)).toBeOnTheScreen();
  },
);

test('a domain that will not be renewed has no reminders', async () => {
  await openScheduledReminders([{ willRenew: false }]);

  expect(queryHeading('No reminders scheduled')).toBeOnTheScreen();
});
