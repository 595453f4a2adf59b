import pick from 'lodash/pick';
import union from 'lodash/union';
import * as z from 'zod';
import type { Domain, DomainFields } from '../types/domain';
import { costInputSchema, formatCostInput } from './costInput';
import { DEFAULT_FIELDS, FIELDS } from './domainFields';
import { domainFieldsSchema } from './domainSchema';

export const TAG_SEPARATOR = /[,;]/;

/** Converts typed text to tags. */
export const tagInputSchema = z
  .string()
  .transform((text): string[] => text.split(TAG_SEPARATOR))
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
): DomainFormValues => {
  const fields = domain
    ? pick(domain, FIELDS)
    : {
        ...DEFAULT_FIELDS,
        name: '',
        expiryDate: '',
        currency: defaultCurrency,
      };
  return {
    ...fields,
    registrar: fields.registrar ?? '',
    renewalCost: formatCostInput(fields.renewalCost),
    tagInput: '',
  };
};
