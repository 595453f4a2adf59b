import * as z from 'zod';
import type { Settings } from '../types/settings';
import { currencySchema } from './domainSchema';

export const DEFAULT_SETTINGS: Settings = {
  leadDays: [30, 15, 5, 1],
  reminderTime: '09:00',
  autoCheckOnLaunch: false,
  showResponseTime: true,
  defaultCurrency: 'USD',
  statusCacheMinutes: 5,
  hasRequestedPermission: false,
  lastBackupAt: null,
};

export const leadDaySchema = z
  .int('Enter a whole number from 1 to 365')
  .min(1)
  .max(365);

/** Removes duplicates and puts the longest lead first. */
export const normalizeLeadDays = (leadDays: number[]): number[] =>
  [...new Set(leadDays)].sort((first, second) => second - first);

/** Each missing or invalid field falls back to its default. */
export const storedSettingsSchema = z
  .object({
    leadDays: z
      .array(leadDaySchema)
      .overwrite(normalizeLeadDays)
      .catch(DEFAULT_SETTINGS.leadDays),
    reminderTime: z.iso
      .time({ precision: -1 })
      .catch(DEFAULT_SETTINGS.reminderTime),
    autoCheckOnLaunch: z.boolean().catch(DEFAULT_SETTINGS.autoCheckOnLaunch),
    showResponseTime: z.boolean().catch(DEFAULT_SETTINGS.showResponseTime),
    defaultCurrency: currencySchema.catch(DEFAULT_SETTINGS.defaultCurrency),
    statusCacheMinutes: z
      .int()
      .min(0)
      .catch(DEFAULT_SETTINGS.statusCacheMinutes),
    hasRequestedPermission: z
      .boolean()
      .catch(DEFAULT_SETTINGS.hasRequestedPermission),
    lastBackupAt: z.iso
      .datetime()
      .nullable()
      .catch(DEFAULT_SETTINGS.lastBackupAt),
  })
  .catch(DEFAULT_SETTINGS) satisfies z.ZodType<Settings>;
