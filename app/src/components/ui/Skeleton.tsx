import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';

/** Uses the core animation API, so that start-up does not evaluate moti and Reanimated. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactNode {
  const { t } = useTranslator();
  const { reducesMotion } = useAppearance();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (reducesMotion) return;
    const fades = [0.5, 1].map((toValue) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: Platform.OS !== 'web' }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, reducesMotion]);

  return (
    <Animated.View style={{ opacity }}>
      <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-20 rounded-card bg-border" />
        ))}
      </View>
    </Animated.View>
  );
}
