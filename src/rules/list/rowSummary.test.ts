import { createDomain } from '../../../dev/sampleData/createDomain';
import { createResult } from '../../../test/helpers/records';
import { summarizeRow } from './rowSummary';

const getSummary = (overrides, check = {}) =>
  summarizeRow(
    createDomain({ expiryDate: '2027-02-18', ...overrides }),
    '2027-01-09',
    { isChecking: false, showResponseTime: true, ...check },
  );

test.each([
  ['Unknown', {}, {}],
  ['Check is off', { statusCheckEnabled: false }, {}],
  ['Checking…', {}, { result: createResult(), isChecking: true }],
  ['Online · 100 ms', {}, { result: createResult() }],
  ['Online', {}, { result: createResult(), showResponseTime: false }],
  [
    'Offline',
    {},
    { result: createResult({ status: 'Offline', responseMs: null }) },
  ],
])('gives the status text %p', (expected, overrides, check) => {
  expect(getSummary(overrides, check).statusText).toBe(expected);
});

test.each([
  [500, 'Error 500'],
  [403, null],
])('gives HTTP %i the error text %p', (httpCode, expected) => {
  expect(getSummary({}, { result: createResult({ httpCode }) }).errorText).toBe(
    expected,
  );
});

test('describes the whole row for a screen reader', () => {
  const { accessibilityLabel } = getSummary({
    registrar: 'Porkbun',
    renewalCost: 0,
    autoRenew: true,
    willRenew: false,
  });

  expect(accessibilityLabel).toBe(
    'example.com, 40 days left, 18 Feb 2027, Porkbun, 0.00 USD, Unknown, auto-renew on, letting expire',
  );
});
