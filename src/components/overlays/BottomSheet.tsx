import { type PropsWithChildren, useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OpenSheetContext } from '../../context/OpenSheetContext';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { GAP, RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { GuardedTouchable } from '../buttons/GuardedTouchable';
import { AppText } from '../text/AppText';

const ENTER_DURATION_MS = 180;

type BottomSheetProps = PropsWithChildren<{ title?: string; onClose(): void }>;

/** Open while it is mounted. Its content renders in a portal, outside the navigation context. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const changeOpenCount = useContext(OpenSheetContext);
  useHardwareBack(onClose);

  useEffect(() => {
    changeOpenCount(1);
    return () => changeOpenCount(-1);
  }, [changeOpenCount]);

  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        role="dialog"
        aria-modal
        style={[styles.overlay, { paddingTop: insets.top + 40 }]}
      >
        <Animated.View
          entering={FadeIn.duration(ENTER_DURATION_MS)}
          style={StyleSheet.absoluteFill}
        >
          <GuardedTouchable
            aria-label={t('common.close')}
            style={[styles.overlay, { backgroundColor: colors.scrim }]}
            onPress={onClose}
          />
        </Animated.View>
        <Animated.View
          entering={FadeInDown.duration(ENTER_DURATION_MS)}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.handle, { backgroundColor: colors.outline }]} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
          >
            {title !== undefined && (
              <AppText variant="title" role="heading">
                {title}
              </AppText>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1, borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  handle: { alignSelf: 'center', width: 36, height: 4, marginTop: 10, borderRadius: 2 },
  content: { gap: GAP, padding: SCREEN_MARGIN },
});
