import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import {
  AccessibilityInfo,
  Platform,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppearanceContext, type Appearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { usePreferences } from '../../stores/preferences';
import { NARROW_BREAKPOINT, PALETTES, WIDE_BREAKPOINT } from '../../theme/tokens';
import { KeyboardProvider } from '../ui/keyboard';
import { ThemeScope } from '../ui/ThemeScope';
import { Toast } from '../ui/Toast';

function useSystemAppearance(): Appearance {
  const theme = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;
  const { width, fontScale } = useWindowDimensions();
  const isWide = width >= WIDE_BREAKPOINT;
  const isNarrow = width / fontScale < NARROW_BREAKPOINT;
  const [reducesMotion, setReducesMotion] = useState(false);

  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReducesMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReducesMotion,
    );
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({ scheme, colors: PALETTES[scheme], isWide, isNarrow, reducesMotion }),
    [scheme, isWide, isNarrow, reducesMotion],
  );
}

/** The status bar always sits on the header colour, so its content is always light. */
function SafeAreaFrame({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-header-start"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <StatusBar style="light" />
      <View className="flex-1 bg-background">
        {children}
        <Toast />
      </View>
    </View>
  );
}

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const { language } = useTranslator();
  const appearance = useSystemAppearance();

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = appearance.scheme;
  }, [language, appearance.scheme]);

  return (
    <AppearanceContext value={appearance}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeScope>
            <SafeAreaFrame>{children}</SafeAreaFrame>
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </AppearanceContext>
  );
}
