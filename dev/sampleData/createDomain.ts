import { v4 as createId } from 'uuid';
import { DEFAULT_FIELDS } from '../../src/rules/domainFields';
import type { Domain, IsoDate } from '../../src/types/domain';
import { addDays, toIsoDate } from '../../src/utils/isoDate';

export const getDateFromToday = (dayCount: number): IsoDate =>
  addDays(toIsoDate(new Date()), dayCount);

export const createDomain = (overrides: Partial<Domain> = {}): Domain => ({
  id: createId(),
  name: 'example.com',
  expiryDate: overrides.expiryDate ?? getDateFromToday(40),
  currency: 'USD',
  ...DEFAULT_FIELDS,
  createdAt: '2026-01-01T00:00:00.000Z',
  updatedAt: '2026-01-01T00:00:00.000Z',
  ...overrides,
});
