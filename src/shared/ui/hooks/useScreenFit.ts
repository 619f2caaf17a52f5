import { useWindowDimensions } from 'react-native';

const NARROW_UNDER = 290;
const SHORT_UNDER = 660;

interface ScreenFit {
  /** Two columns of text would not fit. */
  isNarrow: boolean;
  /** Whatever stays on screen should leave room for what scrolls. */
  isShort: boolean;
}

/** Measures the screen against its text, so that enlarged text counts as a smaller phone. */
export function useScreenFit(): ScreenFit {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_UNDER,
    isShort: height / fontScale < SHORT_UNDER,
  };
}
