import { createTextMatcher, sortSummaries, type Stored, type Summary } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { Checkbox } from '../ui/Checkbox';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

interface PatientPickerProps {
  summaries: Stored<Summary>[];
  linkIds: string[];
  onChange(linkIds: string[]): void;
}

export function PatientPicker({ summaries, linkIds, onChange }: PatientPickerProps): ReactNode {
  const { t } = useTranslator();
  const [query, setQuery] = useState('');
  const [initialLinkIds] = useState(linkIds);
  const matchesQuery = createTextMatcher(query);
  const matches = sortSummaries(summaries, 'name')
    .filter((summary) => matchesQuery(summary.patient_name))
    .sort(
      (first, second) =>
        Number(initialLinkIds.includes(second.id)) - Number(initialLinkIds.includes(first.id)),
    );
  const matchIds = matches.map((summary) => summary.id);

  function setSelected(ids: string[], isSelected: boolean): void {
    const otherIds = linkIds.filter((id) => !ids.includes(id));
    onChange(isSelected ? [...otherIds, ...ids] : otherIds);
  }

  if (summaries.length === 0)
    return (
      <Text variant="small" tone="subtle">
        {t('dashboard.emptyBody')}
      </Text>
    );
  return (
    <>
      <SearchField label={t('dashboard.search')} value={query} onChange={setQuery} />
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" className="max-h-[242px]">
        {matches.length === 0 && (
          <Text variant="small" tone="subtle">
            {t('state.noMatchesTitle')}
          </Text>
        )}
        {matches.length > 1 && (
          <Checkbox
            label={t('assign.selectAll', { total: matches.length })}
            isChecked={matchIds.every((id) => linkIds.includes(id))}
            onChange={(isChecked) => setSelected(matchIds, isChecked)}
          />
        )}
        {matches.map(({ id, patient_name }) => (
          <Checkbox
            key={id}
            label={patient_name}
            isChecked={linkIds.includes(id)}
            onChange={(isChecked) => setSelected([id], isChecked)}
          />
        ))}
      </ScrollView>
    </>
  );
}
