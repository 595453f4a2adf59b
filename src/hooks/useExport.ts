import { useAppStore } from '../state/hooks';
import { exportDomains } from '../state/thunks/exportThunks';
import type { ExportFormat } from '../state/thunks/exportThunks';
import type { Domain } from '../types/domain';
import { displayExportFailure } from '../utils/toast';
import { useProgressDialog } from './useProgressDialog';

export const useExport = (): ((
  format: ExportFormat,
  subset?: Domain[],
) => Promise<void>) => {
  const store = useAppStore();
  const runWithProgress = useProgressDialog();
  return (format, subset) => {
    const recordCount = (subset ?? store.getState().domains).length;
    return runWithProgress('Exporting…', recordCount, () =>
      store.dispatch(exportDomains(format, subset)),
    ).catch(displayExportFailure);
  };
};
