import type { IconName } from '../components/ui/Icon';
import type { PatientTabRoutes, PsychologistTabRoutes } from './routes';

export type TabName = keyof PatientTabRoutes | keyof PsychologistTabRoutes;

/** An entry of the tab bar and of the sidebar. */
export interface Destination {
  name: TabName;
  icon: IconName;
  /** Stack routes during which the sidebar highlights this entry. */
  childRoutes?: string[];
  showsUnreadCount?: boolean;
}

export const SETTINGS_DESTINATION: Destination = {
  name: 'Settings',
  icon: 'settings',
  childRoutes: ['Profile', 'Privacy', 'DeleteAccount', 'Care', 'Invite'],
};

export const PATIENT_DESTINATIONS: Destination[] = [
  { name: 'Home', icon: 'home', childRoutes: ['CheckIn', 'Help'] },
  { name: 'Activities', icon: 'clipboard', childRoutes: ['Activity'] },
  { name: 'Games', icon: 'grid', childRoutes: ['Game'] },
  { name: 'Progress', icon: 'trending-up' },
  { name: 'Messages', icon: 'message-circle', childRoutes: ['Thread'], showsUnreadCount: true },
];

export const PSYCHOLOGIST_DESTINATIONS: Destination[] = [
  { name: 'Patients', icon: 'users', childRoutes: ['Patient', 'InvitePatient', 'Report'] },
  { name: 'Library', icon: 'book-open', childRoutes: ['Template', 'Assign'] },
  { name: 'Inbox', icon: 'message-circle', childRoutes: ['Thread'], showsUnreadCount: true },
  SETTINGS_DESTINATION,
];

export interface DestinationListProps {
  destinations: Destination[];
  currentRouteName: string | undefined;
  unreadCount: number;
  onSelect(name: TabName): void;
}
