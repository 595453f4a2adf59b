import fc from 'fast-check';
import { getAsciiName } from '../../src/rules/domainName';
import { domainFieldsSchema } from '../../src/rules/domainSchema';
import { CATEGORIES } from '../../src/types/domain';

// Text that has a special meaning in CSV, in a spreadsheet or to the importer.
const SPECIAL_FRAGMENTS = [
  ...'=+-@\'",;|\\ \t\r\n\0\ufffd\ufeff',
  '\r\n',
  '=1+1',
  '="x"',
  'N/A',
  '__proto__',
  'constructor',
];

const createTextArbitrary = maxFragmentCount =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...SPECIAL_FRAGMENTS),
      fc.string({ unit: 'binary', maxLength: 3 }),
      fc.string({ maxLength: 6 }),
    ),
    maxLength: maxFragmentCount,
  });

const timestampArbitrary = fc
  .date({
    min: new Date('1900-01-01'),
    max: new Date('9999-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());

const dateArbitrary = timestampArbitrary.map(timestamp =>
  timestamp.slice(0, 10),
);

const nameArbitrary = fc
  .tuple(
    fc.stringMatching(/^[a-z0-9üéßя例]{1,12}$/),
    fc.constantFrom('example', 'co.test', 'xn--zckzah'),
  )
  .map(labels => labels.join('.'));

const fieldsArbitrary = fc
  .record({
    name: nameArbitrary,
    registrar: fc.option(createTextArbitrary(4)),
    registrationDate: fc.option(dateArbitrary),
    expiryDate: dateArbitrary,
    renewalCost: fc.option(
      fc.integer({ min: 0, max: 1e11 }).map(hundredths => hundredths / 100),
    ),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD', 'DEM'),
    category: fc.constantFrom(...CATEGORIES),
    tags: fc.array(createTextArbitrary(3), { maxLength: 5 }),
    notes: createTextArbitrary(10),
    autoRenew: fc.boolean(),
    whoisPrivacy: fc.boolean(),
    willRenew: fc.boolean(),
    statusCheckEnabled: fc.boolean(),
  })
  .map(input => domainFieldsSchema.safeParse(input).data)
  .filter(Boolean);

const domainArbitrary = fc
  .tuple(fc.uuid(), fieldsArbitrary, timestampArbitrary, timestampArbitrary)
  .map(([id, fields, createdAt, updatedAt]) => ({
    id,
    ...fields,
    createdAt,
    updatedAt,
  }));

/** One or more valid domains with unique names and ids. */
export const portfolioArbitrary = fc.uniqueArray(domainArbitrary, {
  minLength: 1,
  comparator: (a, b) =>
    a.id === b.id || getAsciiName(a.name) === getAsciiName(b.name),
});
