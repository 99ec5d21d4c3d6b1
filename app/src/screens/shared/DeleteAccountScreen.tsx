import { reauthenticationSchema } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { DownloadDataButton } from '../../components/account/DownloadDataButton';
import { FactList } from '../../components/account/FactList';
import { PasswordField } from '../../components/forms/FormField';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Dialog } from '../../components/ui/Dialog';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { deleteAccount } from '../../stores/session';
import { showToast } from '../../stores/toast';

function PasswordDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslator();
  const userId = useUser().id;
  const { control, status, submit } = useValidatedForm(
    reauthenticationSchema,
    { password: '' },
    async ({ password }) => {
      await deleteAccount(userId, password);
      showToast(t('deletion.done'));
    },
  );

  return (
    <Dialog
      title={t('deletion.confirmTitle')}
      onClose={onClose}
      footer={
        <SubmitButton
          label={t('deletion.confirm')}
          variant="danger"
          status={status}
          onPress={submit}
        />
      }
    >
      <Text>{t('deletion.confirmBody')}</Text>
      <PasswordField control={control} name="password" label={t('field.password')} />
    </Dialog>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const { t } = useTranslator();
  const { role } = useUser();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      hasBackButton
      footer={
        <Button
          label={t('deletion.start')}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Card title={t('deletion.whatHappens')}>
        <FactList
          facts={[
            ['trash-2', `deletion.erased.${role}`],
            ['message-circle', 'deletion.messages'],
            ['archive', `deletion.kept.${role}`],
          ]}
        />
      </Card>
      <Card title={t('deletion.keepCopy')}>
        <Text variant="small">{t(`deletion.download.${role}`)}</Text>
        <DownloadDataButton />
      </Card>
      {isConfirming && <PasswordDialog onClose={() => setIsConfirming(false)} />}
    </Screen>
  );
}
