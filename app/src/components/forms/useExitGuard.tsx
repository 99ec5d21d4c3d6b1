import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface ExitGuard {
  /** False once the work has been saved or discarded. */
  hasUnsavedWork: boolean;
  exitDialog: ReactNode;
}

/** Asks before navigation removes a screen whose form `isDirty`, and goes back once it `isSaved`. */
export function useExitGuard(isDirty: boolean, isSaved: boolean): ExitGuard {
  const { t } = useTranslator();
  const navigation = useNavigation();
  const [blockedExit, setBlockedExit] = useState<NavigationAction | null>(null);
  const [approvedExit, setApprovedExit] = useState<NavigationAction | null>(null);
  const hasUnsavedWork = isDirty && !isSaved && approvedExit === null;

  usePreventRemove(hasUnsavedWork, ({ data }) => setBlockedExit(data.action));
  useEffect(() => {
    if (approvedExit) navigation.dispatch(approvedExit);
    else if (isSaved) navigation.goBack();
  }, [approvedExit, isSaved, navigation]);

  return {
    hasUnsavedWork,
    exitDialog: blockedExit && (
      <ConfirmDialog
        label={t('draft.discard')}
        title={t('draft.discardTitle')}
        body={t('draft.discardBody')}
        onConfirm={() => setApprovedExit(blockedExit)}
        onClose={() => setBlockedExit(null)}
      />
    ),
  };
}
