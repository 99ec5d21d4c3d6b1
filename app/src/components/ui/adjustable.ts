import { Platform, type ViewProps } from 'react-native';

interface AdjustableOptions {
  label: string;
  /** Null when nothing is chosen yet. */
  value: number | null;
  valueText: string;
  maximum: number;
  /** The value that the first step chooses while `value` is null. */
  initialValue: number;
  onChange(value: number): void;
}

const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  End: Infinity,
  Home: -Infinity,
};

// iOS derives no trait from `role="slider"`, and `role` takes precedence when both are set.
const ROLE_PROPS: ViewProps =
  Platform.OS === 'web' ? { role: 'slider' } : { accessibilityRole: 'adjustable' };

/** Props that let screen readers and arrow keys step a view from 0 to `maximum`. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  maximum,
  initialValue,
  onChange,
}: AdjustableOptions): ViewProps {
  function stepValue(step: number): void {
    const target = value === null && Number.isFinite(step) ? initialValue : (value ?? 0) + step;
    onChange(Math.min(maximum, Math.max(0, target)));
  }

  return {
    accessible: true,
    ...ROLE_PROPS,
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': maximum,
    'aria-valuenow': value ?? initialValue,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      stepValue(nativeEvent.actionName === 'increment' ? 1 : -1),
    onKeyDown: (event) => {
      const step = KEY_STEPS[event.nativeEvent.key];
      if (step === undefined) return;
      event.preventDefault();
      stepValue(step);
    },
  };
}
