import range from 'lodash/range';
import { domainFieldsSchema } from './domainSchema';

const REQUIRED_FIELDS = {
  name: 'example.com',
  expiryDate: '2027-05-01',
  currency: 'USD',
};

const parseFields = overrides =>
  domainFieldsSchema.safeParse({ ...REQUIRED_FIELDS, ...overrides });

test('gives each omitted optional field its default', () => {
  expect(parseFields({}).data).toEqual({
    ...REQUIRED_FIELDS,
    registrar: null,
    registrationDate: null,
    renewalCost: null,
    category: 'General',
    tags: [],
    notes: '',
    autoRenew: false,
    whoisPrivacy: false,
    willRenew: true,
    statusCheckEnabled: true,
  });
});

test.each([
  ['name', ' https://www.EXAMPLE.com/path ', 'example.com'],
  ['registrar', ' Porkbun ', 'Porkbun'],
  ['registrar', '  ', null],
  ['renewalCost', 1.005, 1.01],
  ['renewalCost', 12.994, 12.99],
  ['renewalCost', -0, 0],
  ['currency', ' eur', 'EUR'],
  ['tags', [' Client ', 'CLIENT', '', 'shop'], ['client', 'shop']],
])('normalises %s %p to %p', (field, input, expected) => {
  expect(parseFields({ [field]: input }).data[field]).toEqual(expected);
});

test.each([
  ['a cost of 0', { renewalCost: 0 }],
  ['registration on the expiry date', { registrationDate: '2027-05-01' }],
  ['a leap day', { expiryDate: '2028-02-29' }],
  ['a withdrawn currency', { currency: 'DEM' }],
  ['a tag of 30 characters', { tags: ['a'.repeat(30)] }],
  ['tags named like object properties', { tags: ['__proto__', 'constructor'] }],
  ['notes of 5,000 characters', { notes: '語'.repeat(5000) }],
])('accepts %s unchanged', (_, fields) => {
  expect(parseFields(fields).data).toMatchObject(fields);
});

test.each([
  ['name', 'blank', ' ', 'Enter a domain name'],
  [
    'name',
    'without a dot',
    'example',
    'Enter a valid domain name, such as example.com',
  ],
  ['expiryDate', 'null', null, 'Choose an expiry date'],
  ['expiryDate', 'a number', 0, 'Choose an expiry date'],
  ['expiryDate', 'empty', '', 'Choose an expiry date'],
  ['expiryDate', '30 February', '2027-02-30', 'Choose an expiry date'],
  [
    'expiryDate',
    'before 1900',
    '0027-05-01',
    'Choose a date from 1900 onwards',
  ],
  [
    'registrationDate',
    'after the expiry',
    '2027-05-02',
    'Registration must be on or before the expiry date',
  ],
  [
    'registrar',
    'too long',
    'a'.repeat(201),
    'Registrar can have at most 200 characters',
  ],
  ['renewalCost', 'negative', -0.01, 'Cost must be 0 or more'],
  ['renewalCost', 'too large', 1e9 + 1, 'Cost can be at most 1,000,000,000'],
  ['currency', 'a symbol', '$', 'Currency must be a three-letter code'],
  ['category', 'unknown', 'Hobby', 'Category is not one of Dotkeep’s'],
  [
    'tags',
    'over 30 characters',
    ['a'.repeat(31)],
    'A tag can have at most 30 characters',
  ],
  [
    'tags',
    'over 100 items',
    range(101).map(String),
    'A domain can have at most 100 tags',
  ],
  [
    'notes',
    'too long',
    'a'.repeat(5001),
    'Notes can have at most 5,000 characters',
  ],
  ['autoRenew', 'text', 'yes', 'Auto-renew must be true or false'],
])('rejects %s when it is %s', (field, _, value, expectedMessage) => {
  const [{ path, message }] = parseFields({ [field]: value }).error.issues;

  expect([path[0], message]).toEqual([field, expectedMessage]);
});
