import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 300;

/** True when the window is too narrow, at the user's text size, for content side by side. */
export function useIsCompact(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
