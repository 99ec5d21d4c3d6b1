import type { CallableInput } from '@entretempo/domain';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslator } from '../../hooks/useTranslator';
import { FormCheckbox, FormField } from '../forms/FormField';
import { INPUT_PRESETS } from '../forms/inputPresets';
import { Card } from '../ui/Card';
import { FactList, SHARING_FACTS } from './FactList';

// The parts of every form that redeems an invite.

type RedemptionValues = CallableInput<'redeemInvite'>;

export function InviteCodeCard<Values extends RedemptionValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <Card>
      <FormField
        control={control}
        name={'inviteCode' as FieldPath<Values>}
        label={t('field.inviteCode')}
        hint={t('field.inviteCodeHint')}
        {...INPUT_PRESETS.inviteCode}
      />
    </Card>
  );
}

export function SharingConsentCard<Values extends RedemptionValues>({
  control,
}: {
  control: Control<Values>;
}): ReactNode {
  const { t } = useTranslator();
  return (
    <Card title={t('sharing.title')}>
      <FactList facts={SHARING_FACTS} />
      <FormCheckbox
        control={control}
        name={'acceptsSharing' as FieldPath<Values>}
        label={t('sharing.accept')}
      />
    </Card>
  );
}
