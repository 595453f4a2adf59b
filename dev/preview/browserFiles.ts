import type { FileService } from '../../src/services/fileService';

const downloadUrls: string[] = [];

const chooseFile = (): Promise<File | undefined> =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });

/** A file chooser for the picker, and a download for the share sheet. */
export const browserFiles: FileService = {
  async pickTextFile(maxByteCount) {
    const file = await chooseFile();
    if (!file) {
      return { kind: 'cancelled' };
    }
    if (file.size > maxByteCount) {
      return { kind: 'tooLarge' };
    }
    // As on a phone, the BOM is kept and invalid UTF-8 throws.
    const decoder = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });
    const bytes = await file.arrayBuffer();
    try {
      return {
        kind: 'picked',
        fileName: file.name,
        text: decoder.decode(bytes),
      };
    } catch {
      return { kind: 'notUtf8' };
    }
  },

  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    downloadUrls.push(link.href);
    return 'shared';
  },

  async deleteSharedFiles() {
    downloadUrls.splice(0).forEach(url => URL.revokeObjectURL(url));
  },
};
