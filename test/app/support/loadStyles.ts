// Replaces `global.css`, so that each `className` resolves to the style that a phone receives.
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { StyleSheet } from 'react-native-css-interop';
import { cssToReactNativeRuntime } from 'react-native-css-interop/css-to-rn';
// NativeWind skips this registration of the core components when NODE_ENV is "test".
import 'react-native-css-interop/dist/runtime/components';

const css = readFileSync(path.join(__dirname, `../../../.cache/jest-styles/${Platform.OS}.css`));

StyleSheet.registerCompiled(cssToReactNativeRuntime(css, { inlineRem: 16 }));
