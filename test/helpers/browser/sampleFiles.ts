import {
  createDomain,
  getDateFromToday,
} from '../../../dev/sampleData/createDomain';
import { createSamplePortfolio } from '../../../dev/sampleData/samplePortfolio';

/** Has new, duplicate and invalid records, relative to the sample scenario. */
export const createMixedBackup = () => {
  const [, changed, unchanged] = createSamplePortfolio();
  return JSON.stringify({
    formatVersion: 1,
    domains: [
      createDomain({
        name: 'riverbend.dev',
        registrar: 'Porkbun',
        expiryDate: getDateFromToday(59),
      }),
      createDomain({
        name: 'mossgarden.org',
        registrar: 'Gandi',
        renewalCost: 17.2,
      }),
      { ...changed, renewalCost: 20 },
      unchanged,
      { name: 'undated.net' },
    ],
  });
};

export const AMBIGUOUS_CSV =
  'Domain,Expires\nriverbend.dev,06/03/2031\nmossgarden.org,11/04/2031\n';
