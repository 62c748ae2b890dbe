import { useWindowDimensions } from 'react-native';

/** `isWide` has room for a side panel; `isFlat` is a phone on its side, with no room for bars. */
export function useScreenShape(): { isWide: boolean; isFlat: boolean } {
  const { width, height } = useWindowDimensions();
  const isFlat = width >= 560 && height < 500;
  return { isWide: isFlat || width >= 900, isFlat };
}
