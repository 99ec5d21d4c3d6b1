import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'primary',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-xl px-2.5 py-1',
        TINT_CLASSES[tone],
      )}
    >
      {icon && <Icon name={icon} tone={tone} size={12} />}
      <Text variant="caption" weight="bold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap items-center gap-1.5">{children}</View>;
}

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const { t } = useTranslator();
  if (count === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('thread.unreadCount', { count })}
      className="min-h-5 min-w-5 items-center justify-center rounded-full bg-sun px-1.5"
    >
      <Text variant="caption" weight="bold" tone="header-end" maxFontSizeMultiplier={1.3}>
        {count > 9 ? '9+' : count}
      </Text>
    </View>
  );
}
