import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { CATEGORIES } from '../../src/types/domain';
import type { Domain } from '../../src/types/domain';
import { addDays } from '../../src/utils/isoDate';
import { createDomain, getDateFromToday } from './createDomain';

const WORDS =
  'amber birch cedar delta ember fjord grove harbor iris juniper kite lumen maple north orchid pixel quartz river stone tide'.split(
    ' ',
  );
const INTERNATIONAL_WORDS = ['bücher', 'café', 'пример', '例え', 'señal'];
const SUFFIXES = [
  'com',
  'com',
  'com',
  'net',
  'org',
  'io',
  'dev',
  'co.uk',
  'de',
];
const REGISTRARS = [
  'Porkbun',
  'Namecheap',
  'Cloudflare',
  'GoDaddy',
  'Dynadot',
  'Gandi',
  'INWX',
  'Hover',
  'OVH',
  'NameSilo',
];
const CURRENCIES = ['USD', 'USD', 'USD', 'EUR', 'GBP', 'CAD'];
const TAG_COUNT = 300;

/** The Park–Miller generator. The returned function gives an integer below its `limit`. */
const createRandom = (seed: number): ((limit: number) => number) => {
  let state = seed;
  return limit => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
};

/**
 * Domains that expire over the next year or so. 5% of the names are international,
 * and 2% of the notes have 2,000 characters. `seed` is a positive integer.
 */
export const generatePortfolio = (
  domainCount: number,
  seed: number = 1,
): Domain[] => {
  const getRandom = createRandom(seed);
  const pickItem = <Item>(items: readonly Item[]): Item =>
    items[getRandom(items.length)];
  const createNotes = (): string =>
    getRandom(50) === 0
      ? ''.padEnd(2000, 'Notes on the sale, café “terms”. ')
      : pickItem(['', '', 'Bought at auction.']);
  const today = getDateFromToday(0);

  return range(domainCount).map(index => {
    const expiryDate = addDays(today, getRandom(400) - 15);
    return createDomain({
      name: `${pickItem(getRandom(20) === 0 ? INTERNATIONAL_WORDS : WORDS)}${pickItem(WORDS)}${index}.${pickItem(SUFFIXES)}`,
      registrar: pickItem(REGISTRARS),
      registrationDate: addDays(expiryDate, -365 * (2 + getRandom(10))),
      expiryDate,
      renewalCost: getRandom(10) === 0 ? null : (500 + getRandom(6000)) / 100,
      currency: pickItem(CURRENCIES),
      category: pickItem(CATEGORIES),
      tags: uniq(
        range(getRandom(4)).map(
          () => `client-${getRandom(1 + getRandom(TAG_COUNT))}`,
        ),
      ),
      notes: createNotes(),
      autoRenew: getRandom(2) === 0,
      whoisPrivacy: getRandom(4) > 0,
    });
  });
};
