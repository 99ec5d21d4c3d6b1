const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Jest accepts one resolver, and both libraries need theirs. */
module.exports = function resolveModule(request, options) {
  const { defaultResolver } = options;
  return resolveReanimated(request, {
    ...options,
    defaultResolver: (nextRequest, nextOptions) =>
      resolveReactNative(nextRequest, { ...nextOptions, defaultResolver }),
  });
};
