import type { Stored, Summary } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useReviewDraft } from '../../hooks/useReviewDraft';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from '../ui/Button';
import { DiscardButton } from '../ui/DiscardButton';
import { Notice } from '../ui/Notice';

/** Keeps a review draft within reach after its alert, and so its banner, has gone. */
export function UnfinishedReviewNotice({
  summary,
  onContinue,
}: {
  summary: Stored<Summary>;
  onContinue(): void;
}): ReactNode {
  const { t } = useTranslator();
  const { isForClosedEpisodes, clear } = useReviewDraft(summary);
  if (!isForClosedEpisodes) return null;
  return (
    <Notice icon="edit-3" title={t('review.unfinishedTitle')}>
      <DiscardButton onDiscard={clear} />
      <Button label={t('review.continue')} variant="secondary" size="small" onPress={onContinue} />
    </Notice>
  );
}
