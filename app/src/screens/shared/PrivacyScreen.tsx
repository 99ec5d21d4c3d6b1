import type { ReactNode } from 'react';
import { Disclaimer } from '../../components/account/Disclaimer';
import { FactList, SHARING_FACTS, type Fact } from '../../components/account/FactList';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import type { MessageKey } from '../../i18n/messages';

const SECTIONS: [titleKey: MessageKey, facts: Fact[]][] = [
  ['privacy.patients', [...SHARING_FACTS, ['shuffle', 'privacy.changingPsychologist']]],
  [
    'privacy.psychologists',
    [
      ['lock', 'privacy.notes'],
      ['user', 'privacy.psychologistDetails'],
    ],
  ],
  [
    'privacy.everyone',
    [
      ['server', 'privacy.storage'],
      ['smartphone', 'privacy.device'],
      ['bell-off', 'privacy.noClinicalText'],
      ['download', 'privacy.rights'],
    ],
  ],
];

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslator();
  return (
    <Screen title={t('privacy.title')} subtitle={t('privacy.subtitle')} hasBackButton>
      {SECTIONS.map(([titleKey, facts]) => (
        <Card key={titleKey} title={t(titleKey)}>
          <FactList facts={facts} />
        </Card>
      ))}
      <Disclaimer />
    </Screen>
  );
}
