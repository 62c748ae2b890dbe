import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageNotice } from '@/components/StorageNotice';
import { Toasts } from '@/components/Toasts';
import { useColors } from '@/hooks/useColors';
import { openRecords } from '@/stores/launch';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

export function App() {
  const backgroundColor = useColors().page;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    void openRecords().then(() => {
      setIsOpen(true);
      SplashScreen.hide();
    });
  }, []);

  return (
    <SafeAreaProvider style={{ backgroundColor }}>
      <StatusBar style="auto" />
      <View role="main" style={{ flex: 1 }}>
        {isOpen && <Navigator />}
        <StorageNotice />
        <Toasts />
      </View>
    </SafeAreaProvider>
  );
}
