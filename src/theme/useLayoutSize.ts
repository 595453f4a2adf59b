import { useWindowDimensions } from 'react-native';

interface LayoutSize {
  /** Too narrow for decoration beside the text. */
  isNarrow: boolean;
  /** Too narrow for two pieces of text side by side. */
  isStacked: boolean;
  /** Too short for a tall fixed header. */
  isShort: boolean;
}

/** Classifies the window by its size relative to the system text size. */
export const useLayoutSize = (): LayoutSize => {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < 350,
    isStacked: width / fontScale < 290,
    isShort: height / fontScale < 620,
  };
};
