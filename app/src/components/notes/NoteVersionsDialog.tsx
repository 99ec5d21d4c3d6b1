import { selectNoteVersions } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { joinDetails } from '../../i18n/descriptions';
import { useToday } from '../../stores/device';
import { Dialog } from '../ui/Dialog';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { Text } from '../ui/Text';

const PAGE_SIZE = 10;

export function NoteVersionsDialog({
  noteId,
  onClose,
}: {
  noteId: string;
  onClose(): void;
}): ReactNode {
  const { t, formatDate, formatInstant } = useTranslator();
  const today = useToday();
  const pages = usePagedQuery(selectNoteVersions(useUser().id, noteId), PAGE_SIZE);

  return (
    <Dialog title={t('note.versions')} onClose={onClose}>
      <LiveContent source={pages}>
        {(versions) =>
          versions.map((version) => (
            <View key={version.id} className="gap-1 rounded-control bg-background p-3">
              <Text variant="small" weight="bold">
                {joinDetails([
                  formatInstant(version.written_at, today),
                  version.is_deleted && t('note.deletedMark'),
                ])}
              </Text>
              <Text
                variant="caption"
                tone="subtle"
              >{`${t(`noteKind.${version.kind}`)} · ${formatDate(version.date, 'full')}`}</Text>
              <Text variant="small" selectable>
                {version.body}
              </Text>
            </View>
          ))
        }
      </LiveContent>
      <LoadMore pages={pages} />
    </Dialog>
  );
}
