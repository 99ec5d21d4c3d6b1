import { createTextMatcher, type ActivityContent } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { ItemCountBadges, TemplateCard } from '../../components/activities/TemplateCard';
import { SyncNotices } from '../../components/sync/SyncNotices';
import { Section } from '../../components/ui/Card';
import { EmptyState, NoMatches } from '../../components/ui/EmptyState';
import { HeaderAction } from '../../components/ui/Header';
import { IconTile } from '../../components/ui/Icon';
import { LiveContent } from '../../components/ui/LiveContent';
import { RowCard } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { useTemplates } from '../../hooks/useTemplates';
import { useTranslator } from '../../hooks/useTranslator';
import { listStarters } from '../../i18n/starters';
import { usePsychologistNavigation } from '../../navigation/routes';

function filterActivities<T extends ActivityContent>(activities: T[], query: string): T[] {
  const matchesQuery = createTextMatcher(query);
  return activities.filter(({ title, instructions, items }) =>
    matchesQuery([title, instructions, ...items.map((item) => item.prompt)].join(' ')),
  );
}

export function LibraryScreen(): ReactNode {
  const { t, language } = useTranslator();
  const navigation = usePsychologistNavigation();
  const [query, setQuery] = useState('');
  const starters = filterActivities(listStarters(language), query);

  return (
    <Screen
      title={t('tab.Library')}
      subtitle={t('library.subtitle')}
      actions={
        <HeaderAction
          label={t('library.create')}
          icon="plus"
          onPress={() => navigation.navigate('Template')}
        />
      }
      headerContent={
        <SearchField label={t('library.search')} value={query} onChange={setQuery} isInHeader />
      }
    >
      <SyncNotices />
      <LiveContent source={useTemplates()}>
        {(templates) => {
          if (templates.length === 0 && query === '')
            return (
              <EmptyState
                icon="book-open"
                title={t('library.emptyTitle')}
                body={t('library.emptyBody')}
              />
            );
          const matches = filterActivities(templates, query);
          if (matches.length + starters.length === 0) return <NoMatches />;
          return matches.map((template) => <TemplateCard key={template.id} template={template} />);
        }}
      </LiveContent>
      {starters.length > 0 && (
        <Section title={t('library.starters')}>
          {starters.map((starter) => (
            <RowCard
              key={starter.id}
              leading={<IconTile name={starter.icon} />}
              title={starter.title}
              onPress={() => navigation.navigate('Template', { starterId: starter.id })}
            >
              <ItemCountBadges content={starter} />
            </RowCard>
          ))}
        </Section>
      )}
    </Screen>
  );
}
