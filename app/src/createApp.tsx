import './theme/global.css';
import { loadAsync } from 'expo-font';
import { lazy, Suspense, use, useEffect, type ComponentType, type ReactNode } from 'react';
import { AppFrame } from './components/app/AppFrame';
import { CrashBoundary } from './components/app/CrashBoundary';
import { FullScreenMessage } from './components/app/FullScreenMessage';
import { Splash } from './components/app/Splash';
import { useTranslator } from './hooks/useTranslator';
import { AuthNavigator } from './navigation/AuthNavigator';
import { registerServices, type AppServices } from './services/appServices';
import { reportCrash, startCrashReporting } from './services/crashes/crashReporting';
import { restoreIdentity, useIdentityStore } from './stores/identity';
import { usePreferences } from './stores/preferences';
import { FONTS } from './theme/fonts';

// One lazy chunk holds everything after sign-in: Expo moves code that two chunks share into the first load.
const SignedInApp = lazy(() =>
  import('./SignedInApp').then((chunk) => ({ default: chunk.SignedInApp })),
);

function subscribeToIdentity(): void {
  useIdentityStore.subscribe(({ identity }, previous) => {
    if (identity?.userId === previous.identity?.userId) return;
    import('./SignedInApp')
      .then((chunk) => chunk.switchSession(identity?.userId ?? null))
      .catch(reportCrash);
  });
}

function Root({ startup }: { startup: Promise<unknown> }): ReactNode {
  use(startup);
  const identity = useIdentityStore((state) => state.identity);
  useEffect(startCrashReporting, []);
  return identity ? (
    <SignedInApp key={identity.userId} userId={identity.userId} />
  ) : (
    <AuthNavigator />
  );
}

export function createApp(services: AppServices): ComponentType {
  registerServices(services);
  subscribeToIdentity();
  const startup = Promise.allSettled([
    loadAsync(FONTS),
    usePreferences.persist.rehydrate(),
    restoreIdentity(),
  ]);

  return function App(): ReactNode {
    return (
      <AppFrame>
        <CrashBoundary>
          <Suspense fallback={<Splash />}>
            <Root startup={startup} />
          </Suspense>
        </CrashBoundary>
      </AppFrame>
    );
  };
}

/** The whole app of a build that lacks required settings. It connects to nothing. */
export function createMissingSettingsApp(settingNames: string[]): ComponentType {
  return function MissingSettingsApp(): ReactNode {
    const { t } = useTranslator();
    return (
      <AppFrame>
        <FullScreenMessage
          title={t('app.missingSettingsTitle')}
          body={t('app.missingSettingsBody', { names: settingNames.join(', ') })}
        />
      </AppFrame>
    );
  };
}
