import {
  DarkTheme,
  DefaultTheme,
  getStateFromPath,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../hooks/useAppearance';
import { useTimeout } from '../hooks/useTimeout';
import { startCrashReporting } from '../services/crashes/crashReporting';
import { setNextPath, useNextPathStore } from '../stores/nextPath';

const CRASH_REPORTING_DELAY_MS = 1000;

export interface CurrentRoute {
  name: string;
  params?: { linkId?: string };
}

interface NavigationRootProps<Routes extends ParamListBase> {
  paths: { initialRouteName: keyof Routes & string; screens: PathConfigMap<Routes> };
  /** Rendered to the left of the navigator on wide screens; it persists across routes. */
  renderSidePanes(route: CurrentRoute): ReactNode;
  children: ReactNode;
}

/** A path that this navigator lacks may be one that needs a sign-in, so the next navigator gets it. */
const resolveLaunchPath: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  if (!state) setNextPath(path);
  return state;
};

export function NavigationRoot<Routes extends ParamListBase>({
  paths,
  renderSidePanes,
  children,
}: NavigationRootProps<Routes>): ReactNode {
  const { scheme, colors, isWide } = useAppearance();
  const container = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<CurrentRoute>();
  const trackRoute = (): void => setRoute(container.getCurrentRoute() as CurrentRoute | undefined);
  const [initialPath] = useState(() => useNextPathStore.getState().nextPath);
  const [initialState] = useState(() =>
    initialPath === null
      ? undefined
      : (getStateFromPath(initialPath, paths) ?? getStateFromPath('/', paths)),
  );
  useEffect(() => {
    if (useNextPathStore.getState().nextPath === initialPath) setNextPath('/');
  }, [initialPath]);
  // Loading Sentry earlier would compete with the first screen; `reportCrash` loads it on demand.
  useTimeout(startCrashReporting, CRASH_REPORTING_DELAY_MS, null);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      linking={{
        prefixes: [createURL('/')],
        config: paths,
        getStateFromPath: initialPath === null ? resolveLaunchPath : getStateFromPath,
      }}
      // A fixed title keeps names out of the browser history.
      documentTitle={{ formatter: () => 'Entretempo' }}
      onReady={trackRoute}
      onStateChange={trackRoute}
    >
      <View className="flex-1 flex-row">
        {isWide && route && renderSidePanes(route)}
        <View role="main" className="flex-1">
          {children}
        </View>
      </View>
    </NavigationContainer>
  );
}
