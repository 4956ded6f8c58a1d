import { type PropsWithChildren, useContext } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';
import { FooterHeightContext } from '../../context/FooterHeightContext';
import { useAction } from '../../hooks/useAction';
import { FLOATING_BUTTON_CLEARANCE, GAP, SCREEN_MARGIN } from '../../theme/metrics';

/** The space below the caret for the rest of its field and an error message. */
const CARET_CLEARANCE = 48;

type ScrollBodyProps = PropsWithChildren<{ hasFloatingButton?: boolean; onRefresh?(): unknown }>;

export function ScrollBody({ hasFloatingButton, onRefresh, children }: ScrollBodyProps) {
  const refresh = useAction(async () => onRefresh?.());
  const footerHeight = useContext(FooterHeightContext);
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_CLEARANCE}
      // Screen already ends above the keyboard, so the content needs no inset for it.
      extraKeyboardSpace={-keyboardHeight}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, padding: SCREEN_MARGIN, paddingTop: 4 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
