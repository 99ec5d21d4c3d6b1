import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body: string;
  /** The next step. */
  children?: ReactNode;
}

function Landscape({ icon }: { icon: IconName }): ReactNode {
  const { colors } = useAppearance();
  return (
    <View
      aria-hidden
      className="mb-2 h-24 w-40 items-center justify-center overflow-hidden rounded-header bg-primary-tint"
    >
      <Svg width={160} height={96} style={{ position: 'absolute' }}>
        <Circle cx={126} cy={26} r={12} fill={colors.sun} />
        <Path
          d="M0 66 C30 40 56 52 84 62 C112 72 136 56 160 46 V96 H0 Z"
          fill={colors.primary}
          opacity={0.25}
        />
        <Path
          d="M0 84 C36 62 64 70 96 80 C122 88 142 82 160 72 V96 H0 Z"
          fill={colors.primary}
          opacity={0.5}
        />
      </Svg>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-card">
        <Icon name={icon} tone="primary" size={26} />
      </View>
    </View>
  );
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactNode {
  return (
    <View className="w-full max-w-[400px] items-center gap-1.5 self-center px-2 py-6">
      <Landscape icon={icon} />
      <Text variant="strong" className="text-center">
        {title}
      </Text>
      <Text variant="small" tone="subtle" className="text-center">
        {body}
      </Text>
      {Boolean(children) && <View className="mt-2 max-w-full gap-2">{children}</View>}
    </View>
  );
}

export function NoMatches(): ReactNode {
  const { t } = useTranslator();
  return (
    <EmptyState icon="search" title={t('state.noMatchesTitle')} body={t('state.noMatchesBody')} />
  );
}
