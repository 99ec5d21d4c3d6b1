import { patientSignUpSchema } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { InviteCodeCard, SharingConsentCard } from '../../components/account/RedemptionCards';
import { DisclaimerCard, PersonalDetailsCard } from '../../components/account/SignUpCards';
import { FormField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatInviteCode } from '../../i18n/masks';
import type { AuthScreenProps } from '../../navigation/routes';
import { signUpUser } from '../../services/auth/signUp';
import { setNextPath } from '../../stores/nextPath';

const BLANK_FORM = {
  role: 'patient',
  name: '',
  email: '',
  password: '',
  cpf: '',
  phone: '',
  acceptsSharing: false,
  acceptsDisclaimer: false,
} as const;

export function PatientSignUpScreen({
  route,
  navigation,
}: AuthScreenProps<'PatientSignUp'>): ReactNode {
  const { t, language } = useTranslator();
  const inviteCode = formatInviteCode(String(route.params?.code ?? ''));
  const { control, status, submit } = useValidatedForm(
    patientSignUpSchema,
    { ...BLANK_FORM, inviteCode },
    (values) => signUpUser(values, language),
  );

  function signInWithInvite(): void {
    if (inviteCode) setNextPath(`/invite?code=${inviteCode}`);
    navigation.navigate('SignIn');
  }

  return (
    <Screen
      actions={
        <Button
          label={t('signUp.haveAccount')}
          variant="header"
          size="small"
          onPress={signInWithInvite}
        />
      }
      title={t('signUp.patientTitle')}
      subtitle={t('signUp.patientSubtitle')}
      hasBackButton
      footer={<SubmitButton label={t('signUp.submit')} status={status} onPress={submit} />}
    >
      <InviteCodeCard control={control} />
      <PersonalDetailsCard control={control}>
        <FormField control={control} name="cpf" label="CPF" {...INPUT_PRESETS.cpf} />
      </PersonalDetailsCard>
      <SharingConsentCard control={control} />
      <DisclaimerCard control={control} />
    </Screen>
  );
}
