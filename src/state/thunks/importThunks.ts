import { mergeImport } from '../../rules/import/importPlan';
import type {
  DuplicatePolicy,
  ImportCounts,
  ImportOptions,
  ParsedImport,
} from '../../types/import';
import type { AppThunk } from '../store';
import { changeDomains } from './changeDomains';
import type { DomainThunk } from './domainThunks';

export const getImportOptions =
  (): AppThunk<ImportOptions> =>
  (_dispatch, getState, { services: { clock, createId } }) => ({
    defaultCurrency: getState().settings.defaultCurrency,
    now: clock.getNow(),
    createId,
  });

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
