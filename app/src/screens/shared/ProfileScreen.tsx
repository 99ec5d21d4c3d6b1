import { profileSchema } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { FormField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { useExitGuard } from '../../components/forms/useExitGuard';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatPhone, formatTaxId } from '../../i18n/masks';
import { updateProfile } from '../../services/repositories/profileRepository';
import { showToast } from '../../stores/toast';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslator();
  const user = useUser();
  const [isSaved, setIsSaved] = useState(false);
  const { control, status, submit } = useValidatedForm(
    profileSchema,
    { name: user.name, phone: formatPhone(user.phone) },
    async (profile) => {
      await updateProfile(user.id, profile);
      showToast(t('profile.saved'));
      setIsSaved(true);
    },
  );

  const { exitDialog } = useExitGuard(useFormState({ control }).isDirty, isSaved);

  return (
    <Screen
      title={t('profile.title')}
      hasBackButton
      footer={<SubmitButton label={t('common.save')} status={status} onPress={submit} />}
    >
      <Card>
        <FormField control={control} name="name" label={t('field.name')} {...INPUT_PRESETS.name} />
        <FormField
          control={control}
          name="phone"
          label={t('field.phone')}
          {...INPUT_PRESETS.phone}
        />
      </Card>
      <Card title={t('profile.fixedDetails')}>
        <Figure size="small" label={t('field.email')} value={user.email} />
        <Figure
          size="small"
          label={user.cnpj ? 'CNPJ' : 'CPF'}
          value={formatTaxId(user.cnpj ?? user.cpf ?? '')}
        />
        {user.crp !== null && <Figure size="small" label="CRP" value={user.crp} />}
      </Card>
      {exitDialog}
    </Screen>
  );
}
