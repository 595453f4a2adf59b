import { parseJsonImport } from '../rules/import/jsonImport';
import { JSON_ENCODING_REFUSAL } from '../rules/import/refusals';
import { useImportOptions } from './useImportOptions';
import { useImportPreview } from './useImportPreview';
import { useImportSource } from './useImportSource';
import { useProgressDialog } from './useProgressDialog';

export const useJsonImport = (): (() => Promise<void>) => {
  const { pickFile, displayRefusal } = useImportSource();
  const createOptions = useImportOptions();
  const openPreview = useImportPreview();
  const runWithProgress = useProgressDialog();

  const readBackup = async (): Promise<void> => {
    const file = await pickFile(JSON_ENCODING_REFUSAL);
    if (!file) {
      return;
    }
    const parsed = parseJsonImport(file.text, createOptions());
    if (parsed.kind === 'refused') {
      displayRefusal(parsed);
    } else {
      openPreview({
        sourceName: file.fileName,
        parsed,
        overwritePolicy: 'replace',
      });
    }
  };

  return () => runWithProgress('Reading the file…', Infinity, readBackup);
};
