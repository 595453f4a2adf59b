import fc from 'fast-check';
import sortBy from 'lodash/sortBy';
import { createDomains, listIds } from '../../../test/helpers/records';
import { addDays } from '../../utils/isoDate';
import { findNotificationDomains } from './notificationId';
import { planNotifications } from './planNotifications';

const TODAY = '2027-01-09';
const LONGEST_NAME = [63, 63, 63, 61]
  .map(length => 'a'.repeat(length))
  .join('.');

const getInstant = (dayOffset, minuteOfDay = 0) =>
  new Date(2027, 0, 9 + dayOffset, 0, minuteOfDay);

const formatMinuteOfDay = minuteOfDay =>
  new Date(minuteOfDay * 60_000).toISOString().slice(11, 16);

const inputArbitrary = fc.record({
  records: fc.constantFrom(60, 400, 3650).chain(maxDaysLeft =>
    fc.array(
      fc.record({
        name: fc.constantFrom('a.io', 'bücher.example', LONGEST_NAME),
        daysLeft: fc.integer({ min: -10, max: maxDaysLeft }),
        willRenew: fc.constantFrom(true, true, true, false),
      }),
      { maxLength: 300, size: 'max' },
    ),
  ),
  leadDays: fc.uniqueArray(
    fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 365 })),
  ),
  reminderMinute: fc.nat(1439),
  nowMinute: fc.nat(1439),
});

/** Lists the future reminders without using the planner's date arithmetic. */
const createCase = ({ records, leadDays, reminderMinute, nowMinute }) => {
  const now = getInstant(0, nowMinute);
  const domains = createDomains(records.length, index => ({
    ...records[index],
    expiryDate: addDays(TODAY, records[index].daysLeft),
  }));
  const reminders = domains
    .filter(domain => domain.willRenew)
    .flatMap(domain =>
      leadDays.map(lead => ({
        domain,
        fireAt: getInstant(domain.daysLeft - lead, reminderMinute),
      })),
    )
    .filter(({ fireAt }) => fireAt > now);
  const settings = {
    leadDays,
    reminderTime: formatMinuteOfDay(reminderMinute),
  };
  return {
    now,
    domains,
    leadDays,
    reminders: sortBy(reminders, 'fireAt'),
    plan: planNotifications(domains, settings, now),
  };
};

const assertProperty = checkCase =>
  fc.assert(
    fc.property(inputArbitrary, input => {
      checkCase(createCase(input));
    }),
    { seed: 1 },
  );

const listFireTimes = (plan, domain) =>
  plan
    .filter(({ domainIds }) => domainIds.includes(domain.id))
    .map(({ fireAt }) => Date.parse(fireAt));

test('plans at most 64 notifications', () => {
  assertProperty(({ plan }) => {
    expect(plan.length).toBeLessThanOrEqual(64);
  });
});

test('gives each notification a distinct id', () => {
  assertProperty(({ plan }) => {
    expect(new Set(listIds(plan)).size).toBe(plan.length);
  });
});

test('plans only future times, in increasing order', () => {
  assertProperty(({ plan, now }) => {
    const times = [now.toISOString(), ...plan.map(({ fireAt }) => fireAt)];

    expect(times).toEqual([...new Set(times)].sort());
  });
});

test('fires the 64 nearest reminders at their exact time', () => {
  assertProperty(({ plan, reminders }) => {
    for (const { domain, fireAt } of reminders.slice(0, 64)) {
      expect(listFireTimes(plan, domain)).toContain(fireAt.getTime());
    }
  });
});

test('announces each domain no later than any of its future reminders', () => {
  assertProperty(({ plan, reminders }) => {
    const unannounced = reminders.filter(
      ({ domain, fireAt }) =>
        !listFireTimes(plan, domain).some(time => time <= fireAt),
    );

    expect(unannounced).toEqual([]);
  });
});

test('includes a domain only in notifications that fire before it expires', () => {
  assertProperty(({ plan, domains }) => {
    const announcedLate = domains.filter(domain =>
      listFireTimes(plan, domain).some(
        time => time >= getInstant(domain.daysLeft),
      ),
    );

    expect(announcedLate).toEqual([]);
  });
});

test('includes no domain that is expired or left to expire', () => {
  assertProperty(({ plan, domains }) => {
    const excluded = domains.filter(
      ({ daysLeft, willRenew }) => daysLeft < 0 || !willRenew,
    );

    expect(excluded.flatMap(domain => listFireTimes(plan, domain))).toEqual([]);
  });
});

test('keeps each body within 9 lines and 460 characters', () => {
  assertProperty(({ plan }) => {
    for (const { body } of plan) {
      expect(body.split('\n').length).toBeLessThanOrEqual(9);
      expect(body.length).toBeLessThanOrEqual(460);
    }
  });
});

test('recovers the domains of each notification from its id', () => {
  assertProperty(({ plan, domains, leadDays }) => {
    for (const { id, domainIds } of plan) {
      expect(
        listIds(findNotificationDomains(id, domains, leadDays)).sort(),
      ).toEqual([...domainIds].sort());
    }
  });
});
