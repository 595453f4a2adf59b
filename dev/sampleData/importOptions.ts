import { v4 as createId } from 'uuid';
import type { ImportOptions } from '../../src/types/import';

export const createImportOptions = (
  defaultCurrency: string = 'USD',
): ImportOptions => ({ defaultCurrency, now: new Date(), createId });
