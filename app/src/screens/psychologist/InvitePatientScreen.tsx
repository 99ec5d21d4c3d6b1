import { INVITE_LIFETIME_DAYS, inviteSchema, type CallableResult } from '@entretempo/domain';
import { useState, type ReactNode } from 'react';
import { FormField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { InviteCard, InviteCode } from '../../components/invites/InviteCard';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useRequestId } from '../../hooks/useRequestId';
import { useTranslator } from '../../hooks/useTranslator';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { callFunction } from '../../services/backend/callFunction';

type CreatedInvite = CallableResult<'createInvite'>;

function InviteForm({ onCreated }: { onCreated(invite: CreatedInvite): void }): ReactNode {
  const { t } = useTranslator();
  const [requestId] = useRequestId();
  const { control, status, submit } = useValidatedForm(
    inviteSchema,
    { name: '', email: '' },
    async (values) => onCreated(await callFunction('createInvite', { ...values, requestId })),
  );
  return (
    <>
      <Card>
        <FormField
          control={control}
          name="name"
          label={t('invite.patientName')}
          {...INPUT_PRESETS.name}
          autoComplete="off"
        />
        <FormField
          control={control}
          name="email"
          label={t('invite.patientEmail')}
          {...INPUT_PRESETS.email}
          autoComplete="off"
          enterKeyHint="send"
          onSubmitEditing={submit}
        />
        <SubmitButton label={t('invite.submit')} icon="send" status={status} onPress={submit} />
      </Card>
      <Notice icon="mail" body={t('invite.explanation', { days: INVITE_LIFETIME_DAYS })} />
    </>
  );
}

function InviteResult({ linkId, code }: CreatedInvite): ReactNode {
  const { t } = useTranslator();
  const link = useLiveDocument('careLinks', linkId).data;
  if (link?.status === 'revoked') return <Notice tone="subtle" body={t('invite.revoked')} />;
  if (link?.patient_id) return <Notice tone="success" icon="check" title={t('invite.accepted')} />;
  return (
    <>
      <Notice tone="success" icon="check" title={t('invite.created')} />
      {link ? <InviteCard link={link} /> : <InviteCode code={code} />}
    </>
  );
}

export function InvitePatientScreen(): ReactNode {
  const { t } = useTranslator();
  const [invite, setInvite] = useState<CreatedInvite | null>(null);
  return (
    <Screen title={t('invite.title')} hasBackButton>
      {invite ? <InviteResult {...invite} /> : <InviteForm onCreated={setInvite} />}
      {invite && (
        <Button label={t('invite.another')} variant="secondary" onPress={() => setInvite(null)} />
      )}
    </Screen>
  );
}
