import { mergeImport } from '../../rules/import/importPlan';
import type {
  DuplicatePolicy,
  ImportCounts,
  ParsedImport,
} from '../../types/import';
import { changeDomains } from './changeDomains';
import type { DomainThunk } from './changeDomains';

export const importDomains = (
  parsed: ParsedImport,
  policy: DuplicatePolicy,
): DomainThunk<ImportCounts> =>
  changeDomains((existingDomains, context) => {
    const { domains, counts } = mergeImport(
      existingDomains,
      parsed,
      policy,
      context,
    );
    return { kind: 'changed', domains, details: counts };
  });
