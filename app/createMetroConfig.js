const path = require('node:path');
const { getConfig } = require('expo/config');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Metro defaults to one worker on two cores, which leaves a core idle.
  config.maxWorkers = Math.max(config.maxWorkers, 2);
  // expo-sqlite runs as WebAssembly on the web.
  config.resolver.assetExts.push('wasm');
  // Evaluates each module at its first use instead of at start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  // The web build inlines the app config, and Metro would otherwise reuse it after a change.
  config.cacheVersion = JSON.stringify([
    path.basename(projectRoot),
    getConfig(projectRoot).exp.extra,
  ]);
  return withNativeWind(config, {
    input: path.join(__dirname, 'src/theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
