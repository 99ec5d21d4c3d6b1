import {
  countCharacters,
  LIMITS,
  REVIEW_ACTIONS,
  type Stored,
  type Summary,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { saveNote, useNoteScope } from '../../hooks/useNotes';
import { useReviewDraft } from '../../hooks/useReviewDraft';
import { useTranslator } from '../../hooks/useTranslator';
import { describeReason } from '../../i18n/descriptions';
import { useToday } from '../../stores/device';
import { showToast } from '../../stores/toast';
import { SubmitButton } from '../ui/ActionFeedback';
import { Section } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { FieldError, TextField } from '../ui/TextField';
import { ContactButtons } from './ContactButtons';

export function ReviewDialog({
  summary: liveSummary,
  onClose,
}: {
  summary: Stored<Summary>;
  onClose(): void;
}): ReactNode {
  const translator = useTranslator();
  const { t } = translator;
  const today = useToday();
  // A signal that arrives while the dialog is open was not seen, so this review must not cover it.
  const [summary] = useState(liveSummary);
  const scope = useNoteScope(summary.id);
  const draft = useReviewDraft(summary);
  const { action = null, body = '' } = draft.value ?? {};
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const submission = useAction(async () => {
    if (!draft.value || !action) return setHasSubmitted(true);
    const review = {
      action,
      episode_ids: draft.episodeIds,
      seen_very_low_revisions: summary.very_low_revisions,
    };
    await saveNote(scope, draft.value.target, {
      kind: 'alert_review',
      date: today,
      body,
      review,
      is_deleted: false,
    });
    draft.clear();
    showToast(t('review.saved'));
    onClose();
  });

  return (
    <Dialog
      title={t('review.title', { name: summary.patient_name })}
      onClose={onClose}
      footer={
        <>
          {hasSubmitted && !action && <FieldError message={t('review.actionRequired')} />}
          <SubmitButton
            label={t('review.save')}
            status={submission}
            disabled={countCharacters(body) > LIMITS.clinicalNote}
            onPress={submission.run}
          />
        </>
      }
    >
      {draft.isForClosedEpisodes ? (
        <Notice
          icon="edit-3"
          title={t('review.unfinishedTitle')}
          body={t('review.unfinishedBody')}
        />
      ) : (
        <Text variant="small" tone="subtle">
          {summary.episodes
            .map(({ reason }) => describeReason(reason, 'short', summary, translator))
            .join('\n')}
        </Text>
      )}
      <Section title={t('review.reachOut')}>
        <ContactButtons linkId={summary.id} onNavigate={onClose} />
      </Section>
      <Section title={t('review.whatWasDone')}>
        <ChipGroup
          label={t('review.whatWasDone')}
          options={REVIEW_ACTIONS}
          value={action}
          getLabel={(option) => t(`reviewAction.${option}`)}
          onChange={(option) => draft.change({ action: option })}
        />
      </Section>
      <TextField
        label={t('review.details')}
        hint={t('review.detailsHint')}
        lines={[2, 8]}
        characterLimit={LIMITS.clinicalNote}
        value={body}
        onChangeText={(text) => draft.change({ body: text })}
      />
    </Dialog>
  );
}
