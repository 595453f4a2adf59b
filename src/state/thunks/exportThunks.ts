import noop from 'lodash/noop';
import { formatCalendarExport } from '../../rules/export/calendarExport';
import { formatCsvExport } from '../../rules/export/csvExport';
import { formatJsonExport } from '../../rules/export/jsonExport';
import type { Domain } from '../../types/domain';
import type { Settings } from '../../types/settings';
import { toIsoDate } from '../../utils/isoDate';
import type { AppThunk } from '../store';
import { writeSettings } from './settingsThunks';

/** Also the file extension. */
export type ExportFormat = 'json' | 'csv' | 'ics';

interface Exporter {
  mimeType: string;
  formatText: (domains: Domain[], settings: Settings, now: Date) => string;
}

const EXPORTERS: Record<ExportFormat, Exporter> = {
  json: {
    mimeType: 'application/json',
    formatText: (domains, _settings, now) => formatJsonExport(domains, now),
  },
  csv: { mimeType: 'text/csv', formatText: formatCsvExport },
  ics: { mimeType: 'text/calendar', formatText: formatCalendarExport },
};

/** Shares `subset`, or without one the whole portfolio. */
export const exportDomains =
  (format: ExportFormat, subset?: Domain[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, { services }) => {
    const { domains, settings } = getState();
    const exportedDomains = subset ?? domains;
    const now = services.clock.getNow();
    const { mimeType, formatText } = EXPORTERS[format];
    const isComplete = exportedDomains.length === domains.length;
    // The suffix keeps a subset from overwriting that day's full backup.
    const suffix = isComplete ? '' : '-selection';
    const outcome = await services.files.shareTextFile({
      fileName: `domains-${toIsoDate(now)}${suffix}.${format}`,
      mimeType,
      text: formatText(exportedDomains, settings, now),
    });
    if (format === 'json' && isComplete && outcome === 'shared') {
      // The export succeeded, and an older date only prompts an earlier backup.
      await dispatch(writeSettings({ lastBackupAt: now.toISOString() })).catch(
        noop,
      );
    }
  };
