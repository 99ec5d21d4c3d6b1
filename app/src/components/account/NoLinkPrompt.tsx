import type { ReactNode } from 'react';
import { useTranslator } from '../../hooks/useTranslator';
import { usePatientNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function NoLinkPrompt(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  return (
    <EmptyState icon="link" title={t('care.noLinkTitle')} body={t('care.noLinkBody')}>
      <Button
        label={t('care.enterCode')}
        size="small"
        onPress={() => navigation.navigate('Invite')}
      />
    </EmptyState>
  );
}
