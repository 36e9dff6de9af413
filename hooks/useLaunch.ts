import { BeVietnamPro_400Regular } from '@expo-google-fonts/be-vietnam-pro/400Regular';
import { BeVietnamPro_600SemiBold } from '@expo-google-fonts/be-vietnam-pro/600SemiBold';
import { BeVietnamPro_700Bold } from '@expo-google-fonts/be-vietnam-pro/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { i18n } from '@/locales';
import { missingSettings } from '@/services/settings';
import { deviceStore, restoreDevice } from '@/stores/device';

export function useLaunch() {
  const { restored, account, language } = useStore(deviceStore);
  const [fontsLoaded, fontError] = useFonts({
    BeVietnamPro_400Regular,
    BeVietnamPro_600SemiBold,
    BeVietnamPro_700Bold,
  });
  const ready = restored && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => void restoreDevice(), []);
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useLayoutEffect(() => {
    if (language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = i18n.language;
  }, [language]);

  return { ready, account, missingSettings };
}
