import {
  RESET_CODE_LIFETIME_MINUTES,
  resetConfirmationSchema,
  resetRequestSchema,
} from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { FormField, PasswordField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useAction } from '../../hooks/useAction';
import { useRequestId } from '../../hooks/useRequestId';
import { useTranslator } from '../../hooks/useTranslator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import type { AuthScreenProps } from '../../navigation/routes';
import { resetPassword } from '../../services/auth/passwordReset';
import { callFunction } from '../../services/backend/callFunction';
import { showToast } from '../../stores/toast';

function EmailStep({ onSubmit }: { onSubmit(email: string): Promise<void> }): ReactNode {
  const { t } = useTranslator();
  const { control, status, submit } = useValidatedForm(
    resetRequestSchema,
    { email: '' },
    ({ email }) => onSubmit(email),
  );
  return (
    <Card>
      <FormField
        control={control}
        name="email"
        label={t('field.email')}
        hint={t('reset.emailHint')}
        {...INPUT_PRESETS.email}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      <SubmitButton label={t('reset.sendCode')} status={status} onPress={submit} />
    </Card>
  );
}

interface CodeStepProps {
  email: string;
  onResend(): Promise<void>;
  onDone(): void;
}

function CodeStep({ email, onResend, onDone }: CodeStepProps): ReactNode {
  const { t } = useTranslator();
  const { control, status, submit } = useValidatedForm(
    resetConfirmationSchema,
    { code: '', password: '' },
    async ({ code, password }) => {
      await resetPassword(email, code, password);
      showToast(t('reset.done'));
      onDone();
    },
  );
  const resend = useAction(async () => {
    await onResend();
    status.reset();
    showToast(t('reset.resent'));
  });

  return (
    <>
      <Notice icon="mail" body={t('reset.sent', { email, minutes: RESET_CODE_LIFETIME_MINUTES })} />
      <Card>
        <FormField
          control={control}
          name="code"
          label={t('reset.code')}
          {...INPUT_PRESETS.resetCode}
          autoFocus
        />
        <PasswordField
          control={control}
          name="password"
          label={t('reset.newPassword')}
          isNew
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
        <SubmitButton label={t('reset.submit')} status={status} onPress={submit} />
      </Card>
      <SubmitButton
        label={t('reset.resend')}
        variant="ghost"
        status={resend}
        onPress={resend.run}
      />
    </>
  );
}

export function PasswordResetScreen({ navigation }: AuthScreenProps<'PasswordReset'>): ReactNode {
  const { t, language } = useTranslator();
  const [requestId, renewRequestId] = useRequestId();
  const [email, setEmail] = useState<string | null>(null);

  async function requestCode(address: string): Promise<void> {
    await callFunction('requestPasswordReset', { requestId, email: address, language });
    renewRequestId();
    setEmail(address);
  }

  return (
    <Screen
      title={t('reset.title')}
      subtitle={t('reset.step', { step: email === null ? 1 : 2 })}
      hasBackButton
    >
      {email === null ? (
        <EmailStep onSubmit={requestCode} />
      ) : (
        <>
          <CodeStep
            email={email}
            onResend={() => requestCode(email)}
            onDone={() => navigation.popTo('SignIn')}
          />
          <Button
            label={t('reset.changeEmail')}
            variant="ghost"
            size="small"
            onPress={() => setEmail(null)}
          />
        </>
      )}
    </Screen>
  );
}
