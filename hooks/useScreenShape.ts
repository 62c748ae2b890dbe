import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

/** `isWide` has room for a side panel; `isFlat` is a phone on its side, with no room for bars. */
export function useScreenShape(): { isWide: boolean; isFlat: boolean } {
  const { width, height } = useWindowDimensions();
  const isFlat = width >= 560 && height < 500;
  return { isWide: isFlat || width >= 900, isFlat };
}

/** Whether under 420 pt are left, as on a small phone with its keyboard open. */
export function useIsCramped(): boolean {
  const [keyboard, setKeyboard] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', (event) => setKeyboard(event.endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboard(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return useWindowDimensions().height - keyboard < 420;
}
