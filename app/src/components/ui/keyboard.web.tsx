// Browsers keep the focused field visible themselves.
export {
  Fragment as KeyboardFooter,
  Fragment as KeyboardInsetView,
  Fragment as KeyboardProvider,
} from 'react';
export { ScrollView as FormScrollView } from 'react-native';
