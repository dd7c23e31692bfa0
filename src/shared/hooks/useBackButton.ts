import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes over Android's back button while this screen is shown. */
export function useBackButton(onBack: () => void): void {
  const isShown = useIsFocused();

  useEffect(() => {
    if (!isShown) return;
    const button = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => button.remove();
  }, [isShown, onBack]);
}
