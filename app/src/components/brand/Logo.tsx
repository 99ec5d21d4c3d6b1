import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';

/** An arc between two sessions, with the sun on top. Drawn for the header gradient. */
export function Logo({ width }: { width: number }): ReactNode {
  const { colors } = useAppearance();
  return (
    <Svg width={width} height={width * 0.72} viewBox="0 0 100 72" aria-hidden>
      <Path d="M13 59 C13 0 87 0 87 59" fill="none" stroke={colors['on-header']} strokeWidth={8} />
      <Circle cx={13} cy={59} r={12} fill={colors['on-header']} />
      <Circle cx={87} cy={59} r={12} fill={colors['on-header']} />
      <Circle cx={50} cy={15} r={14} fill={colors.sun} />
    </Svg>
  );
}
