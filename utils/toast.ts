import Toast from 'react-native-toast-message';

/** A short confirmation. Anything that needs an answer belongs in a dialog or a Notice. */
export function showToast(message: string): void {
  Toast.show({ type: 'message', text1: message });
}
