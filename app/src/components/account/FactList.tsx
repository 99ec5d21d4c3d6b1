import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslator } from '../../hooks/useTranslator';
import type { MessageKey } from '../../i18n/messages';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

export type Fact = [icon: IconName, messageKey: MessageKey];

/** What a patient consents to when they accept an invite. */
export const SHARING_FACTS: Fact[] = [
  ['eye', 'sharing.visible'],
  ['eye-off', 'sharing.hidden'],
  ['clock', 'help.notMonitored'],
];

export function FactList({ facts }: { facts: Fact[] }): ReactNode {
  const { t } = useTranslator();
  return facts.map(([icon, messageKey]) => (
    <View key={messageKey} className="flex-row gap-3">
      <Icon name={icon} tone="primary" />
      <Text variant="small" className="flex-1">
        {t(messageKey)}
      </Text>
    </View>
  ));
}
