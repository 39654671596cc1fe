import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Slot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { IconName } from '@/components/ui';
import { queryClient } from '@/shared/api/queryClient';
import { monitorConnectivity } from '@/shared/offline/connectivity';
import { createPaperTheme } from '@/shared/paperTheme';
import { restoreSession, useSessionStore } from '@/shared/session/sessionStore';
import { createStyles, useColors } from '@/shared/theme';
import { ToastHost } from './ToastHost';

void SplashScreen.preventAutoHideAsync();

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Feather.font };
/** The calendar asks for these Material icons. */
const FEATHER_EQUIVALENTS: Record<string, IconName> = {
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
};
const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Feather
      name={FEATHER_EQUIVALENTS[name] ?? (name as IconName)}
      size={size}
      color={color}
      aria-hidden
    />
  ),
};

export function AppRoot() {
  const styles = useStyles();
  const colors = useColors();
  const paperTheme = useMemo(() => createPaperTheme(colors), [colors]);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isRestored = useSessionStore((state) => state.isRestored);
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreSession();
    return monitorConnectivity();
  }, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar style="auto" />
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <SafeAreaView style={styles.page}>
            <Slot />
            <ToastHost />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </PaperProvider>
    </QueryClientProvider>
  );
}

const useStyles = createStyles((colors) => ({ page: { flex: 1, backgroundColor: colors.page } }));
