import { Dialog } from '../components/modals/Dialog';
import { useOverlays } from '../components/modals/overlayContext';
import { FILE_SIZE_REFUSAL } from '../rules/import/refusals';
import { MAX_FILE_BYTE_COUNT } from '../rules/limits';
import type { RefusedImport } from '../types/import';
import { useProgressDialog } from './useProgressDialog';
import { useServices } from './useServices';

/** Returns a refusal, or nothing if it accepts the text. */
type ReadText = (text: string, fileName: string) => RefusedImport | undefined;

interface ImportSource {
  /** Opens the system picker and passes the file to `readText`. Cancelling is silent. */
  pickFile(readText: ReadText, encodingRefusal: RefusedImport): Promise<void>;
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
  const runWithProgress = useProgressDialog();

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

  const readPickedFile = async (
    readText: ReadText,
    encodingRefusal: RefusedImport,
  ): Promise<RefusedImport | undefined> => {
    const file = await files.pickTextFile(MAX_FILE_BYTE_COUNT);
    switch (file.kind) {
      case 'cancelled':
        return undefined;
      case 'tooLarge':
        return FILE_SIZE_REFUSAL;
      case 'notUtf8':
        return encodingRefusal;
      case 'picked':
        return readText(file.text, file.fileName);
    }
  };

  return {
    displayRefusal,
    async pickFile(readText, encodingRefusal) {
      const refusal = await runWithProgress('Reading the file…', Infinity, () =>
        readPickedFile(readText, encodingRefusal),
      ).catch(() => READ_FAILURE);
      if (refusal) {
        displayRefusal(refusal);
      }
    },
  };
};
