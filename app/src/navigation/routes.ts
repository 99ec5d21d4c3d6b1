import type { Game } from '@entretempo/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

// Parameters appear in URLs, so they hold only ids and codes.

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  PatientSignUp: { code?: string } | undefined;
  PsychologistSignUp: undefined;
  PasswordReset: undefined;
  Privacy: undefined;
};

export type SharedRoutes = {
  Profile: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
  Unsent: undefined;
  Thread: { linkId: string };
};

export type PatientTabRoutes = Record<
  'Home' | 'Activities' | 'Games' | 'Progress' | 'Messages',
  undefined
>;

export type PatientRoutes = SharedRoutes & {
  Tabs: NavigatorScreenParams<PatientTabRoutes>;
  CheckIn: undefined;
  Help: undefined;
  Activity: { assignmentId: string };
  Game: { game: Game };
  Settings: undefined;
  Care: undefined;
  Invite: { code?: string } | undefined;
};

export type PsychologistTabRoutes = Record<
  'Patients' | 'Library' | 'Inbox' | 'Settings',
  undefined
>;

export type PsychologistRoutes = SharedRoutes & {
  Tabs: NavigatorScreenParams<PsychologistTabRoutes>;
  InvitePatient: undefined;
  Patient: { linkId: string };
  Report: { linkId: string };
  Template: { templateId?: string; starterId?: string } | undefined;
  Assign: { templateId?: string; linkId?: string } | undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;
export type PatientScreenProps<Name extends keyof PatientRoutes> = NativeStackScreenProps<
  PatientRoutes,
  Name
>;
export type PsychologistScreenProps<Name extends keyof PsychologistRoutes> = NativeStackScreenProps<
  PsychologistRoutes,
  Name
>;

export const useSharedNavigation = useNavigation<NativeStackNavigationProp<SharedRoutes>>;
export const usePatientNavigation = useNavigation<NativeStackNavigationProp<PatientRoutes>>;
export const usePsychologistNavigation = useNavigation<
  NativeStackNavigationProp<PsychologistRoutes>
>;

export const SHARED_PATHS: Record<keyof SharedRoutes, string> = {
  Profile: 'settings/profile',
  Privacy: 'privacy',
  DeleteAccount: 'settings/delete-account',
  Unsent: 'unsent',
  Thread: 'messages/:linkId',
};
