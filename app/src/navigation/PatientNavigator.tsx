import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useUnreadMessages } from '../hooks/useMessages';
import { ActivitiesScreen } from '../screens/patient/ActivitiesScreen';
import { ActivityScreen } from '../screens/patient/ActivityScreen';
import { CareScreen } from '../screens/patient/CareScreen';
import { CheckInScreen } from '../screens/patient/CheckInScreen';
import { GameScreen } from '../screens/patient/GameScreen';
import { GamesScreen } from '../screens/patient/GamesScreen';
import { HelpScreen } from '../screens/patient/HelpScreen';
import { HomeScreen } from '../screens/patient/HomeScreen';
import { MessagesScreen } from '../screens/patient/MessagesScreen';
import { ProgressScreen } from '../screens/patient/ProgressScreen';
import { RedeemInviteScreen } from '../screens/patient/RedeemInviteScreen';
import { SettingsScreen } from '../screens/shared/SettingsScreen';
import { PATIENT_DESTINATIONS, SETTINGS_DESTINATION, type TabName } from './destinations';
import { NavigationRoot } from './NavigationRoot';
import { openTab } from './openTab';
import {
  SHARED_PATHS,
  usePatientNavigation,
  type PatientRoutes,
  type PatientTabRoutes,
} from './routes';
import { SHARED_SCREENS } from './sharedScreens';
import { Sidebar } from './Sidebar';
import { createTabNavigatorProps } from './tabNavigatorProps';

const Stack = createNativeStackNavigator<PatientRoutes>();
const Tab = createBottomTabNavigator<PatientTabRoutes>();

const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    ...SHARED_PATHS,
    Tabs: {
      screens: {
        Home: '',
        Activities: 'activities',
        Games: 'games',
        Progress: 'progress',
        Messages: 'messages',
      },
    },
    CheckIn: 'check-in',
    Help: 'help',
    Activity: 'activities/:assignmentId',
    Game: 'games/:game(memory|stroop|sequence)',
    Settings: 'settings',
    Care: 'settings/psychologist',
    Invite: 'invite',
  },
} as const;

function PatientTabs(): ReactNode {
  const unreadCount = useUnreadMessages().length;
  return (
    <Tab.Navigator {...createTabNavigatorProps(PATIENT_DESTINATIONS, unreadCount)}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Activities" component={ActivitiesScreen} />
      <Tab.Screen name="Games" component={GamesScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
    </Tab.Navigator>
  );
}

function PatientSidebar({ currentRouteName }: { currentRouteName: string }): ReactNode {
  const navigation = usePatientNavigation();

  function openDestination(name: TabName): void {
    if (name === 'Settings') navigation.navigate('Settings', undefined, { pop: true });
    else openTab(navigation, name);
  }

  return (
    <Sidebar
      destinations={[...PATIENT_DESTINATIONS, SETTINGS_DESTINATION]}
      currentRouteName={currentRouteName}
      unreadCount={useUnreadMessages().length}
      onSelect={openDestination}
    />
  );
}

export function PatientNavigator(): ReactNode {
  return (
    <NavigationRoot<PatientRoutes>
      paths={PATHS}
      renderSidePanes={(route) => <PatientSidebar currentRouteName={route.name} />}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={PatientTabs} />
        <Stack.Screen name="CheckIn" component={CheckInScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="Activity" component={ActivityScreen} />
        <Stack.Screen name="Game" component={GameScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Care" component={CareScreen} />
        <Stack.Screen name="Invite" component={RedeemInviteScreen} />
        {SHARED_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
