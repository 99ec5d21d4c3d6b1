import { createApp } from '@entretempo/app/src/createApp';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createEmulatorBackend } from './emulatorBackend';
import { localPushGateway } from './localPushGateway';

const serverAddress = Platform.OS === 'web' ? window.location.host : Constants.expoConfig?.hostUri;
const { hostname, port } = new URL(`http://${serverAddress}`);

registerRootComponent(
  createApp({
    backend: createEmulatorBackend(hostname, Number(port)),
    pushGateway: localPushGateway,
  }),
);
