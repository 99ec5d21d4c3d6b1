import {
  COMPOSABLE_NOTE_KINDS,
  countCharacters,
  LIMITS,
  pickNoteContent,
  type ClinicalNote,
  type NoteContent,
  type Stored,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import {
  createNoteTarget,
  reviseNoteTarget,
  saveNote,
  useNoteScope,
  type NoteTarget,
} from '../../hooks/useNotes';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { showToast } from '../../stores/toast';
import { DateButton } from '../calendar/DatePicker';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { DiscardButton } from '../ui/DiscardButton';
import { TextField } from '../ui/TextField';

export interface NoteDraft {
  target: NoteTarget;
  content: NoteContent;
}

export function createEditDraft(note: Stored<ClinicalNote>): NoteDraft {
  return { target: createNoteTarget(note), content: pickNoteContent(note) };
}

interface NoteComposerProps {
  linkId: string;
  /** The draft under this key is edited; without one, a new note begins. */
  draftKey: string;
  title: string;
  label: string;
  autoFocus?: boolean;
}

export function NoteComposer({
  linkId,
  draftKey,
  title,
  label,
  autoFocus,
}: NoteComposerProps): ReactNode {
  const { t } = useTranslator();
  const today = useToday();
  const scope = useNoteScope(linkId);
  const draft = useDraft<NoteDraft>(draftKey);

  // The kind and date of a new note become a draft only once it has text.
  const [blankContent, setBlankContent] = useState<NoteContent>();
  const content = draft.value?.content ??
    blankContent ?? {
      kind: 'session',
      date: today,
      body: '',
      review: null,
      is_deleted: false,
    };
  const characterCount = countCharacters(content.body);

  function changeContent(changes: Partial<NoteContent>): void {
    const target = reviseNoteTarget(draft.value?.target ?? createNoteTarget());
    const nextContent = { ...content, ...changes };
    const isBlankNewNote = nextContent.body === '' && target.parentIds.length === 0;
    setBlankContent(isBlankNewNote ? nextContent : undefined);
    if (isBlankNewNote) draft.clear();
    else draft.write({ target, content: nextContent });
  }

  const submission = useAction(async () => {
    if (!draft.value) return;
    await saveNote(scope, draft.value.target, content);
    draft.clear();
    showToast(t('note.saved'));
  });

  return (
    <Card title={title} accessory={<Badge icon="lock" label={t('note.private')} />}>
      {content.kind !== 'alert_review' && (
        <ChipGroup
          label={t('note.kind')}
          options={COMPOSABLE_NOTE_KINDS}
          value={content.kind}
          getLabel={(kind) => t(`noteKind.${kind}`)}
          onChange={(kind) => changeContent({ kind })}
        />
      )}
      <TextField
        label={label}
        hidesLabel
        hint={draft.value && t(draft.isPersisted ? 'draft.saved' : 'status.draft')}
        placeholder={t('note.placeholder')}
        autoFocus={autoFocus}
        readOnly={submission.isBusy}
        lines={[4, 16]}
        characterLimit={LIMITS.clinicalNote}

        value={content.body}
        onChangeText={(body) => changeContent({ body })}
      />
      <View className="flex-row flex-wrap justify-between gap-2">
        <DateButton
          label={t('note.date')}
          value={content.date}
          bounds={{ to: today }}
          onChange={(date) => changeContent({ date })}
        />
        <Button
          label={t('note.save')}
          size="small"
          isBusy={submission.isBusy}
          disabled={
            characterCount > LIMITS.clinicalNote || (characterCount === 0 && !content.review)
          }
          onPress={submission.run}
        />
      </View>
      <ActionFeedback status={submission} onRetry={submission.run} />
      {draft.value && <DiscardButton onDiscard={draft.clear} />}
    </Card>
  );
}
