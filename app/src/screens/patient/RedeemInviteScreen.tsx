import { inviteRedemptionSchema } from '@entretempo/domain';
import { useEffect, type ReactNode } from 'react';
import { InviteCodeCard, SharingConsentCard } from '../../components/account/RedemptionCards';
import { SubmitButton } from '../../components/ui/ActionFeedback';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink } from '../../hooks/useUser';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { formatInviteCode } from '../../i18n/masks';
import type { PatientScreenProps } from '../../navigation/routes';
import { callFunction } from '../../services/backend/callFunction';
import { showToast } from '../../stores/toast';

export function RedeemInviteScreen({ route, navigation }: PatientScreenProps<'Invite'>): ReactNode {
  const { t } = useTranslator();
  const link = useActiveLink();
  const inviteCode = formatInviteCode(String(route.params?.code ?? ''));
  const { control, status, submit } = useValidatedForm(
    inviteRedemptionSchema,
    { inviteCode, acceptsSharing: false },
    async (values) => {
      await callFunction('redeemInvite', values);
      showToast(t('care.linked'));
      navigation.popTo('Tabs', { screen: 'Home' });
    },
  );

  // Patients reopen the app from the e-mail whose code they have already used.
  const hasNothingToRedeem = link.data?.invite_code === inviteCode;
  useEffect(() => {
    if (hasNothingToRedeem) navigation.popTo('Tabs', { screen: 'Home' });
  }, [hasNothingToRedeem, navigation]);

  if (link.data === undefined || hasNothingToRedeem)
    return (
      <LiveScreen title="Entretempo" source={link}>
        {() => null}
      </LiveScreen>
    );
  return (
    <Screen
      title={t('care.enterCode')}
      hasBackButton
      footer={<SubmitButton label={t('care.acceptInvite')} status={status} onPress={submit} />}
    >
      <InviteCodeCard control={control} />
      <SharingConsentCard control={control} />
    </Screen>
  );
}
