import type { Mood } from '@entretempo/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import { getMoodColor, type ColorToken } from '../../theme/tokens';

const MOUTH_PATHS: Record<Mood, string> = {
  1: 'M15 35 Q24 23 33 35',
  2: 'M16 33 Q24 27 32 33',
  3: 'M17 31 H31',
  4: 'M16 29 Q24 37 32 29',
  5: 'M15 28 Q24 44 33 28 Z',
};

const FILLED_FEATURE_COLORS: Record<Mood, ColorToken> = {
  1: 'on-header',
  2: 'stage',
  3: 'stage',
  4: 'stage',
  5: 'on-primary',
};

export function MoodFace({
  mood,
  size,
  isFilled = false,
}: {
  mood: Mood;
  size: number;
  isFilled?: boolean;
}): ReactNode {
  const { colors } = useAppearance();
  const color = getMoodColor(colors, mood);
  const featureColor = colors[isFilled ? FILLED_FEATURE_COLORS[mood] : 'text'];
  return (
    <Svg width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }} aria-hidden>
      <Circle
        cx={24}
        cy={24}
        r={22.5}
        fill={color}
        fillOpacity={isFilled ? 1 : 0.18}
        stroke={color}
        strokeWidth={2}
      />
      <Circle cx={17.5} cy={20} r={2.2} fill={featureColor} />
      <Circle cx={30.5} cy={20} r={2.2} fill={featureColor} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill={mood === 5 ? featureColor : 'none'}
        stroke={featureColor}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
