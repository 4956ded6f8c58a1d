import { type PropsWithChildren, useContext } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { FooterHeightContext } from '../../context/FooterHeightContext';
import { ScrollRefContext } from '../../context/ScrollRefContext';
import { ScrollStateContext } from '../../context/ScrollStateContext';
import { useAction } from '../../hooks/useAction';
import { useBottomBarHeight } from '../../hooks/useBottomBarHeight';
import { FLOATING_BUTTON_CLEARANCE, GAP, SCREEN_MARGIN } from '../../theme/metrics';

/** The space below the caret for the rest of its field and an error message. */
const CARET_CLEARANCE = 48;

type ScrollBodyProps = PropsWithChildren<{ hasFloatingButton?: boolean; onRefresh?(): unknown }>;

export function ScrollBody({ hasFloatingButton, onRefresh, children }: ScrollBodyProps) {
  const { onScroll } = useContext(ScrollStateContext);
  const refresh = useAction(async () => onRefresh?.());
  const footerHeight = useContext(FooterHeightContext);
  const bottomBarHeight = useBottomBarHeight();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + CARET_CLEARANCE}
      extraKeyboardSpace={-bottomBarHeight}
      contentContainerStyle={[styles.content, hasFloatingButton && styles.aboveFloatingButton]}
      onScroll={onScroll}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && <RefreshControl refreshing={refresh.isBusy} onRefresh={refresh.run} />
      }
    >
      <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: GAP, padding: SCREEN_MARGIN, paddingTop: 4 },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
