import AsyncStorage from '@react-native-async-storage/async-storage';
// @ts-expect-error Only the React Native build exports it, and the typings describe the web build.
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

export const authPersistence: Persistence = getReactNativePersistence(AsyncStorage);
