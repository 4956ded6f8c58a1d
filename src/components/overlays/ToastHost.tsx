import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { IconName } from '../../constants/icons';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { Icon } from '../graphics/Icon';
import { Row } from '../layout/Flex';
import { AppText } from '../text/AppText';

/** Clears a footer, or a tab bar with a floating button above it. */
const FOOTER_CLEARANCE = 144;

function ToastMessage({ icon, message }: { icon: IconName; message?: string }) {
  const colors = useColors();
  return (
    <Row role="alert" gap={10} style={[styles.toast, { backgroundColor: colors.text }]}>
      <Icon name={icon} color="background" size={20} />
      <AppText variant="label" color="background">
        {message}
      </AppText>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ isVisible, text1 }) =>
    isVisible && <ToastMessage icon="check-circle" message={text1} />,
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastMessage icon="alert-circle" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works on iOS only.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + FOOTER_CLEARANCE}
      avoidKeyboard={false}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.button,
    pointerEvents: 'none',
  },
});
