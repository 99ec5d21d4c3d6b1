import type { ReactElement, ReactNode } from 'react';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';

/**
 * Reports the x position of a tap or a horizontal drag. For a vertical drag to scroll the page in a
 * browser, the child needs `web:!touch-pan-y`: gesture-handler sets `touch-action: none` on it.
 */
export function ScrubArea({
  onScrub,
  children,
}: {
  onScrub(x: number): void;
  children: ReactElement;
}): ReactNode {
  const reportPosition = ({ x }: { x: number }): void => onScrub(x);
  const pan = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-6, 6],
    failOffsetY: [-12, 12],
    onActivate: reportPosition,
    onUpdate: reportPosition,
  });
  const tap = useTapGesture({
    disableReanimated: true,
    maxDistance: 12,
    onActivate: reportPosition,
  });
  return <GestureDetector gesture={useCompetingGestures(pan, tap)}>{children}</GestureDetector>;
}
