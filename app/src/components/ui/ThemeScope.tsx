import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { PALETTES } from '../../theme/tokens';

const THEME_VARIABLES = { light: vars(PALETTES.light), dark: vars(PALETTES.dark) };

/** Defines the colour variables. A modal needs its own, since on the web it renders outside the root. */
export function ThemeScope({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-1" style={THEME_VARIABLES[useAppearance().scheme]}>
      {children}
    </View>
  );
}
