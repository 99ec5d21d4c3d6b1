import {
  createTextMatcher,
  getFullNoteText,
  type ClinicalNote,
  type Stored,
} from '@entretempo/domain';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useNotes } from '../../hooks/useNotes';
import { useTranslator } from '../../hooks/useTranslator';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/Chip';
import { EmptyState, NoMatches } from '../ui/EmptyState';
import { LiveContent, LoadMore } from '../ui/LiveContent';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';
import { NoteCard } from './NoteCard';
import { NoteComposer } from './NoteComposer';

const VIEWS = ['current', 'deleted'] as const;
const RESULT_PAGE_SIZE = 10;

function SearchResults({
  notes,
  query,
}: {
  notes: Stored<ClinicalNote>[];
  query: string;
}): ReactNode {
  const { t } = useTranslator();
  const [visibleCount, setVisibleCount] = useState(RESULT_PAGE_SIZE);
  const matches = useMemo(() => {
    const matchesQuery = createTextMatcher(query);
    return notes.filter((note) => matchesQuery(getFullNoteText(note)));
  }, [notes, query]);

  if (matches.length === 0) return <NoMatches />;
  return (
    <>
      <Text variant="small" tone="subtle" aria-live="polite">
        {t('note.matchCount', { count: matches.length })}
      </Text>
      {matches.slice(0, visibleCount).map((note) => (
        <NoteCard key={note.id} note={note} />
      ))}
      {matches.length > visibleCount && (
        <Button
          label={t('common.showMore')}
          variant="ghost"
          size="small"
          onPress={() => setVisibleCount(visibleCount + RESULT_PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Each increase of `focusCount` moves the focus to the composer. */
export function NotesTab({
  linkId,
  patientName,
  focusCount,
}: {
  linkId: string;
  patientName: string;
  focusCount: number;
}): ReactNode {
  const { t } = useTranslator();
  const [typedQuery, setTypedQuery] = useState('');
  const [view, setView] = useState<(typeof VIEWS)[number]>('current');
  const query = useDeferredValue(typedQuery.trim());
  const pages = useNotes(linkId, view === 'deleted', query !== '');

  function renderNotes(notes: Stored<ClinicalNote>[]): ReactNode {
    if (query !== '') return <SearchResults notes={notes} query={query} />;
    if (notes.length === 0)
      return (
        <EmptyState
          icon="file-text"
          title={t(`note.emptyTitle.${view}`)}
          body={t(`note.emptyBody.${view}`)}
        />
      );
    return notes.map((note) => <NoteCard key={note.id} note={note} />);
  }

  return (
    <>
      <NoteComposer
        key={focusCount}
        linkId={linkId}
        draftKey={`newNote:${linkId}`}
        title={t('note.about', { name: patientName })}
        label={t('note.text')}
        autoFocus={focusCount > 0}
      />
      <SearchField label={t('note.search')} value={typedQuery} onChange={setTypedQuery} />
      <ChipGroup
        label={t('dashboard.show')}
        options={VIEWS}
        value={view}
        getLabel={(option) => t(`note.view.${option}`)}
        onChange={setView}
      />
      <LiveContent source={pages}>{renderNotes}</LiveContent>
      <LoadMore pages={pages} />
    </>
  );
}
