import { useState } from 'react';
import type { FC } from 'react';
import { Dialog } from '../../components/modals/Dialog';
import { useOverlays } from '../../components/modals/overlayContext';
import { OverlayProvider } from '../../components/modals/OverlayProvider';
import { AsyncButton } from '../../components/ui/AsyncButton';
import { TextButton } from '../../components/ui/TextButton';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../state/hooks';
import {
  discardInvalidData,
  loadStoredData,
} from '../../state/thunks/storedDataThunks';
import { displayExportFailure, displayWriteFailure } from '../../utils/toast';
import { RecoveryLayout } from './RecoveryLayout';

interface Props {
  storedText: string;
}

const StartOverButton: FC = () => {
  const dispatch = useAppDispatch();
  const { openOverlay } = useOverlays();
  const confirmStartOver = (): void => {
    openOverlay(
      <Dialog
        icon="trash"
        accent="danger"
        title="Start over?"
        message="The damaged data will be deleted from this phone. Make sure that you have saved a copy."
        action={{
          label: 'Delete and start over',
          onPress: () =>
            dispatch(discardInvalidData()).catch(displayWriteFailure),
        }}
      />,
    );
  };
  return (
    <TextButton label="Start over" color="danger" onPress={confirmStartOver} />
  );
};

export const InvalidDataScreen: FC<Props> = ({ storedText }) => {
  const dispatch = useAppDispatch();
  const { files } = useServices();
  const [hasOfferedCopy, setHasOfferedCopy] = useState(false);

  const shareStoredText = async (): Promise<void> => {
    await files
      .shareTextFile({
        fileName: 'dotkeep-damaged-data.txt',
        mimeType: 'text/plain',
        text: storedText,
      })
      .catch(displayExportFailure);
    setHasOfferedCopy(true);
  };

  return (
    <OverlayProvider>
      <RecoveryLayout
        title="Your data is damaged"
        message="Dotkeep has left it untouched. Save a copy, which opens in any text editor. You can then start over and import a backup."
      >
        <AsyncButton
          label="Save a copy"
          icon="share-outline"
          onPress={shareStoredText}
        />
        <AsyncButton
          label="Try again"
          icon="refresh"
          variant="outlined"
          onPress={() => dispatch(loadStoredData())}
        />
        {hasOfferedCopy && <StartOverButton />}
      </RecoveryLayout>
    </OverlayProvider>
  );
};
