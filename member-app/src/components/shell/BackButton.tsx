import { RoundButton } from '@fitness/ui';
import { type Href, router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';
import { goBack } from '@/lib/navigation';

/** On a screen opened from a link, this and Android's own Back both go to `parent`. */
export function BackButton({ parent }: { parent: Href }): ReactNode {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (router.canGoBack()) return false;
        router.replace(parent);
        return true;
      });
      return () => listener.remove();
    }, [parent]),
  );
  return <RoundButton icon={ArrowLeft} label="Back" onPress={() => goBack(parent)} />;
}
