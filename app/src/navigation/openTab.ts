import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { TabName } from './destinations';

/** Pops and switches in separate steps. Combined, they would replace the browser's first history entry. */
export function openTab(
  navigation: { dispatch(action: NavigationAction): void },
  name: TabName,
): void {
  navigation.dispatch(CommonActions.navigate('Tabs', undefined, { pop: true }));
  setTimeout(() =>
    navigation.dispatch(CommonActions.navigate('Tabs', { screen: name }, { pop: true })),
  );
}
