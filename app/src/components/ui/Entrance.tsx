import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';

const TIMING = { type: 'timing', duration: 200 } as const;

export function Entrance({
  style,
  children,
}: {
  style?: ViewStyle;
  children: ReactNode;
}): ReactNode {
  const { reducesMotion } = useAppearance();
  return (
    <MotiView
      from={reducesMotion ? undefined : { opacity: 0.4, translateY: 14 }}
      animate={{ opacity: 1, translateY: 0 }}
      transition={{ opacity: TIMING, translateY: TIMING }}
      style={style}
    >
      {children}
    </MotiView>
  );
}
