import { getFullNoteText, type ClinicalNote, type Stored } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDraft } from '../../hooks/useDraft';
import { createNoteTarget, saveNote, useNoteScope } from '../../hooks/useNotes';
import { useTranslator } from '../../hooks/useTranslator';
import { useToday } from '../../stores/device';
import { SyncBadge } from '../sync/SyncBadge';
import { ActionFeedback } from '../ui/ActionFeedback';
import { Badge, BadgeRow } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/ConfirmDialog';
import { ExpandableText } from '../ui/ExpandableText';
import { Notice } from '../ui/Notice';
import { createEditDraft, NoteComposer, type NoteDraft } from './NoteComposer';
import { NoteVersionsDialog } from './NoteVersionsDialog';

export function NoteCard({ note }: { note: Stored<ClinicalNote> }): ReactNode {
  const { t, formatDay } = useTranslator();
  const today = useToday();
  const scope = useNoteScope(note.link_id);
  const draftKey = `note:${note.id}`;
  const draft = useDraft<NoteDraft>(draftKey);
  const [hasStartedEditing, setHasStartedEditing] = useState(false);
  const [showsVersions, setShowsVersions] = useState(false);

  const setDeleted = (isDeleted: boolean): Promise<void> =>
    saveNote(scope, createNoteTarget(note), { ...note, is_deleted: isDeleted });
  const restoration = useAction(() => setDeleted(false));

  function startEditing(): void {
    setHasStartedEditing(true);
    // After a conflict the editor opens with both texts, for the author to merge.
    draft.write(createEditDraft({ ...note, body: getFullNoteText(note) }));
  }

  if (draft.value)
    return (
      <NoteComposer
        linkId={note.link_id}
        draftKey={draftKey}
        title={t('note.edit')}
        autoFocus={hasStartedEditing}
        label={t('note.edit')}
      />
    );

  return (
    <Card>
      <BadgeRow>
        <Badge
          icon="calendar"
          tone={note.review ? 'watch' : 'primary'}
          label={`${t(`noteKind.${note.kind}`)} · ${formatDay(note.date, today)}`}
        />
        {note.review && <Badge tone="subtle" label={t(`reviewAction.${note.review.action}`)} />}
        <SyncBadge kind="noteVersion" id={note.version_id} />
      </BadgeRow>
      {note.body !== '' && <ExpandableText text={note.body} lineCount={8} />}
      {note.conflict && (
        <Notice
          tone="watch"
          icon="git-branch"
          title={t('note.conflict')}
          body={note.conflict.body}
        />
      )}
      <View className="-mx-2 -my-2 flex-row flex-wrap items-center justify-end">
        {note.is_edited && (
          <Button
            label={t('note.showVersions')}
            variant="ghost"
            size="small"
            layoutStyle={{ marginRight: 'auto', marginLeft: -6 }}
            onPress={() => setShowsVersions(true)}
          />
        )}
        {note.is_deleted ? (
          <Button
            label={t('note.restore')}
            icon="rotate-ccw"
            variant="ghost"
            size="small"
            isBusy={restoration.isBusy}
            onPress={restoration.run}
          />
        ) : (
          <>
            <Button
              label={t('note.edit')}
              icon="edit-2"
              variant="ghost"
              size="icon"
              onPress={startEditing}
            />
            <ConfirmButton
              label={t('note.delete')}
              icon="trash-2"
              title={t('note.deleteTitle')}
              body={t('note.deleteBody')}
              onConfirm={() => setDeleted(true)}
            />
          </>
        )}
      </View>
      <ActionFeedback status={restoration} onRetry={restoration.run} />
      {showsVersions && (
        <NoteVersionsDialog noteId={note.id} onClose={() => setShowsVersions(false)} />
      )}
    </Card>
  );
}
