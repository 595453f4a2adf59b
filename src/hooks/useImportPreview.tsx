import { ImportPreviewSheet } from '../components/import/ImportPreviewSheet';
import { useOverlays } from '../components/modals/overlayContext';
import { classifyImport } from '../rules/import/importPlan';
import { useAppStore } from '../state/hooks';
import { importDomains } from '../state/thunks/importThunks';
import type {
  DuplicatePolicy,
  ImportCounts,
  OverwritePolicy,
  ParsedImport,
} from '../types/import';
import { formatInteger } from '../utils/formatNumber';
import { useRunChange } from './useRunChange';

interface PreviewRequest {
  sourceName: string;
  parsed: ParsedImport;
  overwritePolicy: OverwritePolicy;
  onImported?: () => void;
}

const formatCounts = (
  counts: ImportCounts,
  overwritePolicy: OverwritePolicy,
): string =>
  [
    `Imported ${formatInteger(counts.importedCount)}`,
    `${overwritePolicy === 'update' ? 'updated' : 'replaced'} ${formatInteger(counts.replacedCount)}`,
    `skipped ${formatInteger(counts.skippedCount)}`,
    `invalid ${formatInteger(counts.invalidCount)}`,
  ].join(', ');

/** The last step of both importers: the preview sheet, then one write. */
export const useImportPreview = (): ((request: PreviewRequest) => void) => {
  const store = useAppStore();
  const { openOverlay } = useOverlays();
  const runChange = useRunChange();

  return ({ sourceName, parsed, overwritePolicy, onImported }) => {
    const importRecords = async (policy: DuplicatePolicy): Promise<boolean> => {
      const outcome = await runChange(
        importDomains(parsed, policy),
        counts => ({
          kind: 'success',
          message: formatCounts(counts, overwritePolicy),
        }),
        parsed.valid.length,
      );
      if (outcome?.kind !== 'saved') {
        return false;
      }
      onImported?.();
      return true;
    };
    openOverlay(
      <ImportPreviewSheet
        sourceName={sourceName}
        preview={classifyImport(store.getState().domains, parsed)}
        overwritePolicy={overwritePolicy}
        onImport={importRecords}
      />,
    );
  };
};
