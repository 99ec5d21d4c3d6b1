import { Platform, type GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 20;

let previousTap: { control: object; time: number; x: number; y: number } | undefined;

/** True for the second half of a double tap that hits a control which the first half revealed. */
export function isStrayTap(control: object, event: GestureResponderEvent | undefined): boolean {
  const {
    pageX = NaN,
    pageY = NaN,
    detail = 0,
  } = (event?.nativeEvent ?? {}) as { pageX?: number; pageY?: number; detail?: number };
  const previous = previousTap;
  previousTap = { control, time: performance.now(), x: pageX, y: pageY };
  if (!previous || previous.control === control) return false;

  // Browsers count consecutive clicks themselves.
  if (Platform.OS === 'web') return detail > 1;
  return (
    previousTap.time - previous.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previous.x, pageY - previous.y) < DOUBLE_TAP_RADIUS
  );
}
