import type { AchievementCode } from '@entretempo/domain';
import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';

/** A sprout, a sunrise, a summit, a notebook and a star, each with a gold accent. */
const DRAWINGS: Record<AchievementCode, { outline: string; accent: string }> = {
  first_checkin: {
    outline: 'M32 48 V32 M21 48 H43 M32 37 C22 37 19 31 19 25 C27 25 32 29 32 37',
    accent: 'M32 32 C32 21 38 17 47 17 C47 26 42 32 32 32 Z',
  },
  streak_7: {
    outline: 'M13 41 H51 M22 48 H42 M32 14 V20 M16 22 L20 26 M48 22 L44 26',
    accent: 'M19 41 A13 13 0 0 1 45 41 Z',
  },
  streak_30: {
    outline: 'M12 46 L27 22 L36 36 L41 30 L52 46 Z M22 31 L27 34 L32 30',
    accent: 'M37 19 A6 6 0 1 0 49 19 A6 6 0 1 0 37 19 Z',
  },
  activities_10: {
    outline: 'M20 15 H44 V49 H20 Z M26 36 L30 40 L38 32',
    accent: 'M20 15 H44 V24 H20 Z',
  },
  game_best: {
    outline:
      'M32 14 L37.5 26 L50 27.5 L41 36 L43 48.5 L32 42.5 L21 48.5 L23 36 L14 27.5 L26.5 26 Z',
    accent: 'M32 14 L37.5 26 L50 27.5 L41 36 L43 48.5 L32 42.5 Z',
  },
};

export function AchievementArt({
  code,
  isEarned,
}: {
  code: AchievementCode;
  isEarned: boolean;
}): ReactNode {
  const { colors } = useAppearance();
  const { outline, accent } = DRAWINGS[code];
  return (
    <Svg width={64} height={64} viewBox="0 0 64 64" aria-hidden>
      <Circle
        cx={32}
        cy={32}
        r={30}
        fill={isEarned ? colors['header-start'] : colors.muted}
        stroke={isEarned ? colors.gold : colors.border}
        strokeWidth={3}
      />
      <Path d={accent} fill={isEarned ? colors.sun : colors.border} />
      <Path
        d={outline}
        fill="none"
        stroke={isEarned ? colors['on-header'] : colors.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
