import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import type { Cover } from '../../api/schema';
import { IsOnCoverContext } from '../../context/IsOnCoverContext';
import { useAnimatedFlag } from '../../hooks/useAnimatedFlag';
import { useColors } from '../../theme/themes';
import { Header } from '../layout/Header';
import { CoverImage } from './CoverImage';

const SHORT_WINDOW_HEIGHT = 700;
const COLLAPSED_TINT_OPACITY = 0.87;

/** Keeps the status bar readable, whatever part of a cover lies below it. */
function StatusBarBackdrop({ isDark }: { isDark: boolean }) {
  const gradientId = useId();
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const color = isDark ? colors.viewerBackground : colors.background;
  return (
    <Svg aria-hidden width="100%" height={top * 1.8} style={styles.backdrop}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0.4} stopColor={color} stopOpacity={0.6} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

type CoverHeaderProps = PropsWithChildren<{
  cover: Cover;
  isExpanded: boolean;
  /** Shown in the bar while the cover is collapsed. Its text needs the color `onBrand`. */
  collapsedTitle: ReactNode;
}>;

/** A header over a cover that extends below the status bar. `children` are its buttons. */
export function CoverHeader({ cover, isExpanded, collapsedTitle, children }: CoverHeaderProps) {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isCoverDark = useTheme().dark || Boolean(cover.imageId);
  const extraHeight = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 36 : 84;
  const expansion = useAnimatedFlag(isExpanded);
  const spacerStyle = useAnimatedStyle(() => ({ height: extraHeight * expansion.value }));
  const tintStyle = useAnimatedStyle(() => ({
    opacity: COLLAPSED_TINT_OPACITY * (1 - expansion.value),
  }));

  return (
    <View style={[styles.header, { marginTop: -top, paddingTop: top }]}>
      {isFocused && <StatusBar style={isCoverDark || !isExpanded ? 'light' : 'dark'} />}
      <CoverImage cover={cover} style={StyleSheet.absoluteFill} />
      <StatusBarBackdrop isDark={isCoverDark || !isExpanded} />
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.brand }, tintStyle]}
      />
      <IsOnCoverContext value>
        <Header>
          <View style={styles.title}>{!isExpanded && collapsedTitle}</View>
          {children}
        </Header>
      </IsOnCoverContext>
      <Animated.View style={spacerStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 8, paddingBottom: 4 },
  backdrop: { position: 'absolute', top: 0, start: 0 },
  title: { flex: 1, paddingHorizontal: 6 },
});
