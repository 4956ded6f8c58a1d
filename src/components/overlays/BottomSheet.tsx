import DraggableSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../../hooks/useOverlay';
import { GAP, RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { GuardedTouchable } from '../buttons/GuardedTouchable';
import { AppText } from '../text/AppText';

const ENTER_DURATION_MS = 180;
const ANIMATION_CONFIG = { duration: ENTER_DURATION_MS };

type BottomSheetProps = PropsWithChildren<{ title?: string; onClose(): void }>;

// The library's own handle and background have English accessibility labels.
function Handle() {
  const colors = useColors();
  return (
    <View testID="sheet-handle" style={[styles.handle, { backgroundColor: colors.outline }]} />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  const colors = useColors();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

/** Open while it is mounted. Its content renders in a portal, outside the navigation context. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard only for its own text input, so the content grows instead.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  useOverlay(onClose);

  return (
    <Portal>
      <View role="dialog" aria-modal style={styles.fill} onAccessibilityEscape={onClose}>
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <GuardedTouchable
            aria-label={t('common.close')}
            style={[styles.fill, { backgroundColor: colors.scrim }]}
            onPress={onClose}
          />
        </Animated.View>
        <DraggableSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={Background}
          enableContentPanningGesture={false}
          enablePanDownToClose
          handleComponent={Handle}
          topInset={insets.top + 40}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, keyboardHeight) + SCREEN_MARGIN },
            ]}
          >
            {title !== undefined && (
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            )}
            {children}
          </BottomSheetScrollView>
        </DraggableSheet>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  background: { borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 10,
    marginBottom: 16,
    borderRadius: 2,
  },
  content: { gap: GAP, paddingTop: 2, paddingHorizontal: SCREEN_MARGIN },
});
