import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';

const WIDTH = 88;
const HEIGHT = 40;
const INSET = 5;

/** Decorative: the list beside it gives the values. `values` is oldest first. */
export function TrendLine({ values }: { values: number[] }): ReactNode {
  const { colors } = useAppearance();
  const getX = scaleLinear([0, values.length - 1], [INSET, WIDTH - INSET]);
  const getY = scaleLinear([0, Math.max(1, ...values)], [HEIGHT - INSET, INSET]);
  const path =
    line<number>(
      (_, index) => getX(index),
      (value) => getY(value),
    )(values) ?? '';
  return (
    <Svg width={WIDTH} height={HEIGHT} aria-hidden>
      <Path d={`${path} V${HEIGHT - INSET} H${INSET} Z`} fill={colors['primary-tint']} />
      <Path d={path} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
      <Circle cx={WIDTH - INSET} cy={getY(values.at(-1) ?? 0)} r={3.5} fill={colors.primary} />
    </Svg>
  );
}
