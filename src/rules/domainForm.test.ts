import range from 'lodash/range';
import { createFields } from '../../test/helpers/records';
import { createFormValues, domainFormSchema } from './domainForm';

const submitValues = overrides =>
  domainFormSchema.safeParse({
    ...createFormValues(createFields(), 'USD'),
    ...overrides,
  });

const listInvalidFields = ({ error }) => [
  ...new Set(error.issues.map(({ path }) => path[0])),
];

test('starts a new domain in the default currency with both switches on', () => {
  expect(createFormValues(undefined, 'EUR')).toMatchObject({
    currency: 'EUR',
    category: 'General',
    willRenew: true,
    statusCheckEnabled: true,
  });
});

test('requires only the name and the expiry date', () => {
  const result = submitValues(createFormValues(undefined, 'USD'));

  expect(listInvalidFields(result)).toEqual(['name', 'expiryDate']);
});

test.each([
  {},
  { name: 'bücher.de', registrar: 'INWX', registrationDate: '2020-02-29' },
  { renewalCost: 0, currency: 'JPY', tags: ['a,b'], notes: ' two\nlines ' },
  {
    renewalCost: 1234.5,
    category: 'Blog',
    autoRenew: true,
    whoisPrivacy: true,
  },
  { willRenew: false, statusCheckEnabled: false },
])('submits an unedited record unchanged: %j', overrides => {
  const fields = createFields(overrides);

  expect(submitValues(createFormValues(fields, 'EUR')).data).toEqual(fields);
});

test('keeps tags that were typed but not confirmed', () => {
  const { data } = submitValues({
    tags: ['shop'],
    tagInput: 'Client, SHOP;new ',
  });

  expect(data.tags).toEqual(['shop', 'client', 'new']);
});

test.each([
  ['tagInput', { tagInput: 'a'.repeat(31) }],
  ['tags', { tags: range(100).map(String), tagInput: 'extra' }],
  ['renewalCost', { renewalCost: 'free' }],
  [
    'registrationDate',
    { registrationDate: '2027-05-02', expiryDate: '2027-05-01' },
  ],
])('reports an invalid %s under that field', (field, overrides) => {
  expect(listInvalidFields(submitValues(overrides))).toEqual([field]);
});
