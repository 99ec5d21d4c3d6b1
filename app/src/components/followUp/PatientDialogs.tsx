import type { Stored, Summary } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { usePsychologistNavigation } from '../../navigation/routes';
import { callFunction } from '../../services/backend/callFunction';
import { SubmitButton } from '../ui/ActionFeedback';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { MenuRow } from '../ui/Row';
import { Text } from '../ui/Text';
import { AdherenceDialog } from './AdherenceDialog';
import { AlertHistoryDialog } from './AlertHistoryDialog';
import { ContactButtons } from './ContactButtons';
import { ReviewDialog } from './ReviewDialog';

export type PatientDialog = 'menu' | 'review' | 'adherence' | 'alertHistory';

interface PatientDialogsProps {
  summary: Stored<Summary>;
  dialog: PatientDialog;
  onChange(dialog: PatientDialog | null): void;
}

function PatientMenu({ summary, onChange }: Omit<PatientDialogsProps, 'dialog'>): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const isActive = summary.status === 'active';
  const [isConfirmingArchive, setIsConfirmingArchive] = useState(false);
  const archival = useAction(async () => {
    await callFunction('archiveLink', { linkId: summary.id });
    onChange(null);
  });

  function openScreen(name: 'Assign' | 'Report'): void {
    onChange(null);
    navigation.navigate(name, { linkId: summary.id });
  }

  // Both steps share one modal: iOS can refuse to present one while another is being dismissed.
  if (isConfirmingArchive) {
    return (
      <Dialog
        title={t('archive.confirmTitle', { name: summary.patient_name })}
        onClose={() => onChange(null)}
        footer={
          <>
            <SubmitButton
              label={t('archive.action')}
              variant="danger"
              status={archival}
              onPress={archival.run}
            />
            <Button label={t('common.notNow')} variant="ghost" onPress={() => onChange(null)} />
          </>
        }
      >
        <Text>{t('archive.confirmBody')}</Text>
      </Dialog>
    );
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
          onPress={() => setIsConfirmingArchive(true)}
        />
      )}
    </Dialog>
  );
}

/** At most one is open, because iOS cannot present sibling modals. */
export function PatientDialogs({ summary, dialog, onChange }: PatientDialogsProps): ReactNode {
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
  }
}
