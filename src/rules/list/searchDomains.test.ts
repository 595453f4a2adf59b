import { createDomain } from '../../../dev/sampleData/createDomain';
import { listNames } from '../../../test/helpers/records';
import { createSearchIndex, searchDomains } from './searchDomains';

const searchIndex = createSearchIndex([
  createDomain({ name: 'shop.com', registrar: 'Porkbun', notes: 'auction' }),
  createDomain({ name: 'bücher.de', tags: ['client', 'workshop'] }),
  createDomain({ name: 'xn--caf-dma.fr' }),
]);

test.each([
  ['names and tags in index order', 'SHOP', ['shop.com', 'bücher.de']],
  ['part of a registrar', 'porkb', ['shop.com']],
  ['a Unicode name by its punycode', 'xn--bcher', ['bücher.de']],
  ['a punycode name by its Unicode form', 'café', ['xn--caf-dma.fr']],
  ['a decomposed accent', 'bu\u0308cher', ['bücher.de']],
  ['no notes', 'auction', []],
  ['no text across two fields', 'comporkbun', []],
  ['no regular expression', '.*', []],
  ['no missing registrar', 'null', []],
])('matches %s', (_, query, expected) => {
  expect(listNames(searchDomains(searchIndex, query))).toEqual(expected);
});
