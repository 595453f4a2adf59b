import { Dialog } from '../components/modals/Dialog';
import { useOverlays } from '../components/modals/overlayContext';
import { FILE_SIZE_REFUSAL } from '../rules/import/refusals';
import { MAX_FILE_BYTE_COUNT } from '../rules/limits';
import type { RefusedImport } from '../types/import';
import { useServices } from './useServices';

interface PickedFile {
  fileName: string;
  text: string;
}

interface ImportSource {
  /** Resolves with null if the user cancels, or after displaying why the file is unreadable. */
  pickFile(encodingRefusal: RefusedImport): Promise<PickedFile | null>;
  displayRefusal(refusal: RefusedImport): void;
}

const READ_FAILURE: RefusedImport = {
  kind: 'refused',
  title: 'Couldn’t read the file',
  reason:
    'It may be empty, or not yet downloaded to this phone. Nothing was changed.',
};

export const useImportSource = (): ImportSource => {
  const { files } = useServices();
  const { openOverlay } = useOverlays();

  const displayRefusal = ({ title, reason }: RefusedImport): void => {
    openOverlay(
      <Dialog
        icon="document-outline"
        accent="warning"
        title={title}
        message={reason}
      />,
    );
  };

  const pickFile: ImportSource['pickFile'] = async encodingRefusal => {
    const result = await files
      .pickTextFile(MAX_FILE_BYTE_COUNT)
      .catch(() => ({ kind: 'failed' }) as const);
    if (result.kind === 'picked') {
      return result;
    }
    if (result.kind !== 'cancelled') {
      const refusals = {
        failed: READ_FAILURE,
        tooLarge: FILE_SIZE_REFUSAL,
        notUtf8: encodingRefusal,
      };
      displayRefusal(refusals[result.kind]);
    }
    return null;
  };

  return { pickFile, displayRefusal };
};
