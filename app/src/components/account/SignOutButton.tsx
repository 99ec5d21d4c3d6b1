import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useUnsentRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { countDrafts, useDraftStore } from '../../stores/drafts';
import { signOutAndErase, useSessionStore } from '../../stores/session';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslator();
  const userId = useUser().id;
  const unsentCount = useUnsentRecords().length + useDraftStore(countDrafts);
  const hasStorage = useSessionStore((session) => session.hasStorage);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useAction(() => signOutAndErase(userId));

  return (
    <>
      <Button
        label={t('settings.signOut')}
        icon="log-out"
        variant="ghostDanger"
        onPress={unsentCount > 0 || !hasStorage ? () => setIsConfirming(true) : signOut.run}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('signOut.title')}
          body={hasStorage ? t('signOut.body', { count: unsentCount }) : t('signOut.unknownBody')}
          label={t('signOut.confirm')}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
