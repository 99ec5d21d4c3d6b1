import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dashboard } from '../components/dashboard/Dashboard';
import { Inbox } from '../components/messages/Inbox';
import { useActiveSummaries } from '../hooks/useSummaries';
import { AssignScreen } from '../screens/psychologist/AssignScreen';
import { InvitePatientScreen } from '../screens/psychologist/InvitePatientScreen';
import { LibraryScreen } from '../screens/psychologist/LibraryScreen';
import { InboxScreen, PatientsScreen } from '../screens/psychologist/listScreens';
import { PatientScreen } from '../screens/psychologist/PatientScreen';
import { ReportScreen } from '../screens/psychologist/ReportScreen';
import { TemplateScreen } from '../screens/psychologist/TemplateScreen';
import { SettingsScreen } from '../screens/shared/SettingsScreen';
import { PSYCHOLOGIST_DESTINATIONS } from './destinations';
import { NavigationRoot, type CurrentRoute } from './NavigationRoot';
import { openTab } from './openTab';
import {
  SHARED_PATHS,
  usePsychologistNavigation,
  type PsychologistRoutes,
  type PsychologistTabRoutes,
} from './routes';
import { SHARED_SCREENS } from './sharedScreens';
import { Sidebar } from './Sidebar';
import { createTabNavigatorProps } from './tabNavigatorProps';

const Stack = createNativeStackNavigator<PsychologistRoutes>();
const Tab = createBottomTabNavigator<PsychologistTabRoutes>();

const PATHS = {
  initialRouteName: 'Tabs',
  screens: {
    ...SHARED_PATHS,
    Tabs: {
      screens: { Patients: '', Library: 'library', Inbox: 'messages', Settings: 'settings' },
    },
    InvitePatient: 'invite-patient',
    Patient: 'patients/:linkId',
    Report: 'patients/:linkId/report',
    Template: 'library/edit',
    Assign: 'assign',
  },
} as const;

/** The list that stays beside each route on wide screens. */
const LIST_PANES: Partial<Record<string, typeof Dashboard>> = {
  Patients: Dashboard,
  Patient: Dashboard,
  InvitePatient: Dashboard,
  Inbox,
  Thread: Inbox,
};

function useUnreadCount(): number {
  return (useActiveSummaries().data ?? []).reduce(
    (count, summary) => count + summary.unread_count,
    0,
  );
}

function PsychologistTabs(): ReactNode {
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator {...createTabNavigatorProps(PSYCHOLOGIST_DESTINATIONS, unreadCount)}>
      <Tab.Screen name="Patients" component={PatientsScreen} />
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

function SidePanes({ route }: { route: CurrentRoute }): ReactNode {
  const navigation = usePsychologistNavigation();
  const ListPane = LIST_PANES[route.name];
  return (
    <>
      <Sidebar
        destinations={PSYCHOLOGIST_DESTINATIONS}
        currentRouteName={route.name}
        unreadCount={useUnreadCount()}
        onSelect={(name) => openTab(navigation, name)}
      />
      {ListPane && (
        <View className="w-[30%] min-w-[372px] max-w-[420px] border-r border-border">
          <ListPane selectedLinkId={route.params?.linkId} />
        </View>
      )}
    </>
  );
}

export function PsychologistNavigator(): ReactNode {
  return (
    <NavigationRoot<PsychologistRoutes>
      paths={PATHS}
      renderSidePanes={(route) => <SidePanes route={route} />}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={PsychologistTabs} />
        <Stack.Screen name="InvitePatient" component={InvitePatientScreen} />
        <Stack.Screen name="Patient" component={PatientScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Template" component={TemplateScreen} />
        <Stack.Screen name="Assign" component={AssignScreen} />
        {SHARED_SCREENS.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationRoot>
  );
}
