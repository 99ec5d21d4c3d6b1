import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Destination } from './destinations';
import { TabBar } from './TabBar';

/** On the web an inactive tab stays in the document, where the keyboard could reach it. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

/** The props that the tab navigators of both roles share. */
export function createTabNavigatorProps(
  destinations: Destination[],
  unreadCount: number,
): {
  backBehavior: 'history';
  screenOptions: { headerShown: false };
  screenLayout(props: { children: ReactNode }): ReactElement;
  tabBar(props: BottomTabBarProps): ReactNode;
} {
  return {
    backBehavior: 'history',
    screenOptions: { headerShown: false },
    screenLayout: ({ children }) => <TabScene>{children}</TabScene>,
    tabBar: ({ state, navigation }) => (
      <TabBar
        destinations={destinations}
        currentRouteName={state.routeNames[state.index]}
        unreadCount={unreadCount}
        onSelect={(name) => navigation.navigate(name)}
      />
    ),
  };
}
