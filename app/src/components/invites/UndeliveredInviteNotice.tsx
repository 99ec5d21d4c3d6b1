import { selectUndeliveredInvites } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export function UndeliveredInviteNotice({ onView }: { onView(): void }): ReactNode {
  const { t } = useTranslator();
  const invites = useLiveQuery({ ...selectUndeliveredInvites(useUser().id), limit: 1 }).data;
  if (!invites?.length) return null;
  return (
    <Notice tone="watch" icon="mail" body={t('invite.someFailed')}>
      <Button label={t('sync.view')} variant="secondary" size="small" onPress={onView} />
    </Notice>
  );
}
