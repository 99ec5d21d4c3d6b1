import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useUnreadMessages } from '../../hooks/useMessages';
import { useTranslator } from '../../hooks/useTranslator';
import { useActiveLink } from '../../hooks/useUser';
import { usePatientNavigation } from '../../navigation/routes';
import { Section } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function UnreadMessageCard(): ReactNode {
  const { t } = useTranslator();
  const navigation = usePatientNavigation();
  const link = useActiveLink().data;
  const [message] = useUnreadMessages();
  if (!message || !link) return null;

  return (
    <Section title={t('home.newMessage')}>
      <Touchable
        className="rounded-card border border-sun bg-watch-tint px-4 py-3.5"
        onPress={() => navigation.navigate('Tabs', { screen: 'Messages' })}
      >
        <Row
          leading={
            <View className="h-11 w-11 items-center justify-center rounded-control bg-sun">
              <Icon
                name={message.kind === 'encouragement' ? 'heart' : 'message-circle'}
                tone="stage"
              />
            </View>
          }
          title={link.psychologist_name ?? t('common.deletedUser')}
        >
          <Text variant="small" numberOfLines={3}>
            {message.body}
          </Text>
        </Row>
      </Touchable>
    </Section>
  );
}
