import type { SignUpValues } from '@entretempo/domain';
import type { ReactNode } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslator } from '../../hooks/useTranslator';
import { FormCheckbox, FormField, PasswordField } from '../forms/FormField';
import { INPUT_PRESETS } from '../forms/inputPresets';
import { Card } from '../ui/Card';
import { Disclaimer } from './Disclaimer';

// The parts that both sign-up forms share.

interface SignUpCardProps<Values extends SignUpValues> {
  control: Control<Values>;
  /** The role's own fields. */
  children?: ReactNode;
}

export function PersonalDetailsCard<Values extends SignUpValues>({
  control,
  children,
}: SignUpCardProps<Values>): ReactNode {
  const { t } = useTranslator();
  type Path = FieldPath<Values>;
  return (
    <Card title={t('signUp.details')}>
      <FormField
        control={control}
        name={'name' as Path}
        label={t('field.name')}
        {...INPUT_PRESETS.name}
      />
      <FormField
        control={control}
        name={'email' as Path}
        label={t('field.email')}
        {...INPUT_PRESETS.email}
      />
      <PasswordField
        control={control}
        name={'password' as Path}
        label={t('field.password')}
        isNew
      />
      {children}
      <FormField
        control={control}
        name={'phone' as Path}
        label={t('field.phone')}
        {...INPUT_PRESETS.phone}
      />
    </Card>
  );
}

export function DisclaimerCard<Values extends SignUpValues>({
  control,
}: SignUpCardProps<Values>): ReactNode {
  const { t } = useTranslator();
  return (
    <Card title={t('signUp.beforeYouStart')}>
      <Disclaimer />
      <FormCheckbox
        control={control}
        name={'acceptsDisclaimer' as FieldPath<Values>}
        label={t('signUp.acceptDisclaimer')}
      />
    </Card>
  );
}
