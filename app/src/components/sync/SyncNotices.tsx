import type { ReactNode } from 'react';
import { useUnsentRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { useIsConnected } from '../../hooks/useUser';
import { useSharedNavigation } from '../../navigation/routes';
import { useSessionStore } from '../../stores/session';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Tells the user that they are offline, or that the server refused a record. */
export function SyncNotices(): ReactNode {
  const { t } = useTranslator();
  const navigation = useSharedNavigation();
  const isConnected = useIsConnected();
  const hasStorage = useSessionStore((session) => session.hasStorage);
  const unsentRecords = useUnsentRecords();
  const refusedCount = unsentRecords.filter((record) => record.state === 'refused').length;
  const viewButton = (
    <Button
      label={t('sync.view')}
      variant="secondary"
      size="small"
      onPress={() => navigation.navigate('Unsent')}
    />
  );

  return (
    <>
      {!isConnected && (
        <Notice
          tone="subtle"
          icon="wifi-off"
          title={t('sync.offlineTitle')}
          body={t(hasStorage ? 'sync.offlineBody' : 'sync.offlineWithoutStorage')}
        >
          {unsentRecords.length > refusedCount && viewButton}
        </Notice>
      )}
      {refusedCount > 0 && (
        <Notice
          tone="alert"
          icon="alert-circle"
          title={t('sync.refusedCount', { count: refusedCount })}
        >
          {viewButton}
        </Notice>
      )}
    </>
  );
}
