import union from 'lodash/union';
import * as z from 'zod';
import type { Domain, DomainFields } from '../types/domain';
import { costInputSchema, formatCostInput } from './costInput';
import { domainFieldsSchema } from './domainSchema';

/** Converts typed text to tags. A comma or semicolon separates two tags. */
export const tagInputSchema = z
  .string()
  .transform((text): string[] => text.split(/[,;]/))
  .pipe(domainFieldsSchema.shape.tags.unwrap());

export const domainFormSchema = z
  .object({
    ...domainFieldsSchema.shape,
    renewalCost: costInputSchema,
    /** Text in the tag field that the user has not yet confirmed. */
    tagInput: tagInputSchema,
  })
  .transform(({ tagInput, ...fields }): z.input<typeof domainFieldsSchema> => ({
    ...fields,
    tags: union(fields.tags, tagInput),
  }))
  .pipe(domainFieldsSchema) satisfies z.ZodType<DomainFields>;

export type DomainFormValues = z.input<typeof domainFormSchema>;

export const createFormValues = (
  domain: Domain | undefined,
  defaultCurrency: string,
): DomainFormValues => ({
  name: domain?.name ?? '',
  registrar: domain?.registrar ?? '',
  registrationDate: domain?.registrationDate ?? null,
  expiryDate: domain?.expiryDate ?? '',
  renewalCost: formatCostInput(domain?.renewalCost ?? null),
  currency: domain?.currency ?? defaultCurrency,
  category: domain?.category ?? 'General',
  tags: domain?.tags ?? [],
  tagInput: '',
  notes: domain?.notes ?? '',
  autoRenew: domain?.autoRenew ?? false,
  whoisPrivacy: domain?.whoisPrivacy ?? false,
  willRenew: domain?.willRenew ?? true,
  statusCheckEnabled: domain?.statusCheckEnabled ?? true,
});
