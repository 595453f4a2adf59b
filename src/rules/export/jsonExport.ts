import type { Domain } from '../../types/domain';

export const FORMAT_VERSION = 1;

export const formatJsonExport = (domains: Domain[], now: Date): string => {
  const exportFile = {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    domains,
  };
  return `${JSON.stringify(exportFile, null, 2)}\n`;
};
