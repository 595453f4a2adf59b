import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import type { Domain } from '../../types/domain';
import type {
  DuplicateEntry,
  DuplicatePolicy,
  ImportCounts,
  ImportField,
  ImportOptions,
  ImportPreview,
  ParsedImport,
  OverwritePolicy,
} from '../../types/import';
import { getAsciiName } from '../domainName';

interface MergedImport {
  domains: Domain[];
  counts: ImportCounts;
}

const FIELDS_KEPT_ON_UPDATE = new Set<ImportField>([
  'name',
  'category',
  'tags',
  'notes',
]);

export const classifyImport = (
  existingDomains: Domain[],
  parsed: ParsedImport,
): ImportPreview => {
  const existingByName = new Map(
    existingDomains.map(domain => [getAsciiName(domain.name), domain]),
  );
  const preview: ImportPreview = {
    newEntries: [],
    duplicateEntries: [],
    invalidEntries: parsed.invalid.map(record => ({
      kind: 'invalid',
      ...record,
    })),
  };
  parsed.valid.forEach((domain, index) => {
    const existing = existingByName.get(getAsciiName(domain.name));
    if (existing) {
      preview.duplicateEntries.push({
        kind: 'duplicate',
        domain,
        existing,
        providedFields: parsed.providedFields[index],
      });
    } else {
      preview.newEntries.push({ kind: 'new', domain });
    }
  });
  return preview;
};

const applyUpdate = (entry: DuplicateEntry): Domain => {
  const { domain, existing, providedFields } = entry;
  const fields = providedFields.filter(
    field => !FIELDS_KEPT_ON_UPDATE.has(field),
  );
  const updated = { ...existing, ...pick(domain, fields) };
  // The default registrar fills a gap, but never replaces a stored value.
  updated.registrar ??= domain.registrar;
  // A currency without a cost would relabel the stored amount.
  if (domain.renewalCost === null && existing.renewalCost !== null) {
    updated.currency = existing.currency;
  }
  if (
    updated.registrationDate &&
    updated.registrationDate > updated.expiryDate
  ) {
    updated.registrationDate = null;
  }
  return updated;
};

/** The record that `policy` produces; `entry.existing` itself if nothing changes. */
export const resolveDuplicate = (
  entry: DuplicateEntry,
  policy: OverwritePolicy,
): Domain => {
  const { domain, existing } = entry;
  const resolved =
    policy === 'replace' ? { ...domain, id: existing.id } : applyUpdate(entry);
  return isEqual(resolved, existing) ? existing : resolved;
};

/** The whole portfolio after the import. The caller checks the storage limits. */
export const mergeImport = (
  existingDomains: Domain[],
  parsed: ParsedImport,
  policy: DuplicatePolicy,
  { now, createId }: Pick<ImportOptions, 'now' | 'createId'>,
): MergedImport => {
  const { newEntries, duplicateEntries } = classifyImport(
    existingDomains,
    parsed,
  );
  const updatedAt = now.toISOString();
  const replacements = new Map<Domain, Domain>();
  if (policy !== 'skip') {
    for (const entry of duplicateEntries) {
      const resolved = resolveDuplicate(entry, policy);
      if (policy === 'replace') {
        replacements.set(entry.existing, resolved);
      } else if (resolved !== entry.existing) {
        replacements.set(entry.existing, { ...resolved, updatedAt });
      }
    }
  }
  const existingIds = new Set(existingDomains.map(({ id }) => id));
  const newDomains = newEntries.map(({ domain }) =>
    existingIds.has(domain.id) ? { ...domain, id: createId() } : domain,
  );
  return {
    domains: existingDomains
      .map(domain => replacements.get(domain) ?? domain)
      .concat(newDomains),
    counts: {
      importedCount: newDomains.length,
      replacedCount: replacements.size,
      skippedCount: duplicateEntries.length - replacements.size,
      invalidCount: parsed.invalid.length,
    },
  };
};
