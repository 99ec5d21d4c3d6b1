import type { ReactNode } from 'react';
import { useSyncState } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import type { OutboxKind } from '../../services/sync/outboxRecord';
import { Badge } from '../ui/Badge';

/** Renders nothing once the server has the record's latest revision. */
export function SyncBadge({ kind, id }: { kind: OutboxKind; id: string }): ReactNode {
  const { t } = useTranslator();
  const state = useSyncState(kind, id);
  if (state === 'synced') return null;
  return state === 'pending' ? (
    <Badge tone="watch" icon="upload-cloud" label={t('sync.pending')} />
  ) : (
    <Badge tone="alert" icon="alert-circle" label={t('sync.refused')} />
  );
}
