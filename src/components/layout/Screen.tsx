import { useIsFocused } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from '../../context/FooterHeightContext';
import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import { TapGuardScope } from '../../context/TapGuardContext';
import { GAP, SCREEN_MARGIN } from '../../theme/metrics';
import { useColors } from '../../theme/themes';
import { OfflineBanner } from '../states/OfflineBanner';
import { RefusedItemsBanner } from '../states/RefusedItemsBanner';
import { UploadBanner } from '../states/UploadBanner';

/** The header and the footer do not scroll, so larger text in them would crowd out the content. */
const MAX_FRAME_FONT_SCALE = 1.4;

type ScreenFrameProps = PropsWithChildren<{
  header: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** A tab bar below the screen covers the home indicator. */
  hasTabBar?: boolean;
}>;

/** Only the footer follows the keyboard. `ScrollBody` and `PagedList` add its height themselves. */
export function Screen({ header, footer, hasTabBar, children }: ScreenFrameProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [contentTop, setContentTop] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const footerColors = { backgroundColor: colors.surface, borderColor: colors.outline };

  return (
    <TapGuardScope layoutKey={`${isFocused},${isKeyboardVisible},${contentTop}`}>
      <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: colors.background }]}>
        <MaxFontScaleContext value={MAX_FRAME_FONT_SCALE}>
          {header}
          <OfflineBanner />
          <UploadBanner />
          {hasTabBar && <RefusedItemsBanner />}
        </MaxFontScaleContext>
        <View
          style={[styles.fill, !footer && { paddingBottom: bottomInset }]}
          onLayout={({ nativeEvent }) => setContentTop(nativeEvent.layout.y)}
        >
          <FooterHeightContext value={footer ? footerHeight : 0}>{children}</FooterHeightContext>
        </View>
        {footer ? (
          <KeyboardStickyView
            enabled={!hasTabBar}
            offset={{ opened: bottomInset }}
            style={[styles.footer, footerColors, { paddingBottom: GAP + bottomInset }]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottomInset)}
          >
            <MaxFontScaleContext value={MAX_FRAME_FONT_SCALE}>{footer}</MaxFontScaleContext>
          </KeyboardStickyView>
        ) : null}
      </View>
    </TapGuardScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingTop: GAP, paddingHorizontal: SCREEN_MARGIN, borderTopWidth: 1 },
});
