import { Platform, type TextInputProps } from 'react-native';

/** Keeps the keyboard from suggesting or correcting a place name. */
export const NO_SUGGESTIONS = {
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
  autoCapitalize: 'none',
  // Gboard and Samsung's keyboard suggest words for any other type.
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'default',
} as const satisfies TextInputProps;
