import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useBottomBarHeight } from '../../hooks/useBottomBarHeight';

/** Shortens the list above it by the height that the keyboard covers. */
export function KeyboardSpacer() {
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomBarHeight = useBottomBarHeight();
  return (
    <View
      testID="keyboard-spacer"
      style={{ height: Math.max(keyboardHeight - bottomBarHeight, 0) }}
    />
  );
}
