import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { shallowEqual } from 'react-redux';
import type { RootStackParams } from '../constants/routes';
import { useAppNavigation } from './useAppNavigation';

/** Returns a function that pushes a screen unless it is already on top, as after a double tap. */
export function usePushScreen() {
  const navigation = useAppNavigation();
  const container = useContext(NavigationContainerRefContext);

  return function pushScreen<Name extends keyof RootStackParams>(
    name: Name,
    params: RootStackParams[Name],
  ): void {
    const topRoute = container?.getRootState()?.routes.at(-1);
    if (topRoute?.name === name && shallowEqual(topRoute.params, params)) return;
    // The container drops actions until it has mounted, which is after a push that launched the app.
    navigation.dispatch(StackActions.push(name, params));
  };
}
