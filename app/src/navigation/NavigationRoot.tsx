import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppearance } from '../hooks/useAppearance';

export interface CurrentRoute {
  name: string;
  params?: { linkId?: string };
}

interface NavigationRootProps<Routes extends ParamListBase> {
  paths: LinkingOptions<Routes>['config'];
  /** Rendered to the left of the navigator on wide screens; it persists across routes. */
  renderSidePanes(route: CurrentRoute): ReactNode;
  children: ReactNode;
}

/** The launch URL belongs to the first navigator. After sign-in or sign-out it is stale. */
let isLaunchUrlConsumed = false;

export function NavigationRoot<Routes extends ParamListBase>({
  paths,
  renderSidePanes,
  children,
}: NavigationRootProps<Routes>): ReactNode {
  const { scheme, colors, isWide } = useAppearance();
  const container = useNavigationContainerRef<Routes>();
  const [route, setRoute] = useState<CurrentRoute>();
  const trackRoute = (): void => setRoute(container.getCurrentRoute() as CurrentRoute | undefined);
  const [initialState] = useState(() =>
    isLaunchUrlConsumed ? { routes: [{ name: String(paths?.initialRouteName) }] } : undefined,
  );
  useEffect(() => {
    isLaunchUrlConsumed = true;
  }, []);
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={container}
      initialState={initialState}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      linking={{ prefixes: [createURL('/')], config: paths }}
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
