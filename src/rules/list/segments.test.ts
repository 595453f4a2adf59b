import { createDomain } from '../../../dev/sampleData/createDomain';
import { domainFieldsSchema } from '../domainSchema';
import { countByCategory, groupByRegistrar, countByTag } from './segments';

const parseDomains = (field, values) =>
  values.map(value =>
    domainFieldsSchema.parse(createDomain({ [field]: value })),
  );

const formatSegments = segments =>
  segments.map(({ label, count }) => `${label}: ${count}`);

test('counts spellings of a registrar that differ in case as one', () => {
  const domains = parseDomains('registrar', ['Porkbun', 'porkbun', 'PORKBUN ']);

  expect(formatSegments(groupByRegistrar(domains))).toEqual(['Porkbun: 3']);
});

test('counts domains without a registrar under their own label', () => {
  const domains = parseDomains('registrar', ['null', null, '']);

  expect(formatSegments(groupByRegistrar(domains))).toEqual([
    'No registrar: 2',
    'null: 1',
  ]);
});

test('orders segments by count, then by label', () => {
  const domains = parseDomains('category', [
    'General',
    'Personal',
    'Blog',
    'Personal',
  ]);

  expect(formatSegments(countByCategory(domains))).toEqual([
    'Personal: 2',
    'Blog: 1',
    'General: 1',
  ]);
});

test('counts tags named like object properties as ordinary text', () => {
  const domains = parseDomains('tags', [
    ['__proto__', 'constructor'],
    ['constructor'],
  ]);

  expect(formatSegments(countByTag(domains))).toEqual([
    'constructor: 2',
    '__proto__: 1',
  ]);
});
