import { format } from 'node:util';
import { reportCrash } from '../../../app/src/services/crashes/crashReporting';

const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);

// NativeWind and moti read these deprecated exports when they load. The app renders neither.
const LIBRARY_WARNING = /^(ImageBackground is|SafeAreaView has been) deprecated/;
const printWarning = console.warn;
console.warn = (message, ...parameters) => {
  if (!LIBRARY_WARNING.test(message)) printWarning(message, ...parameters);
};

// Throwing from `console.error` would not fail the test: the app's error boundary would catch it.
afterEach(() => {
  expect(consoleError.mock.calls.map((parameters) => format(...parameters))).toEqual([]);
  expect(reportCrash.mock.calls.map(([error]) => format(error))).toEqual([]);
});
