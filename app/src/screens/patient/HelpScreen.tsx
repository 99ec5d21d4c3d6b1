import type { ReactNode } from 'react';
import { FactList } from '../../components/account/FactList';
import { CrisisNotice } from '../../components/checkins/CrisisNotice';
import { CallButton } from '../../components/ui/CallButton';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { formatPhone } from '../../i18n/masks';

export function HelpScreen(): ReactNode {
  const { t } = useTranslator();
  const contact = useUser().emergency_contact;
  return (
    <Screen title={t('help.title')} hasBackButton>
      <CrisisNotice />
      {contact && (
        <Card title={t('care.emergencyContact')}>
          <CallButton
            label={`${contact.name} · ${formatPhone(contact.phone)}`}
            phone={contact.phone}
          />
        </Card>
      )}
      <Card title={t('help.options')}>
        <FactList
          facts={[
            ['heart', 'help.cvv'],
            ['truck', 'help.samu'],
            ['map-pin', 'help.inPerson'],
            ['users', 'help.someone'],
            ['globe', 'help.abroad'],
          ]}
        />
      </Card>
    </Screen>
  );
}
