import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { formatPhone } from '../../i18n/masks';
import { usePsychologistNavigation } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { CallButton } from '../ui/CallButton';

/** `onNavigate` lets the enclosing dialog close before the thread opens. */
export function ContactButtons({
  linkId,
  onNavigate,
}: {
  linkId: string;
  onNavigate(): void;
}): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  const { patient_phone: phone, patient_emergency_contact: contact } =
    useLiveDocument('careLinks', linkId).data ?? {};

  function openThread(): void {
    onNavigate();
    navigation.navigate('Thread', { linkId });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('thread.message')}
        icon="message-circle"
        variant="soft"
        size="small"
        layoutStyle={{ flexGrow: 1 }}
        onPress={openThread}
      />
      {phone ? <CallButton label={formatPhone(phone)} phone={phone} /> : null}
      {contact && (
        <CallButton
          label={`${t('care.emergencyContact')}\n${contact.name} · ${formatPhone(contact.phone)}`}
          phone={contact.phone}
        />
      )}
    </View>
  );
}
