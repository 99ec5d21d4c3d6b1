import { psychologistSignUpSchema } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { DisclaimerCard, PersonalDetailsCard } from '../../components/account/SignUpCards';
import { FormField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { signUpUser } from '../../services/auth/signUp';

const BLANK_FORM = {
  role: 'psychologist',
  name: '',
  email: '',
  password: '',
  taxId: '',
  crp: '',
  phone: '',
  acceptsDisclaimer: false,
} as const;

export function PsychologistSignUpScreen(): ReactNode {
  const { t, language } = useTranslator();
  const { control, status, submit } = useValidatedForm(
    psychologistSignUpSchema,
    BLANK_FORM,
    (values) => signUpUser(values, language),
  );

  return (
    <Screen
      title={t('signUp.psychologistTitle')}
      subtitle={t('signUp.psychologistSubtitle')}
      hasBackButton
      footer={<SubmitButton label={t('signUp.submit')} status={status} onPress={submit} />}
    >
      <PersonalDetailsCard control={control}>
        <FormField
          control={control}
          name="taxId"
          label={t('field.taxId')}
          {...INPUT_PRESETS.taxId}
        />
        <FormField
          control={control}
          name="crp"
          label="CRP"
          hint={t('field.crpHint')}
          {...INPUT_PRESETS.crp}
        />
      </PersonalDetailsCard>
      <DisclaimerCard control={control} />
    </Screen>
  );
}
