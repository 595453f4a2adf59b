import uniq from 'lodash/uniq';
import * as z from 'zod';
import { CATEGORIES } from '../types/domain';
import type { Domain, DomainFields } from '../types/domain';
import { formatInteger } from '../utils/formatNumber';
import { MIN_DATE } from '../utils/isoDate';
import { DEFAULT_FIELDS } from './domainFields';
import { parseDomainName } from './domainName';

const MAX_NOTES_LENGTH = 5000;
const MAX_TAG_LENGTH = 30;
export const MAX_TAG_COUNT = 100;
export const TAG_COUNT_MESSAGE = `A domain can have at most ${MAX_TAG_COUNT} tags`;
const MAX_REGISTRAR_LENGTH = 200;
// Keeps a full portfolio's total, in hundredths, below Number.MAX_SAFE_INTEGER.
const MAX_COST = 1_000_000_000;

const nameSchema = z
  .string('Enter a domain name')
  .trim()
  .min(1, 'Enter a domain name')
  .transform(input => parseDomainName(input)?.name)
  .pipe(z.string('Enter a valid domain name, such as example.com'));

const createDateSchema = (message: string): z.ZodISODate =>
  z.iso
    .date(message)
    .refine(date => date >= MIN_DATE, 'Choose a date from 1900 onwards');

// EPSILON rounds 1.005 up, which is stored just below that. `abs` turns -0 into 0.
const roundCost = (cost: number): number =>
  Math.abs(Math.round(cost * 100 * (1 + Number.EPSILON))) / 100;

export const costSchema = z
  .number('Cost must be a number')
  .min(0, 'Cost must be 0 or more')
  .max(MAX_COST, `Cost can be at most ${formatInteger(MAX_COST)}`)
  .overwrite(roundCost);

// Any three letters pass, so that a record in a withdrawn currency stays valid.
export const currencySchema = z
  .string('Currency must be a three-letter code')
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/);

const tagSchema = z
  .string('Each tag must be text')
  .trim()
  .toLowerCase()
  .max(MAX_TAG_LENGTH, `A tag can have at most ${MAX_TAG_LENGTH} characters`);

/** Validates and normalises input from the form and from imported files. */
export const domainFieldsSchema = z
  .object({
    name: nameSchema,
    registrar: z
      .string('Registrar must be text')
      .trim()
      .max(
        MAX_REGISTRAR_LENGTH,
        `Registrar can have at most ${MAX_REGISTRAR_LENGTH} characters`,
      )
      .nullable()
      .overwrite(registrar => registrar || null)
      .default(DEFAULT_FIELDS.registrar),
    registrationDate: createDateSchema('Registration date is not a valid date')
      .nullable()
      .default(DEFAULT_FIELDS.registrationDate),
    expiryDate: createDateSchema('Choose an expiry date'),
    renewalCost: costSchema.nullable().default(DEFAULT_FIELDS.renewalCost),
    currency: currencySchema,
    category: z
      .enum(CATEGORIES, 'Category is not one of Dotkeep’s')
      .default(DEFAULT_FIELDS.category),
    tags: z
      .array(tagSchema, 'Tags must be a list')
      .overwrite(tags => uniq(tags.filter(Boolean)))
      .max(MAX_TAG_COUNT, TAG_COUNT_MESSAGE)
      .default(DEFAULT_FIELDS.tags),
    notes: z
      .string('Notes must be text')
      .max(
        MAX_NOTES_LENGTH,
        `Notes can have at most ${formatInteger(MAX_NOTES_LENGTH)} characters`,
      )
      .default(DEFAULT_FIELDS.notes),
    autoRenew: z
      .boolean('Auto-renew must be true or false')
      .default(DEFAULT_FIELDS.autoRenew),
    whoisPrivacy: z
      .boolean('WHOIS privacy must be true or false')
      .default(DEFAULT_FIELDS.whoisPrivacy),
    willRenew: z
      .boolean('Plan to renew must be true or false')
      .default(DEFAULT_FIELDS.willRenew),
    statusCheckEnabled: z
      .boolean('Check website must be true or false')
      .default(DEFAULT_FIELDS.statusCheckEnabled),
  })
  .refine(
    ({ registrationDate, expiryDate }) =>
      !registrationDate || !expiryDate || registrationDate <= expiryDate,
    {
      path: ['registrationDate'],
      error: 'Registration must be on or before the expiry date',
    },
  ) satisfies z.ZodType<DomainFields>;

/** A stored record. Its name is already normalised, so IDNA processing is skipped. */
export const storedDomainSchema = z.object({
  id: z.string().min(1),
  ...domainFieldsSchema.shape,
  name: z.string().min(1),
  createdAt: z.string(),
  updatedAt: z.string(),
}) satisfies z.ZodType<Domain>;
