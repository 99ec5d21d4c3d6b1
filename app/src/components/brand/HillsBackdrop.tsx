import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';

/** Fills its parent with the header gradient and the drawn hills. */
export function HillsBackdrop(): ReactNode {
  const { colors } = useAppearance();
  return (
    <LinearGradient
      colors={[colors['header-start'], colors['header-end']]}
      style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end' }]}
    >
      <Svg width="100%" height={100} viewBox="0 0 400 100" preserveAspectRatio="none" aria-hidden>
        <Path
          d="M0 50 C70 5 130 25 200 42 C280 60 340 25 400 4 V100 H0 Z"
          fill={colors['on-header']}
          opacity={0.07}
        />
        <Path
          d="M0 82 C90 40 150 50 230 72 C300 90 350 80 400 55 V100 H0 Z"
          fill={colors.stage}
          opacity={0.22}
        />
      </Svg>
    </LinearGradient>
  );
}
