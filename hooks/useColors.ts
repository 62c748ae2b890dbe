import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '@/constants/colors';

export function useIsDark(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}
