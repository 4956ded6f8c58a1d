import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark } from '../../components/graphics/BrandMark';
import { Column } from '../../components/layout/Flex';
import { useServerRegistry } from '../../context/ServersContext';
import { useOverlay } from '../../hooks/useOverlay';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import type { ServerLink } from '../../utils/serverLinks';
import { ConnectPrompt } from './ConnectPrompt';

/** Covers the current screen instead of replacing it, so that declining loses nothing. */
export function ConnectOverlay({ link }: { link: ServerLink }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const registry = useServerRegistry();
  const dismissLink = () => registry.dismissLink();
  useOverlay(dismissLink);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        style={[styles.overlay, { backgroundColor: colors.brand, paddingTop: insets.top }]}
        onAccessibilityEscape={dismissLink}
      >
        <StatusBar style="light" />
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          <Column style={styles.brand}>
            <BrandMark />
          </Column>
          <View
            style={[
              styles.sheet,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + SCREEN_MARGIN },
            ]}
          >
            <ConnectPrompt key={link.apiUrl} link={link} onDismiss={dismissLink} />
          </View>
        </ScrollView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', padding: 24 },
  sheet: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 24,
    borderTopStartRadius: RADIUS.sheet,
    borderTopEndRadius: RADIUS.sheet,
  },
});
