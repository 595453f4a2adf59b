import { addDays, toIsoDate, toLocalInstant } from './isoDate';

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-03-01', -1, '2028-02-29'],
  ['9999-12-30', 30, '9999-12-31'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each(['00:00', '23:59'])('keeps the local calendar day at %s', time => {
  expect(toIsoDate(toLocalInstant('2027-03-01', time))).toBe('2027-03-01');
});
