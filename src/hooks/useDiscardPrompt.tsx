import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { Dialog } from '../components/modals/Dialog';
import { useOverlays } from '../components/modals/overlayContext';
import { useRootNavigation } from './useRootNavigation';

/**
 * Asks before the screen closes with unsaved input: on Cancel, the iOS swipe and
 * Android back. Returns a function that closes the screen without asking.
 */
export const useDiscardPrompt = (hasUnsavedInput: boolean): (() => void) => {
  const navigation = useRootNavigation();
  const { openOverlay } = useOverlays();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    const closeScreen = (): void => navigation.dispatch(data.action);
    if (isSavedRef.current) {
      closeScreen();
      return;
    }
    openOverlay(
      <Dialog
        icon="create"
        accent="danger"
        title="Discard changes?"
        message="What you entered will not be saved."
        action={{ label: 'Discard', onPress: closeScreen }}
        dismissLabel="Keep editing"
      />,
    );
  });

  return () => {
    isSavedRef.current = true;
    // The user may have left while the write was in progress.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
};
