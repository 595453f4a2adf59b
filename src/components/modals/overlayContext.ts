import { createContext } from 'react';
import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '../../utils/useRequiredContext';

export interface Overlays {
  /** Shows a sheet or dialog above everything else. Returns a function that closes it. */
  openOverlay(element: ReactElement): () => void;
  closeAllOverlays(): void;
}

interface CurrentOverlay {
  closeOverlay(): void;
  /** Animates from 0 to 1 on opening, and back on closing. */
  visibility: SharedValue<number>;
}

export const OverlaysContext = createContext<Overlays | null>(null);
export const CurrentOverlayContext = createContext<CurrentOverlay | null>(null);

export const useOverlays = (): Overlays =>
  useRequiredContext(OverlaysContext, 'OverlaysContext');

/** For the content of a sheet or dialog. */
export const useCurrentOverlay = (): CurrentOverlay =>
  useRequiredContext(CurrentOverlayContext, 'CurrentOverlayContext');
