import range from 'lodash/range';
import type { Domain } from '../../src/types/domain';
import { createDomain, getDateFromToday } from './createDomain';

const CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY', 'CHF', 'CAD', 'INR'];
const REGISTRAR_COUNT = 40;

/** The longest and least common content that the layouts must hold. */
export const createExtremePortfolio = (): Domain[] => [
  createDomain({
    name: ['a', 'b', 'c']
      .map(letter => letter.repeat(63))
      .concat('d'.repeat(57), 'com')
      .join('.'),
    registrar:
      'The International Domain Registration Company of the Northern Isles',
    expiryDate: getDateFromToday(-1234),
    renewalCost: 1234567.89,
    currency: 'IDR',
    tags: range(20).map(index =>
      index % 5 === 0 ? `${index}-`.padEnd(30, 'w') : `tag ${index}`,
    ),
    notes: ''.padEnd(5000, 'A long note about this domain. '),
    autoRenew: true,
    whoisPrivacy: true,
  }),
  createDomain({
    name: 'مثال.إختبار',
    registrar: 'مسجل النطاقات',
    expiryDate: getDateFromToday(0),
    renewalCost: 45,
    currency: 'EUR',
  }),
  createDomain({
    name: '例え.テスト',
    registrar: 'ドメイン登録',
    expiryDate: getDateFromToday(1),
    renewalCost: 1500,
    currency: 'JPY',
    willRenew: false,
  }),
  ...range(REGISTRAR_COUNT).map(index =>
    createDomain({
      name: `site-${index}.example`,
      registrar: `Registrar ${index}`,
      expiryDate: getDateFromToday(20 + index * 9),
      renewalCost: 10 + index * 37,
      currency: CURRENCIES[index % CURRENCIES.length],
    }),
  ),
];
