import './theme/global.css';
import { loadAsync } from 'expo-font';
import type { ComponentType, ReactNode } from 'react';
import { create } from 'zustand';
import { AppFrame } from './components/app/AppFrame';
import { CrashBoundary } from './components/app/CrashBoundary';
import { FullScreenMessage } from './components/app/FullScreenMessage';
import { Splash } from './components/app/Splash';
import { useTranslator } from './hooks/useTranslator';
import { AuthNavigator } from './navigation/AuthNavigator';
import { registerServices, type AppServices } from './services/appServices';
import { restoreIdentity, useIdentityStore } from './stores/identity';
import { usePreferences } from './stores/preferences';
import { FONTS } from './theme/fonts';

interface StartupState {
  isReady: boolean;
  SignedInApp?: ComponentType<{ userId: string }>;
  error?: unknown;
}

// A store rather than Suspense, which holds each fallback on screen for at least 300 ms.
const useStartupStore = create<StartupState>(() => ({ isReady: false }));

/** One lazy chunk holds everything after sign-in: Expo moves code that two chunks share into the first load. */
async function switchUser(userId: string | null): Promise<void> {
  const { SignedInApp, switchSession } = await import('./SignedInApp');
  useStartupStore.setState({ SignedInApp });
  await switchSession(userId);
}

function Root(): ReactNode {
  const { isReady, SignedInApp, error } = useStartupStore();
  const { userId } = useIdentityStore();
  if (error) throw error;
  if (!isReady) return <Splash />;
  if (userId === null) return <AuthNavigator />;
  return SignedInApp ? <SignedInApp key={userId} userId={userId} /> : <Splash />;
}

export function createApp(services: AppServices): ComponentType {
  registerServices(services);
  useIdentityStore.subscribe(({ userId }, previous) => {
    if (userId !== previous.userId)
      switchUser(userId).catch((error: unknown) => useStartupStore.setState({ error }));
  });
  void Promise.allSettled([
    restoreIdentity(),
    usePreferences.persist.rehydrate(),
    loadAsync(FONTS),
  ]).then(() => useStartupStore.setState({ isReady: true }));

  return function App(): ReactNode {
    return (
      <AppFrame>
        <CrashBoundary>
          <Root />
        </CrashBoundary>
      </AppFrame>
    );
  };
}

function MissingSettings({ names }: { names: string }): ReactNode {
  const { t } = useTranslator();
  return (
    <FullScreenMessage
      title={t('app.missingSettingsTitle')}
      body={t('app.missingSettingsBody', { names })}
    />
  );
}

/** The whole app of a build that lacks required settings. It connects to nothing. */
export function createMissingSettingsApp(settingNames: string[]): ComponentType {
  return function MissingSettingsApp(): ReactNode {
    return (
      <AppFrame>
        <MissingSettings names={settingNames.join(', ')} />
      </AppFrame>
    );
  };
}
