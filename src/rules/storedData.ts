import * as z from 'zod';
import type { Domain } from '../types/domain';
import type { ScheduledReminder } from '../types/reminder';
import type { Settings } from '../types/settings';
import { STATUSES } from '../types/status';
import type { StatusResult } from '../types/status';
import { parseJson } from '../utils/parseJson';
import { storedDomainSchema } from './domainSchema';
import { storedSettingsSchema } from './settings';

// These two are read before the first screen, and a compiled schema is several times faster.
const domainsSchema = z.compile(z.array(storedDomainSchema));

const statusResultsSchema = z.compile(
  z.array(
    z.object({
      domainId: z.string(),
      status: z.enum(STATUSES),
      responseMs: z.number().nullable(),
      checkedUrl: z.string().nullable(),
      redirectUrl: z.string().nullable().default(null),
      httpCode: z.number().nullable(),
      checkedAt: z.string(),
    }),
  ),
);

const remindersSchema = z.array(
  z.object({
    domainId: z.string(),
    leadDays: z.number(),
    notificationId: z.string(),
    fireAt: z.string(),
  }),
);

/** Returns null if any record is invalid, because the next write would drop a skipped one. */
export const parseStoredDomains = (text: string): Domain[] | null =>
  domainsSchema.safeParse(parseJson(text)).data ?? null;

export const parseStoredSettings = (text?: string): Settings =>
  storedSettingsSchema.parse(parseJson(text));

// Results and reminders are rebuilt by the app, so invalid ones are discarded.
export const parseStoredStatusResults = (text?: string): StatusResult[] =>
  statusResultsSchema.safeParse(parseJson(text)).data ?? [];

export const parseStoredReminders = (text?: string): ScheduledReminder[] =>
  remindersSchema.safeParse(parseJson(text)).data ?? [];
