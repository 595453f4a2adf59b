import fc from 'fast-check';
import { costInputSchema, formatCostInput } from './costInput';

test.each([
  ['12.99', 12.99],
  ['12,99', 12.99],
  ['12.', 12],
  [',5', 0.5],
  ['0', 0],
  ['0.999', 1],
  ['1 500', 1500],
  ['1,234.50', 1234.5],
  ['1.234,50', 1234.5],
  ['1,234,567', 1234567],
  [' ', null],
])('reads %p as %p', (text, expected) => {
  expect(costInputSchema.parse(text)).toBe(expected);
});

test.each([
  ['-1', 'Cost must be 0 or more'],
  ['1,500', 'Leave out the separator, or use two decimals'],
  ['1.299', 'Leave out the separator, or use two decimals'],
  ['.', 'Cost must be a number'],
  ['1.2.3', 'Cost must be a number'],
  ['1e3', 'Cost must be a number'],
  ['0x10', 'Cost must be a number'],
  ['12 USD', 'Cost must be a number'],
])('rejects %p with %p', (text, message) => {
  expect(costInputSchema.safeParse(text).error.issues[0].message).toBe(message);
});

test('reads back every cost that it formats', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e11 }), hundredths => {
      const cost = hundredths / 100;
      expect(costInputSchema.parse(formatCostInput(cost))).toBe(cost);
    }),
    { seed: 1 },
  );
});
