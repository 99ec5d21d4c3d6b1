import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import { showToast } from '../../stores/toast';
import { Button, type ButtonVariant } from './Button';

interface CallButtonProps {
  label: string;
  /** A three-digit service number, or area code and number. */
  phone: string;
  variant?: ButtonVariant;
}

export function CallButton({ label, phone, variant = 'soft' }: CallButtonProps): ReactNode {
  const { t } = useTranslator();
  const url = phone.length > 3 ? `tel:+55${phone}` : `tel:${phone}`;
  return (
    <Button
      label={label}
      icon="phone"
      variant={variant}
      size="small"
      layoutStyle={{ flexGrow: 1 }}
      onPress={() => Linking.openURL(url).catch(() => showToast(t('common.cannotCall', { phone })))}
    />
  );
}
