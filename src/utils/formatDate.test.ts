import { formatDateTime, formatElapsedTime } from './formatDate';

const NOW = new Date(2027, 0, 9, 18, 5);

test('formats an instant in 24-hour local time', () => {
  expect(formatDateTime(NOW.toISOString())).toBe('9 Jan 2027, 18:05');
});

test.each([
  [-30, 'just now'],
  [59, 'just now'],
  [300, '5 minutes ago'],
  [172_800, '2 days ago'],
])('formats %i elapsed seconds as %p', (secondCount, expected) => {
  const instant = new Date(NOW.getTime() - secondCount * 1000).toISOString();

  expect(formatElapsedTime(instant, NOW)).toBe(expected);
});
