import { signInSchema } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { FormField, PasswordField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { AuthScreenProps } from '../../navigation/routes';
import { signInUser } from '../../services/auth/signIn';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslator();
  const { control, status, submit } = useValidatedForm(
    signInSchema,
    { email: '', password: '' },
    ({ email, password }) => signInUser(email, password),
  );

  return (
    <Screen title={t('signIn.title')} subtitle={t('signIn.subtitle')} hasBackButton>
      <Card>
        <FormField
          control={control}
          name="email"
          label={t('field.email')}
          {...INPUT_PRESETS.email}
          onSubmitEditing={submit}
        />
        <PasswordField
          control={control}
          name="password"
          label={t('field.password')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <SubmitButton label={t('signIn.submit')} status={status} onPress={submit} />
      </Card>
      <Button
        label={t('signIn.forgotPassword')}
        variant="ghost"
        onPress={() => navigation.navigate('PasswordReset')}
      />
    </Screen>
  );
}
