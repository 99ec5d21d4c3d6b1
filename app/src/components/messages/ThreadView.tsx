import type { CareLink, Stored } from '@entretempo/domain';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useThread } from '../../hooks/useMessages';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { EmptyState } from '../ui/EmptyState';
import { COLUMN_CLASSES, Header } from '../ui/Header';
import { KeyboardInsetView } from '../ui/keyboard';
import { LiveContent } from '../ui/LiveContent';
import { Notice } from '../ui/Notice';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

interface ThreadViewProps {
  link: Stored<CareLink>;
  /** A tab has no back button, and its tab bar already clears the home indicator. */
  isTab?: boolean;
  actions?: ReactNode;
}

export function ThreadView({ link, isTab = false, actions }: ThreadViewProps): ReactNode {
  const { t } = useTranslator();
  const { bottom } = useSafeAreaInsets();
  const thread = useThread(link);
  const otherName = useUser().role === 'patient' ? link.psychologist_name : link.patient_name;
  const isReadOnly = link.status !== 'active';

  return (
    <KeyboardInsetView>
      <Header
        title={otherName ?? t('common.deletedUser')}
        subtitle={t('thread.notEmergency')}
        hasBackButton={!isTab}
        isCondensed
        actions={actions}
        column="wide"
      />
      <View className="flex-1 overflow-hidden">
        {thread.messages.length > 0 ? (
          <MessageList thread={thread} isReadOnly={isReadOnly} />
        ) : (
          <View className="p-4">
            <LiveContent source={thread.pages}>
              {() => (
                <EmptyState
                  icon="message-circle"
                  title={t('thread.emptyTitle')}
                  body={t('thread.emptyBody')}
                />
              )}
            </LiveContent>
          </View>
        )}
      </View>
      <View
        className="border-t border-border bg-card pt-3"
        style={{ paddingBottom: 12 + (isTab ? 0 : bottom) }}
      >
        <View className={clsx('gap-2', COLUMN_CLASSES.wide)}>
          {isReadOnly ? (
            <Notice tone="subtle" icon="archive" body={t('thread.readOnly')} />
          ) : (
            <Composer linkId={link.id} onSend={thread.send} />
          )}
        </View>
      </View>
    </KeyboardInsetView>
  );
}
