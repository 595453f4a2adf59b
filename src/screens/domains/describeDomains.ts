import truncate from 'lodash/truncate';
import type { Domain } from '../../types/domain';
import { formatCount } from '../../utils/formatNumber';

/** The name of a single domain, or the count of several, for use in a sentence. */
export const describeDomains = (domains: Domain[]): string =>
  domains.length === 1
    ? truncate(domains[0].name, { length: 48, omission: '…' })
    : formatCount(domains.length, 'domain');
