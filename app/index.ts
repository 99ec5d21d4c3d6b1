import { registerRootComponent } from 'expo';
import { createApp, createMissingSettingsApp } from './src/createApp';
import { createBackend } from './src/services/backend/createBackend';
import { deviceNotificationGateway } from './src/services/device/deviceNotificationGateway';
import { listMissingSettings, settings } from './src/services/settings';

const missingSettings = listMissingSettings();

registerRootComponent(
  missingSettings.length > 0
    ? createMissingSettingsApp(missingSettings)
    : createApp({
        backend: createBackend({
          apiKey: settings.FIREBASE_API_KEY,
          projectId: settings.FIREBASE_PROJECT_ID,
          appId: settings.FIREBASE_APP_ID,
        }),
        pushGateway: deviceNotificationGateway,
      }),
);
