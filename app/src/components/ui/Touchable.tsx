import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { Animated, Platform, Pressable, type PressableProps, type ViewStyle } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { playHaptic } from '../../services/device/haptics';
import { isStrayTap } from './strayTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children' | 'style'> {
  onPress(): void;
  children: ReactNode;
  style?: ViewStyle;
  /** Positions the control in its parent; `className` and `style` draw it. */
  layoutStyle?: ViewStyle;
}

const PRESSED_SCALE = 0.97;

/** The base of every control: a spring and a light haptic on press. */
export function Touchable({
  onPress,
  role = 'button',
  className,
  layoutStyle,
  ...props
}: TouchableProps): ReactNode {
  const { reducesMotion } = useAppearance();
  const [scale] = useState(() => new Animated.Value(1));
  const [isPressed, setIsPressed] = useState(false);

  function showPressed(isDown: boolean): void {
    if (reducesMotion) return setIsPressed(isDown);
    Animated.spring(scale, {
      toValue: isDown ? PRESSED_SCALE : 1,
      speed: 40,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  const handleKeyDown: PressableProps['onKeyDown'] = (event) => {
    // react-native-web activates only buttons with the space bar.
    if (
      Platform.OS !== 'web' ||
      role === 'button' ||
      event.nativeEvent.key !== ' ' ||
      props.disabled
    )
      return;
    event.preventDefault();
    onPress();
  };

  return (
    <Animated.View
      style={{
        ...layoutStyle,
        maxWidth: '100%',
        opacity: isPressed ? 0.7 : 1,
        transform: [{ scale }],
      }}
    >
      <Pressable
        role={role}
        // In Yoga a growing child stretches a content-sized parent to all the available height.
        className={clsx('web:grow', props.disabled && 'opacity-50', className)}
        onPressIn={() => showPressed(true)}
        onPressOut={() => showPressed(false)}
        onKeyDown={handleKeyDown}
        onPress={(event) => {
          if (isStrayTap(scale, event)) return;
          playHaptic('tap');
          onPress();
        }}
        {...props}
      />
    </Animated.View>
  );
}
