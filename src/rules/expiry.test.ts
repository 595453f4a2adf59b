import {
  formatDaysLeft,
  getDaysLeft,
  getExpiryState,
  getExpiryStateRange,
} from './expiry';

const TODAY = '2027-01-09';

test.each([
  ['2027-01-09', 0],
  ['2027-01-08', -1],
  ['2027-02-18', 40],
  ['2029-01-09', 731],
])('counts the days left until %s as %i', (expiryDate, expected) => {
  expect(getDaysLeft(expiryDate, TODAY)).toBe(expected);
});

test.each([
  [-1, 'expired'],
  [0, 'expiringSoon'],
  [30, 'expiringSoon'],
  [31, 'active'],
])('classifies %i days left as %s', (daysLeft, expected) => {
  expect(getExpiryState(daysLeft)).toBe(expected);
});

test.each([
  ['expired', '1900-01-01', '2027-01-08'],
  ['expiringSoon', '2027-01-09', '2027-02-08'],
  ['active', '2027-02-09', '9999-12-31'],
])('gives %s the range %s to %s', (state, start, end) => {
  expect(getExpiryStateRange(state, TODAY)).toEqual({ start, end });
});

test.each([
  [1200, '1,200 days'],
  [1, '1 day'],
  [0, 'Today'],
  [-1, 'Expired yesterday'],
  [-3, 'Expired 3 days ago'],
])('formats %i days left as %p', (daysLeft, expected) => {
  expect(formatDaysLeft(daysLeft)).toBe(expected);
});
