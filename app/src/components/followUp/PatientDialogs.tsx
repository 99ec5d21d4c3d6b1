import type { Stored, Summary } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { usePsychologistNavigation } from '../../navigation/routes';
import { callFunction } from '../../services/backend/callFunction';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Dialog } from '../ui/Dialog';
import { MenuRow } from '../ui/Row';
import { AdherenceDialog } from './AdherenceDialog';
import { AlertHistoryDialog } from './AlertHistoryDialog';
import { ContactButtons } from './ContactButtons';
import { ReviewDialog } from './ReviewDialog';

export type PatientDialog = 'menu' | 'review' | 'adherence' | 'alertHistory' | 'archive';

interface PatientDialogsProps {
  summary: Stored<Summary>;
  dialog: PatientDialog;
  onChange(dialog: PatientDialog | null): void;
}

function PatientMenu({ summary, onChange }: Omit<PatientDialogsProps, 'dialog'>): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const isActive = summary.status === 'active';

  function openScreen(name: 'Assign' | 'Report'): void {
    onChange(null);
    navigation.navigate(name, { linkId: summary.id });
  }

  return (
    <Dialog title={summary.patient_name} onClose={() => onChange(null)}>
      <ContactButtons linkId={summary.id} onNavigate={() => onChange(null)} />
      {isActive && (
        <MenuRow icon="send" title={t('assign.title')} onPress={() => openScreen('Assign')} />
      )}
      <MenuRow icon="file-text" title={t('report.open')} onPress={() => openScreen('Report')} />
      {isActive && (
        <MenuRow
          icon="archive"
          tone="alert"
          title={t('archive.action')}
          onPress={() => onChange('archive')}
        />
      )}
    </Dialog>
  );
}

/** At most one is open, because iOS cannot present sibling modals. */
export function PatientDialogs({ summary, dialog, onChange }: PatientDialogsProps): ReactNode {
  const { t } = useTranslator();
  const closeDialog = (): void => onChange(null);

  switch (dialog) {
    case 'menu':
      return <PatientMenu summary={summary} onChange={onChange} />;
    case 'review':
      return <ReviewDialog summary={summary} onClose={closeDialog} />;
    case 'adherence':
      return <AdherenceDialog summary={summary} onClose={closeDialog} />;
    case 'alertHistory':
      return <AlertHistoryDialog linkId={summary.id} onClose={closeDialog} />;
    case 'archive':
      return (
        <ConfirmDialog
          label={t('archive.action')}
          title={t('archive.confirmTitle', { name: summary.patient_name })}
          body={t('archive.confirmBody')}
          onConfirm={() => callFunction('archiveLink', { linkId: summary.id })}
          onClose={closeDialog}
        />
      );
  }
}
