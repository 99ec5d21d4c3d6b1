import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveAnnouncement } from '../../hooks/useLiveAnnouncement';
import { TINT_CLASSES, type Tone } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  body?: string;
  /** Screen readers announce the notice when it appears. */
  isUrgent?: boolean;
  /** Actions. */
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon = 'info',
  title,
  body,
  isUrgent = false,
  children,
}: NoticeProps): ReactNode {
  useLiveAnnouncement(isUrgent ? title : undefined);
  return (
    <View
      role={isUrgent ? 'alert' : undefined}
      aria-live={isUrgent ? 'assertive' : undefined}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-2 rounded-control px-4 py-3',
        TINT_CLASSES[tone],
      )}
    >
      <View className="shrink grow basis-48 flex-row gap-3">
        <Icon name={icon} tone={tone} />
        <View className="flex-1">
          {title !== undefined && (
            <Text variant="small" weight="bold" tone={tone === 'subtle' ? 'text' : tone}>
              {title}
            </Text>
          )}
          {body !== undefined && <Text variant="small">{body}</Text>}
        </View>
      </View>
      {children}
    </View>
  );
}
