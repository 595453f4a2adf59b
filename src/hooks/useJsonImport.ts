import { parseJsonImport } from '../rules/import/jsonImport';
import { JSON_ENCODING_REFUSAL } from '../rules/import/refusals';
import { useAppDispatch } from '../state/hooks';
import { getImportOptions } from '../state/thunks/importThunks';
import type { RefusedImport } from '../types/import';
import { useImportPreview } from './useImportPreview';
import { useImportSource } from './useImportSource';

export const useJsonImport = (): (() => Promise<void>) => {
  const dispatch = useAppDispatch();
  const { pickFile } = useImportSource();
  const openPreview = useImportPreview();

  const readBackup = (
    text: string,
    fileName: string,
  ): RefusedImport | undefined => {
    const parsed = parseJsonImport(text, dispatch(getImportOptions()));
    if (parsed.kind === 'refused') {
      return parsed;
    }
    openPreview({ sourceName: fileName, parsed, overwritePolicy: 'replace' });
    return undefined;
  };

  return () => pickFile(readBackup, JSON_ENCODING_REFUSAL);
};
