import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dashboard } from '../../components/dashboard/Dashboard';
import { Inbox } from '../../components/messages/Inbox';
import { EmptyState } from '../../components/ui/EmptyState';
import type { IconName } from '../../components/ui/Icon';
import { useAppearance } from '../../hooks/useAppearance';
import { useTranslator } from '../../hooks/useTranslator';

// On wide screens the navigator shows each list in a side pane, and these routes fill the detail pane.

function SelectionPrompt({
  icon,
  list,
}: {
  icon: IconName;
  list: 'dashboard' | 'thread';
}): ReactNode {
  const { t } = useTranslator();
  return (
    <View className="flex-1 justify-center">
      <EmptyState icon={icon} title={t(`${list}.selectTitle`)} body={t(`${list}.selectBody`)} />
    </View>
  );
}

export function PatientsScreen(): ReactNode {
  return useAppearance().isWide ? <SelectionPrompt icon="user" list="dashboard" /> : <Dashboard />;
}

export function InboxScreen(): ReactNode {
  return useAppearance().isWide ? (
    <SelectionPrompt icon="message-circle" list="thread" />
  ) : (
    <Inbox />
  );
}
