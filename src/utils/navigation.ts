import { StackActions } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParams } from '../constants/routes';

type Navigation = Pick<
  NativeStackNavigationProp<RootStackParams>,
  'dispatch' | 'goBack' | 'isFocused'
>;

/** Does nothing once the screen has closed, as after a second tap or during a slow save. */
export function closeScreen(navigation: Navigation): void {
  if (navigation.isFocused()) navigation.goBack();
}

/** Does nothing once the screen has closed, when `replace` would remove another screen. */
export function replaceScreen<Name extends keyof RootStackParams>(
  navigation: Navigation,
  name: Name,
  params: RootStackParams[Name],
): void {
  if (navigation.isFocused()) navigation.dispatch(StackActions.replace(name, params));
}
