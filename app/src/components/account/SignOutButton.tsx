import { useState, type ReactNode } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useAction } from '../../hooks/useAction';
import { useUnsentRecords } from '../../hooks/useOutboxRecords';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { listDraftKinds, useDraftStore } from '../../stores/drafts';
import { signOutAndErase, useSessionStore } from '../../stores/session';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function SignOutButton(): ReactNode {
  const { t } = useTranslator();
  const userId = useUser().id;
  const descriptions = [
    ...useUnsentRecords().map(({ kind }) => t(`sync.kind.${kind}`)),
    ...useDraftStore(useShallow(listDraftKinds)).map((kind) => t(`draftKind.${kind}`)),
  ];
  const unsentCount = descriptions.length;
  const warning = [t('signOut.body', { count: unsentCount }), ...new Set(descriptions)].join(
    '\n• ',
  );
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
          body={hasStorage ? warning : t('signOut.unknownBody')}
          label={t('signOut.confirm')}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
