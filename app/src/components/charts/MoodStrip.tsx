import { MOODS, type Mood } from '@entretempo/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import { getMoodColor } from '../../theme/tokens';

const DAY_WIDTH = 7;
const BASELINE = 23;

/** Bar height repeats the colour's meaning; a ring is a missed day. One path per mood keeps rows cheap. */
export function MoodStrip({ moods }: { moods: (Mood | null)[] }): ReactNode {
  const { colors } = useAppearance();

  function buildPath(mood: Mood | null, shape: string): string {
    return moods
      .map((value, index) =>
        value === mood ? `M${(index + 0.5) * DAY_WIDTH} ${BASELINE} ${shape}` : '',
      )
      .join('');
  }

  return (
    <Svg width={moods.length * DAY_WIDTH} height={28} aria-hidden>
      {MOODS.map((mood) => (
        <Path
          key={mood}
          d={buildPath(mood, `v${3 - mood * 4.5}`)}
          stroke={getMoodColor(colors, mood)}
          strokeWidth={5}
          strokeLinecap="round"
        />
      ))}
      <Path
        d={buildPath(null, 'm-2 0 a2 2 0 1 0 4 0 a2 2 0 1 0 -4 0')}
        fill="none"
        stroke={colors.outline}
      />
    </Svg>
  );
}
