import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { usePsychologistNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoPatients(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  return (
    <EmptyState icon="users" title={t('dashboard.emptyTitle')} body={t('dashboard.emptyBody')}>
      <Button
        label={t('dashboard.sendInvite')}
        icon="user-plus"
        size="small"
        onPress={() => navigation.navigate('InvitePatient')}
      />
    </EmptyState>
  );
}
