import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** On the web an inactive tab stays in the document, where the keyboard could reach it. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  return <View className={useIsFocused() ? 'flex-1' : 'flex-1 web:invisible'}>{children}</View>;
}

export function renderTabScene({ children }: { children: ReactNode }): ReactElement {
  return <TabScene>{children}</TabScene>;
}
