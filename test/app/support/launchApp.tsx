import { render } from '@testing-library/react-native';
import { Dimensions, Linking } from 'react-native';
import { createApp } from '../../../app/src/createApp';
import { deviceNotificationGateway } from '../../../app/src/services/device/deviceNotificationGateway';
import { setNextPath } from '../../../app/src/stores/nextPath';
import { usePreferences } from '../../../app/src/stores/preferences';
import { signOutAndErase } from '../../../app/src/stores/session';
import { useToastStore } from '../../../app/src/stores/toast';
import { auth, setCurrentUser } from '../standIns/auth';
import { resetFileSystem } from '../standIns/fileSystem';
import { listDocuments, resetFirestore, writeRecords } from '../standIns/firestore';
import { setConnected } from '../standIns/netInfo';
import { resetNotifications } from '../standIns/notifications';
import { setAppState } from '../standIns/systemEvents';
import { advanceTime } from './interactions';
import { buildPractice, NOW } from './practice';
// Compiles the lazy chunk outside any test's timeout. It subscribes to `systemEvents` on load.
import '../../../app/src/SignedInApp';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
export const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

// The app's stores are module state, so the tests of a file share one app and reset it.
const App = createApp({ backend: { main: { auth } }, pushGateway: deviceNotificationGateway });

beforeEach(async () => {
  for (const user of listDocuments('users')) await signOutAndErase(user.id);
  usePreferences.setState(usePreferences.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  jest.setSystemTime(NOW);
  await setAppState('active');
  setConnected(true);
  resetFileSystem();
  resetNotifications();
  resetFirestore();
  writeRecords(buildPractice());
});

/** Opens the app at the deep link `path`, signed in as `user`, or signed out for null. */
export async function launchApp(user, path = '', window = PHONE_WINDOW) {
  Dimensions.set({ window, screen: window });
  Linking.getInitialURL.mockResolvedValue(`entretempo://${path}`);
  setCurrentUser(user);
  await advanceTime(0);
  setNextPath(null);
  await render(<App />);
  await advanceTime(0);
}
