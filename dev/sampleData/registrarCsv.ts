import Papa from 'papaparse';
import type { Domain } from '../../src/types/domain';

/** Six columns, in the style of a registrar's export. */
export const formatRegistrarCsv = (domains: Domain[]): string =>
  Papa.unparse(
    domains.map(domain => ({
      'Domain Name': domain.name,
      Registrar: domain.registrar,
      'Create Date': domain.registrationDate,
      'Expiration Date': domain.expiryDate,
      'Renewal Price': domain.renewalCost?.toFixed(2),
      'Auto-renew': domain.autoRenew ? 'On' : 'Off',
    })),
  );
