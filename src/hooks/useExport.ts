import { useRef } from 'react';
import { isRenewalUpcoming } from '../rules/expiry';
import { useAppStore } from '../state/hooks';
import { selectToday } from '../state/selectors/domainSelectors';
import { exportDomains } from '../state/thunks/exportThunks';
import type { ExportFormat } from '../state/thunks/exportThunks';
import type { Domain } from '../types/domain';
import { displayExportFailure, displayToast } from '../utils/toast';
import { useProgressDialog } from './useProgressDialog';

export const useExport = (): ((
  format: ExportFormat,
  subset?: Domain[],
) => Promise<void>) => {
  const store = useAppStore();
  const runWithProgress = useProgressDialog();
  const isRunningRef = useRef(false);

  return async (format, subset) => {
    const state = store.getState();
    const domains = subset ?? state.domains;
    if (
      format === 'ics' &&
      !domains.some(domain => isRenewalUpcoming(domain, selectToday(state)))
    ) {
      displayToast({
        kind: 'warning',
        message: 'No upcoming renewals to export',
      });
      return;
    }
    // A double tap would rewrite the file while it is being shared.
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    await runWithProgress('Exporting…', domains.length, () =>
      store.dispatch(exportDomains(format, subset)),
    ).catch(displayExportFailure);
    isRunningRef.current = false;
  };
};
