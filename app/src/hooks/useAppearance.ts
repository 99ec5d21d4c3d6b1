import { createContext, use } from 'react';
import { PALETTES, type Colors, type ColorScheme } from '../theme/tokens';

export interface Appearance {
  scheme: ColorScheme;
  /** For SVG and for props that take a colour. Views use the Tailwind tokens. */
  colors: Colors;
  isWide: boolean;
  /** A small phone, or large text on any phone. */
  isNarrow: boolean;
  reducesMotion: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  scheme: 'light',
  colors: PALETTES.light,
  isWide: false,
  isNarrow: false,
  reducesMotion: false,
});

export function useAppearance(): Appearance {
  return use(AppearanceContext);
}
