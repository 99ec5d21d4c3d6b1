import { Fragment, useEffect, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullScreenMessage } from './components/app/FullScreenMessage';
import { Splash } from './components/app/Splash';
import { Button } from './components/ui/Button';
import { useLiveDocument } from './hooks/useLiveData';
import { useSessionEffects } from './hooks/useSessionEffects';
import { useTranslator } from './hooks/useTranslator';
import { UserContext } from './hooks/useUser';
import { PatientNavigator } from './navigation/PatientNavigator';
import { PsychologistNavigator } from './navigation/PsychologistNavigator';
import { signOutUser } from './services/auth/signIn';
import { observeDevice } from './stores/device';
import { reconnectSources } from './stores/liveData';
import { useSessionStore } from './stores/session';
import { showToast } from './stores/toast';

export { switchSession } from './stores/session';

observeDevice();

// Gestures need no root view on the web, and evaluating the library there delays start-up.
const GestureRoot = Platform.OS === 'web' ? Fragment : GestureHandlerRootView;

function SessionEffects(): null {
  useSessionEffects();
  return null;
}

function UserApp({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslator();
  const profile = useLiveDocument('users', userId);
  const isDeletingAccount = useSessionStore((session) => session.isDeletingAccount);

  // The last readable profile keeps the deletion screen mounted after the tombstone is written.
  const [user, setUser] = useState(profile.data);
  if (profile.data && profile.data !== user) setUser(profile.data);

  const isRevoked = profile.errorCode === 'not_allowed' && !isDeletingAccount;
  useEffect(() => {
    if (!isRevoked) return;
    showToast(t('error.session_expired'));
    void signOutUser();
  }, [isRevoked, t]);

  if (isRevoked || (!user && !profile.errorCode)) return <Splash />;
  if (!user) {
    return (
      <FullScreenMessage title={t('error.unreachable')} body={t('state.unreachableBody')}>
        <Button label={t('common.retry')} onPress={reconnectSources} />
        <Button label={t('settings.signOut')} variant="ghost" onPress={() => void signOutUser()} />
      </FullScreenMessage>
    );
  }
  return (
    <UserContext value={user}>
      <SessionEffects />
      <GestureRoot>
        {user.role === 'patient' ? <PatientNavigator /> : <PsychologistNavigator />}
      </GestureRoot>
    </UserContext>
  );
}

export function SignedInApp({ userId }: { userId: string }): ReactNode {
  const isSessionOpen = useSessionStore((session) => session.userId === userId);
  return isSessionOpen ? <UserApp userId={userId} /> : <Splash />;
}
