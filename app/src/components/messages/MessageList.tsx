import { toLocalDate } from '@entretempo/domain';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Thread, ThreadMessage } from '../../hooks/useMessages';
import { useReadReceipts } from '../../hooks/useReadReceipts';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { Badge } from '../ui/Badge';
import { COLUMN_CLASSES } from '../ui/Header';
import { LoadMore } from '../ui/LiveContent';
import { MessageBubble } from './MessageBubble';

const CHAT_SCROLLING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

export function MessageList({
  thread: { pages, messages, resend, discard },
  isReadOnly,
}: {
  thread: Thread;
  isReadOnly: boolean;
}): ReactNode {
  const { formatDay } = useTranslator();
  const today = useToday();
  const list = useRef<FlashListRef<ThreadMessage>>(null);
  const [visibleIds, setVisibleIds] = useState<string[]>([]);

  useReadReceipts(
    messages.findLast(
      (message) => !message.isOwn && message.delivery !== 'read' && visibleIds.includes(message.id),
    )?.id,
  );

  // FlashList reports only changed indexes, and on a full page a new message reuses the last one.
  const latestId = messages.at(-1)?.id;
  const isLaidOut = visibleIds.length > 0;
  useEffect(() => {
    if (latestId && isLaidOut) list.current?.recomputeViewableItems();
  }, [latestId, isLaidOut]);

  const sendingId = messages.findLast((message) => message.delivery === 'sending')?.id;
  useEffect(() => {
    if (sendingId) list.current?.scrollToEnd({ animated: false });
  }, [sendingId]);

  function renderMessage({ item, index }: ListRenderItemInfo<ThreadMessage>): ReactElement {
    const date = toLocalDate(item.created_at);
    const previous = messages[index - 1];
    return (
      <View className={clsx('pb-2', COLUMN_CLASSES.wide)}>
        {(!previous || toLocalDate(previous.created_at) !== date) && (
          <View className="items-center py-3">
            <Badge tone="subtle" label={formatDay(date, today)} />
          </View>
        )}
        <MessageBubble
          message={item}
          onDiscard={() => discard(item)}
          onRetry={isReadOnly ? undefined : () => resend(item)}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={renderMessage}
      maintainVisibleContentPosition={CHAT_SCROLLING}
      ListHeaderComponent={<LoadMore pages={pages} />}
      onStartReached={pages.loadMore}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIds(viewableItems.map(({ key }) => key))
      }
      keyboardShouldPersistTaps="handled"
    />
  );
}
