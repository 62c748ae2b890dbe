export function useSchoolLinks(_open: (screen: 'Home' | 'Round') => void): void {}
