import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH_LIMIT = 350;

/** True on the smallest phones, with slightly enlarged text, and whenever `useIsCompact` is. */
export function useIsNarrow(): boolean {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH_LIMIT;
}
