import { createDomain } from '../../../dev/sampleData/createDomain';
import { DEFAULT_SETTINGS } from '../settings';
import { getNextReminderTime, lacksFutureReminder } from './reminderDays';

const NOW = new Date(2027, 0, 9, 10);

test('skips past reminders when it finds the next one', () => {
  const domain = createDomain({ expiryDate: '2027-01-19' });

  expect(getNextReminderTime(domain, DEFAULT_SETTINGS, NOW)).toEqual(
    new Date(2027, 0, 14, 9),
  );
});

test.each([
  [{ expiryDate: '2027-01-09' }, true],
  [{ expiryDate: '2027-01-10' }, true],
  [{ expiryDate: '2027-01-11' }, false],
  [{ expiryDate: '2027-01-08' }, false],
  [{ expiryDate: '2027-01-10', willRenew: false }, false],
])(
  'at 10:00 on 9 January, %j is too late for reminders: %p',
  (overrides, expected) => {
    expect(
      lacksFutureReminder(createDomain(overrides), DEFAULT_SETTINGS, NOW),
    ).toBe(expected);
  },
);
