import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ThreadMessage } from '../../hooks/useMessages';
import { useTranslator } from '../../hooks/useTranslator';
import { joinDetails } from '../../i18n/descriptions';
import { Button } from '../ui/Button';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface MessageBubbleProps {
  message: ThreadMessage;
  /** Undefined in a read-only thread. */
  onRetry: (() => void) | undefined;
  onDiscard(): void;
}

export function MessageBubble({
  message: { kind, body, created_at, isOwn, delivery },
  onRetry,
  onDiscard,
}: MessageBubbleProps): ReactNode {
  const { t, formatClockTime } = useTranslator();
  const isEncouragement = kind === 'encouragement';
  const plainClasses = isOwn ? 'border-primary bg-primary' : 'border-border bg-card';

  return (
    <View
      className={clsx(
        'max-w-[85%] gap-0.5',
        isOwn ? 'items-end self-end' : 'items-start self-start',
      )}
    >
      <View
        className={clsx(
          'max-w-full gap-1 rounded-[20px] border px-4 py-2.5',
          isOwn ? 'rounded-br-md' : 'rounded-bl-md',
          isEncouragement ? 'border-sun bg-watch-tint' : plainClasses,
        )}
      >
        {isEncouragement && (
          <View className="flex-row items-center gap-1.5 pt-1">
            <Icon name="heart" tone="watch" size={14} />
            <Text variant="label" tone="watch">
              {t('thread.encouragement')}
            </Text>
          </View>
        )}
        <Text selectable tone={isOwn && !isEncouragement ? 'on-primary' : 'text'}>
          {body}
        </Text>
      </View>
      <Text variant="caption" tone={delivery === 'failed' ? 'alert' : 'subtle'} className="px-1">
        {joinDetails([formatClockTime(created_at), isOwn && t(`delivery.${delivery}`)])}
      </Text>
      {delivery === 'failed' && (
        <View className="flex-row flex-wrap justify-end">
          <ConfirmButton
            label={t('common.discard')}
            title={t('sync.discardTitle')}
            body={t('sync.discardBody')}
            onConfirm={onDiscard}
          />
          {onRetry && (
            <Button
              label={t('common.retry')}
              icon="refresh-cw"
              variant="soft"
              size="small"
              onPress={onRetry}
            />
          )}
        </View>
      )}
    </View>
  );
}
