import type { Category, Domain } from '../../src/types/domain';
import { addYears } from '../../src/utils/isoDate';
import { createDomain, getDateFromToday } from './createDomain';

type Row = [
  name: string,
  registrar: string,
  daysLeft: number,
  cost: number | null,
  currency: string,
  category: Category,
  tags: string,
];

const ROWS: Row[] = [
  ['oldlaunch.io', 'Namecheap', -3, 59.98, 'USD', 'Development', 'archive'],
  ['harborcoffee.com', 'Porkbun', 5, 11.08, 'USD', 'E-commerce', 'client shop'],
  ['bücherwurm.de', 'INWX', 24, 5.97, 'EUR', 'Blog', 'books'],
  ['brightmoor.com', 'Cloudflare', 47, 10.44, 'USD', 'Business', 'work email'],
  ['northpine.studio', 'Gandi', 111, 38, 'EUR', 'Portfolio', 'work'],
  ['tidepool.app', 'Porkbun', 124, 14.93, 'USD', 'Development', 'app'],
  ['slowmail.org', 'Gandi', 133, 19.5, 'EUR', 'Personal', 'email'],
  ['fernhill.net', 'Porkbun', 150, 12.52, 'USD', 'Business', 'client'],
  ['copperkite.dev', 'Cloudflare', 166, 12.2, 'USD', 'Development', 'app'],
  ['larkandloom.shop', 'Namecheap', 178, 32.98, 'USD', 'E-commerce', 'shop'],
  ['mapleyard.com', 'Porkbun', 184, 11.08, 'USD', 'Business', 'client'],
  ['inkwell.blog', 'Porkbun', 190, 21.09, 'USD', 'Blog', 'books'],
  ['quietledger.co.uk', 'Dynadot', 193, 6.5, 'GBP', 'Investment', 'parked'],
  ['saltmarsh.photo', 'Namecheap', 199, 29.98, 'USD', 'Portfolio', 'client'],
  ['pocketatlas.com', 'Cloudflare', 221, 10.44, 'USD', 'For Sale', 'parked'],
  ['atelier-brume.fr', 'Gandi', 240, 15.6, 'EUR', 'Business', 'client'],
  ['wrenworks.dev', 'Cloudflare', 255, 12.2, 'USD', 'Development', 'work'],
  ['sundaybakes.com', 'Porkbun', 270, 11.08, 'USD', 'Blog', 'family'],
  ['orchardlane.org', 'Porkbun', 281, 10.72, 'USD', 'General', 'charity'],
  ['trailnotes.eu', 'INWX', 290, 7.43, 'EUR', 'Personal', ''],
  ['ferrylight.com', 'Cloudflare', 312, 10.44, 'USD', 'Investment', 'parked'],
  ['tinyradio.fm', 'Namecheap', 340, 84.98, 'USD', 'Personal', 'archive'],
  ['stonebridge.law', 'Porkbun', 520, null, 'USD', 'Business', 'client email'],
  ['amberfield.com', 'Cloudflare', 790, 10.44, 'USD', 'Personal', 'family'],
];

const OVERRIDES: Record<string, Partial<Domain>> = {
  'harborcoffee.com': {
    notes:
      'Send the invoice once this is renewed. The shop’s mail depends on it.',
  },
  'slowmail.org': { statusCheckEnabled: false },
  'tinyradio.fm': { willRenew: false, autoRenew: false },
};

/** A freelancer's portfolio, dated relative to today. The records are invented. */
export const createSamplePortfolio = (): Domain[] =>
  ROWS.map(
    (
      [name, registrar, daysLeft, renewalCost, currency, category, tags],
      index,
    ) =>
      createDomain({
        name,
        registrar,
        registrationDate: addYears(
          getDateFromToday(daysLeft),
          -3 - (index % 6),
        ),
        expiryDate: getDateFromToday(daysLeft),
        renewalCost,
        currency,
        category,
        tags: tags.split(' ').filter(Boolean),
        autoRenew: index > 1 && index % 4 !== 1,
        whoisPrivacy: index % 5 !== 2,
        ...OVERRIDES[name],
      }),
  );
