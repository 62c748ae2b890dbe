import { darkMap, lightMap, type MapColors } from '@/constants/mapColors';
import { useIsDark } from './useColors';

export function useMapColors(): MapColors {
  return useIsDark() ? darkMap : lightMap;
}
