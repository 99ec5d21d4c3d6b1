import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Room above the keyboard for the sticky footer and the focused field's error. */
const FOCUSED_FIELD_CLEARANCE = 130;

export function FormScrollView(props: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function KeyboardFooter({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }}>
      {children}
    </KeyboardStickyView>
  );
}

/** Fills its parent and shrinks by the part that the keyboard covers. */
export function KeyboardInsetView({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
