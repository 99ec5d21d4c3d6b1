import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ThreadView } from '../../components/messages/ThreadView';
import { Button } from '../../components/ui/Button';
import { LiveScreen } from '../../components/ui/LiveScreen';
import { useLiveDocument } from '../../hooks/useLiveData';
import { useTranslator } from '../../hooks/useTranslator';
import { useUser } from '../../hooks/useUser';
import { usePsychologistNavigation, type SharedRoutes } from '../../navigation/routes';

function OpenPatientButton({ linkId }: { linkId: string }): ReactNode {
  const { t } = useTranslator();
  const navigation = usePsychologistNavigation();
  return (
    <Button
      label={t('thread.openPatient')}
      icon="user"
      variant="header"
      size="icon"
      onPress={() => navigation.navigate('Patient', { linkId }, { pop: true })}
    />
  );
}

export function ThreadScreen(): ReactNode {
  const { t } = useTranslator();
  const { linkId } = useRoute<RouteProp<SharedRoutes, 'Thread'>>().params;
  const actions = useUser().role === 'psychologist' && <OpenPatientButton linkId={linkId} />;
  return (
    <LiveScreen title={t('tab.Messages')} source={useLiveDocument('careLinks', linkId)}>
      {(link) => <ThreadView key={link.id} link={link} actions={actions} />}
    </LiveScreen>
  );
}
