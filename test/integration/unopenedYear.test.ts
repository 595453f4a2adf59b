import { generatePortfolio } from '../../dev/sampleData/generatePortfolio';
import { findNotificationDomains } from '../../src/rules/reminders/notificationId';
import { toIsoDate } from '../../src/utils/isoDate';
import { launchWithData } from '../helpers/launchWithData';
import { listNames } from '../helpers/records';
import { installFakeClock } from '../helpers/testServices';

installFakeClock();

test('announces each of 800 domains before it expires while the app stays closed for a year', async () => {
  const domains = generatePortfolio(800);
  const { notifier, getState } = await launchWithData({ domains });
  const announcedDomains = new Set();

  for (let dayOffset = 1; dayOffset <= 365; dayOffset += 1) {
    jest.setSystemTime(new Date(2027, 0, 9 + dayOffset, 10));
    const today = toIsoDate(new Date());
    notifier.deliverDueNotifications();
    notifier.delivered
      .splice(0)
      .flatMap(({ id }) =>
        findNotificationDomains(id, domains, getState().settings.leadDays),
      )
      .filter(domain => domain.expiryDate > today)
      .forEach(domain => announcedDomains.add(domain));
  }

  // At launch, the last reminder of an expiry on 10 January or earlier had passed.
  const expectedDomains = domains.filter(
    ({ expiryDate }) => expiryDate > '2027-01-10',
  );
  expect(expectedDomains.length).toBeGreaterThan(750);
  expect(listNames([...announcedDomains]).sort()).toEqual(
    listNames(expectedDomains).sort(),
  );
  expect(notifier.maxPendingCount).toBeLessThanOrEqual(64);
});
