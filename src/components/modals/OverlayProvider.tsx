import uniqueId from 'lodash/uniqueId';
import { useCallback, useMemo, useState } from 'react';
import type { FC, PropsWithChildren, ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Toast from 'react-native-toast-message';
import { layout } from '../../theme/layout';
import { OverlaysContext } from './overlayContext';
import type { Overlays } from './overlayContext';
import { OverlayLayer } from './OverlayLayer';

interface Overlay {
  id: string;
  element: ReactElement;
  /** False during the closing animation. */
  isOpen: boolean;
}

/**
 * Hosts sheets and dialogs as views above the app. A native modal would cover the
 * toasts on iOS, which also cannot present one while another is closing.
 */
export const OverlayProvider: FC<PropsWithChildren> = ({ children }) => {
  const [stack, setStack] = useState<Overlay[]>([]);

  const closeOverlay = useCallback((id: string): void => {
    setStack(current =>
      current.map(overlay =>
        overlay.id === id ? { ...overlay, isOpen: false } : overlay,
      ),
    );
  }, []);
  const removeOverlay = useCallback((id: string): void => {
    setStack(current => current.filter(overlay => overlay.id !== id));
  }, []);
  const overlays = useMemo(
    (): Overlays => ({
      openOverlay(element) {
        const id = uniqueId();
        Keyboard.dismiss();
        // A toast would cover the overlay, and its Undo would outdate the overlay's props.
        Toast.hide();
        setStack(current => [...current, { id, element, isOpen: true }]);
        return () => closeOverlay(id);
      },
      closeAllOverlays: () => setStack([]),
    }),
    [closeOverlay],
  );
  const topOverlay = stack.filter(overlay => overlay.isOpen).at(-1);

  return (
    <OverlaysContext value={overlays}>
      <View
        aria-hidden={topOverlay !== undefined}
        collapsable={false}
        style={layout.fill}
      >
        {children}
      </View>
      {stack.map(overlay => (
        <OverlayLayer
          key={overlay.id}
          id={overlay.id}
          isOpen={overlay.isOpen}
          isTopmost={overlay === topOverlay}
          onClose={closeOverlay}
          onClosed={removeOverlay}
        >
          {overlay.element}
        </OverlayLayer>
      ))}
    </OverlaysContext>
  );
};
