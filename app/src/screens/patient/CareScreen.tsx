import { profileSchema, type CareLink, type Stored } from '@entretempo/domain';
import type { ReactNode } from 'react';
import { NoLinkPrompt } from '../../components/account/NoLinkPrompt';
import { FormField } from '../../components/forms/FormField';
import { INPUT_PRESETS } from '../../components/forms/inputPresets';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { ConfirmButton } from '../../components/ui/ConfirmDialog';
import { LiveContent } from '../../components/ui/LiveContent';
import { Row } from '../../components/ui/Row';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink, useUser } from '../../hooks/useUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatPhone } from '../../i18n/masks';
import { callFunction } from '../../services/backend/callFunction';
import { updateProfile } from '../../services/repositories/profileRepository';
import { showToast } from '../../stores/toast';

function PsychologistCard({ link }: { link: Stored<CareLink> }): ReactNode {
  const { t, formatDate } = useTranslator();
  const name = link.psychologist_name ?? t('common.deletedUser');
  return (
    <Card>
      <Row
        leading={<Avatar name={link.psychologist_name} />}
        title={name}
        subtitle={`CRP ${link.psychologist_crp}`}
      />
      {link.linked_on !== null && (
        <Text variant="small" tone="subtle">
          {t('care.linkedSince', { date: formatDate(link.linked_on, 'full') })}
        </Text>
      )}
      <ConfirmButton
        label={t('care.endLink')}
        title={t('care.endLinkTitle')}
        body={t('care.endLinkBody', { name })}
        onConfirm={() => callFunction('archiveLink', { linkId: link.id })}
      />
    </Card>
  );
}

function EmergencyContactCard(): ReactNode {
  const { t } = useTranslator();
  const { id, emergency_contact: contact } = useUser();
  const { control, status, submit } = useValidatedForm(
    profileSchema,
    { name: contact?.name ?? '', phone: formatPhone(contact?.phone ?? '') },
    async (values) => {
      await updateProfile(id, { emergency_contact: values });
      showToast(t('care.contactSaved'));
    },
  );

  return (
    <Card title={t('care.emergencyContact')}>
      <Text variant="small" tone="subtle">
        {t('care.emergencyContactHint')}
      </Text>
      <FormField
        control={control}
        name="name"
        label={t('care.contactName')}
        {...INPUT_PRESETS.name}
        autoComplete="off"
      />
      <FormField
        control={control}
        name="phone"
        label={t('care.contactPhone')}
        {...INPUT_PRESETS.phone}
        autoComplete="off"
      />
      <SubmitButton label={t('care.saveContact')} status={status} onPress={submit} />
      {contact && (
        <ConfirmButton
          label={t('care.removeContact')}
          title={t('care.removeContactTitle')}
          body={t('care.removeContactBody')}
          onConfirm={() => updateProfile(id, { emergency_contact: null })}
        />
      )}
    </Card>
  );
}

export function CareScreen(): ReactNode {
  const { t } = useTranslator();
  const link = useActiveLink();
  const hasContact = useUser().emergency_contact !== null;
  return (
    <Screen title={t('care.title')} hasBackButton>
      {link.data === null ? (
        <NoLinkPrompt />
      ) : (
        <LiveContent source={link} skeletonRowCount={1}>
          {(activeLink) => <PsychologistCard link={activeLink} />}
        </LiveContent>
      )}
      <EmergencyContactCard key={String(hasContact)} />
    </Screen>
  );
}
