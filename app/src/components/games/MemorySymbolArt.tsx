import type { MemorySymbol } from '@entretempo/domain';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import type { ColorToken } from '../../theme/tokens';

/** Each symbol differs in shape, so colour is never needed to match a pair. */
const DRAWINGS: Record<MemorySymbol, { color: ColorToken; path: string }> = {
  sun: {
    color: 'mood-2',
    path: 'M15 24 a9 9 0 1 0 18 0 a9 9 0 1 0 -18 0 M24 4 v5 M24 39 v5 M4 24 h5 M39 24 h5 M10 10 l3.5 3.5 M34.5 34.5 l3.5 3.5 M38 10 l-3.5 3.5 M13.5 34.5 l-3.5 3.5',
  },
  moon: { color: 'info', path: 'M22 6 A18 18 0 1 0 42 28 A15 15 0 0 1 22 6 Z' },
  leaf: { color: 'mood-4', path: 'M12 36 C6 18 20 8 41 7 C41 28 30 41 12 36 Z M6 43 L28 20' },
  drop: {
    color: 'primary',
    path: 'M24 5 C31 15 37 22 37 30 A13 13 0 0 1 11 30 C11 22 17 15 24 5 Z',
  },
  flower: {
    color: 'alert',
    path: 'M18 18 C12 1 36 1 30 18 C47 12 47 36 30 30 C36 47 12 47 18 30 C1 36 1 12 18 18 Z M22 24 a2 2 0 1 0 4 0 a2 2 0 1 0 -4 0',
  },
  mountain: { color: 'subtle', path: 'M4 39 L19 10 L29 28 L34 21 L44 39 Z M14 21 L19 24 L24 20' },
  star: {
    color: 'gold',
    path: 'M24 5 L30 18 L43 19.5 L33.5 29 L36 42 L24 35.5 L12 42 L14.5 29 L5 19.5 L18 18 Z',
  },
  heart: { color: 'mood-1', path: 'M24 41 C-8 20 12 -2 24 15 C36 -2 56 20 24 41 Z' },
};

export function MemorySymbolArt({ symbol }: { symbol: MemorySymbol }): ReactNode {
  const color = useAppearance().colors[DRAWINGS[symbol].color];
  return (
    <Svg width="62%" height="62%" viewBox="0 0 48 48" aria-hidden>
      <Path
        d={DRAWINGS[symbol].path}
        fill={color}
        fillOpacity={0.3}
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
