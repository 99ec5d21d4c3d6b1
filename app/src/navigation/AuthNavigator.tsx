import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { BrandPanel } from '../components/brand/BrandPanel';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { PatientSignUpScreen } from '../screens/auth/PatientSignUpScreen';
import { PsychologistSignUpScreen } from '../screens/auth/PsychologistSignUpScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { PrivacyScreen } from '../screens/shared/PrivacyScreen';
import { NavigationRoot } from './NavigationRoot';
import { SHARED_PATHS, type AuthRoutes } from './routes';

const Stack = createNativeStackNavigator<AuthRoutes>();

const PATHS = {
  initialRouteName: 'Welcome',
  screens: {
    Welcome: '',
    SignIn: 'sign-in',
    PatientSignUp: 'invite',
    PsychologistSignUp: 'sign-up',
    PasswordReset: 'reset-password',
    Privacy: SHARED_PATHS.Privacy,
  },
} as const;

export function AuthNavigator(): ReactNode {
  return (
    <NavigationRoot<AuthRoutes>
      paths={PATHS}
      renderSidePanes={() => <BrandPanel className="w-[42%]" />}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="PatientSignUp" component={PatientSignUpScreen} />
        <Stack.Screen name="PsychologistSignUp" component={PsychologistSignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationRoot>
  );
}
