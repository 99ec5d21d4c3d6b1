import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { ConfirmButton } from './ConfirmDialog';

export function DiscardButton({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useTranslator();
  return (
    <ConfirmButton
      label={t('draft.discard')}
      title={t('draft.discardTitle')}
      body={t('draft.discardBody')}
      onConfirm={onDiscard}
    />
  );
}
