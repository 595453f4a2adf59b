import { formatMoney } from './money';

test.each([
  [12.99, 'USD', '12.99 USD'],
  [0, 'EUR', '0.00 EUR'],
  [1234567.5, 'GBP', '1,234,567.50 GBP'],
  [1500, 'JPY', '1,500 JPY'],
  [1500.5, 'JPY', '1,500.50 JPY'],
  [20, 'DEM', '20.00 DEM'],
])('formats %p %s as %p', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});
