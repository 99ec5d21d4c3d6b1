import { selectInvites, SORT_ORDERS, type SortOrder, type Summary } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveQuery } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { ChipGroup } from '../ui/Chip';
import { Dialog } from '../ui/Dialog';
import { DASHBOARD_VIEWS, PATIENT_FILTERS, type DashboardView } from './dashboardViews';

/** Bounds the reads behind the invite count; a full page shows as "5+". */
const INVITE_COUNT_LIMIT = 6;
const PINNED_VIEWS = DASHBOARD_VIEWS.slice(0, 3);

interface DashboardFiltersProps {
  summaries: Summary[] | undefined;
  view: DashboardView;
  sortOrder: SortOrder;
  onViewChange(view: DashboardView): void;
  onSortOrderChange(sortOrder: SortOrder): void;
}

export function DashboardFilters({
  summaries,
  view,
  sortOrder,
  onViewChange,
  onSortOrderChange,
}: DashboardFiltersProps): ReactNode {
  const { t } = useTranslator();
  const invites = useLiveQuery({ ...selectInvites(useUser().id), limit: INVITE_COUNT_LIMIT }).data;
  const [isOpen, setIsOpen] = useState(false);

  function formatCount(option: DashboardView): string | number | undefined {
    if (option === 'archived') return undefined;
    if (option !== 'invites') return summaries?.filter(PATIENT_FILTERS[option]).length;
    return invites?.length === INVITE_COUNT_LIMIT ? `${INVITE_COUNT_LIMIT - 1}+` : invites?.length;
  }

  const viewChoice = {
    label: t('dashboard.show'),
    value: view,
    getLabel: (option: DashboardView): string =>
      `${t(`view.${option}`)} ${formatCount(option) ?? ''}`.trim(),
    onChange: onViewChange,
  };

  return (
    <>
      <View className="flex-row items-start justify-between gap-1.5">
        <ChipGroup {...viewChoice} options={[...new Set([...PINNED_VIEWS, view])]} />
        <Button
          label={t('dashboard.filterAndSort')}
          icon="sliders"
          size="icon"
          variant={sortOrder === 'priority' ? 'soft' : 'primary'}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <Dialog
          title={t('dashboard.filterAndSort')}
          onClose={() => setIsOpen(false)}
          footer={<Button label={t('dashboard.showList')} onPress={() => setIsOpen(false)} />}
        >
          <Section title={t('dashboard.show')}>
            <ChipGroup {...viewChoice} options={DASHBOARD_VIEWS} />
          </Section>
          <Section title={t('dashboard.sortBy')}>
            <ChipGroup
              label={t('dashboard.sortBy')}
              options={SORT_ORDERS}
              value={sortOrder}
              getLabel={(option) => t(`sort.${option}`)}
              onChange={onSortOrderChange}
            />
          </Section>
        </Dialog>
      )}
    </>
  );
}
