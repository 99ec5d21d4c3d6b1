import type { Game } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import type { Colors } from '../../theme/tokens';
import { HillsBackdrop } from '../brand/HillsBackdrop';

const LETTERING = { fontFamily: 'Inter_800ExtraBold', fontSize: 28, textAnchor: 'middle' } as const;

const SCENES: Record<Game, (colors: Colors) => ReactNode> = {
  memory: (colors) =>
    [-12, 0, 12].map((angle, index) => (
      <G
        key={angle}
        transform={`translate(${40 + index * 60} ${index === 1 ? 46 : 54}) rotate(${angle})`}
      >
        <Rect
          x={-24}
          y={-32}
          width={48}
          height={64}
          rx={10}
          fill={index === 1 ? colors.stage : colors['on-header']}
        />
        {index === 1 ? (
          <Path
            d="M-12 8 C-12 -12 12 -12 12 8"
            fill="none"
            stroke={colors['on-header']}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ) : (
          <Circle r={13} fill={colors.sun} />
        )}
      </G>
    )),
  stroop: (colors) => (
    <>
      <Circle cx={52} cy={58} r={28} fill={colors['ink-blue']} />
      <Circle cx={148} cy={58} r={28} fill={colors['ink-red']} />
      <Circle cx={100} cy={46} r={36} fill={colors['ink-yellow']} />
      <SvgText x={100} y={56} fill={colors.stage} {...LETTERING}>
        Aa
      </SvgText>
    </>
  ),
  sequence: (colors) =>
    ['4', '7', '2', '?'].map((character, index) => (
      <G key={character} transform={`translate(${4 + index * 50} ${44 - index * 11})`}>
        <Rect
          width={42}
          height={46}
          rx={12}
          fill={character === '?' ? colors.sun : colors['on-header']}
        />
        <SvgText x={21} y={33} fill={colors.stage} {...LETTERING}>
          {character}
        </SvgText>
      </G>
    )),
};

export function GameArt({ game }: { game: Game }): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      aria-hidden
      className="h-28 items-center justify-center overflow-hidden rounded-control bg-header-start"
    >
      <HillsBackdrop />
      <View>
        <Svg width={200} height={100}>
          {SCENES[game](colors)}
        </Svg>
      </View>
    </View>
  );
}
