import type { ComponentType } from 'react';
import { DeleteAccountScreen } from '../screens/shared/DeleteAccountScreen';
import { PrivacyScreen } from '../screens/shared/PrivacyScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { ThreadScreen } from '../screens/shared/ThreadScreen';
import { UnsentScreen } from '../screens/shared/UnsentScreen';
import type { SharedRoutes } from './routes';

/** The stack screens of both roles. */
export const SHARED_SCREENS: [keyof SharedRoutes, ComponentType][] = [
  ['Profile', ProfileScreen],
  ['Privacy', PrivacyScreen],
  ['DeleteAccount', DeleteAccountScreen],
  ['Unsent', UnsentScreen],
  ['Thread', ThreadScreen],
];
